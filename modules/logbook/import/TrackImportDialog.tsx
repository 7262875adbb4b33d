import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';

import { FileResultRow, hasFailed } from './FileResultRow';
import type { TrackImport } from './useTrackImport';

type Props = { trackImport: TrackImport };

export function TrackImportDialog({ trackImport }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { state, cancel, dismiss } = trackImport;
  if (state.phase === 'idle') return null;

  if (state.phase === 'importing') {
    const { fileName, fileIndex, fileCount, fraction } = state.progress;
    const title =
      fileCount === 1
        ? t('trackImport.importingSingleFile')
        : t('trackImport.importing', { number: fileIndex + 1, total: fileCount });
    return (
      // A stray touch outside the dialog must not cancel a long import.
      <Dialog title={title} onDismiss={() => undefined} testID="track-import-progress">
        <View style={styles.status}>
          <AppText
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}>
            {fileName}
          </AppText>
          <AppText variant="bodyStrong" style={styles.percent}>
            {t('trackImport.percent', { value: Math.round(fraction * 100) })}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} label={title} />
        <Button
          label={t('common.cancel')}
          variant="plain"
          onPress={cancel}
          style={styles.cancel}
          testID="track-import-cancel"
        />
      </Dialog>
    );
  }

  const flightCount = state.results.reduce(
    (sum, { outcome }) => sum + (outcome.status === 'added' ? outcome.flights.length : 0),
    0
  );
  // Failures come first, or a long list would hide them.
  const sortedResults = [
    ...state.results.filter(hasFailed),
    ...state.results.filter((result) => !hasFailed(result)),
  ];
  const title =
    flightCount === 0
      ? t('trackImport.nothingImported')
      : t('trackImport.imported', { count: flightCount });
  return (
    <Dialog
      title={title}
      onDismiss={dismiss}
      footer={<Button label={t('common.done')} onPress={dismiss} testID="track-import-done" />}
      testID="track-import-results">
      <View style={styles.results}>
        {sortedResults.map((result, index) => (
          <FileResultRow key={index} result={result} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: 12 },
  fileName: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  cancel: { marginBottom: -8 },
  results: { gap: 16, marginTop: 4, marginBottom: 8 },
});
