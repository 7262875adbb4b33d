import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONES } from '@/components/ui/tones';
import { MAX_IMPORT_FILE_MB } from '@/constants/limits';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Flight } from '@/types/flight';

import type { FileOutcome, FileResult } from './importTrackFiles';
import { getFlightTitle } from '../flightLabels';

type Props = { result: FileResult };
type SkippedOutcome = Exclude<FileOutcome, { status: 'added' }>;
type Appearance = { icon: IconName; tone: Tone };

const SKIPPED: Appearance = { icon: 'remove', tone: 'neutral' };
const FAILED: Appearance = { icon: 'alert', tone: 'warning' };
const APPEARANCES: Record<FileOutcome['status'], Appearance> = {
  added: { icon: 'checkmark', tone: 'normal' },
  duplicate: SKIPPED,
  noFlight: SKIPPED,
  cancelled: SKIPPED,
  invalid: FAILED,
  tooLarge: FAILED,
  unreadable: FAILED,
  saveFailed: FAILED,
};

export function hasFailed({ outcome }: FileResult): boolean {
  return APPEARANCES[outcome.status] === FAILED;
}

function describeSkippedFile(outcome: SkippedOutcome, t: TFunction): string {
  if (outcome.status !== 'invalid') {
    return t(`trackImport.skipped.${outcome.status}`, { limit: MAX_IMPORT_FILE_MB });
  }
  const { code, line, value } = outcome.error;
  return t(`trackImport.errors.${code}`, { line, value });
}

function ImportedFlight({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDate(flight.takeoffAt ?? flight.startedAt, 'date');
  return (
    <View>
      <AppText variant="caption" color="text">
        {getFlightTitle(flight, t)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('trackImport.flight', { date, count: flight.landings })}
      </AppText>
    </View>
  );
}

export function FileResultRow({ result: { fileName, outcome } }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[outcome.status];

  return (
    <View accessible style={styles.row} testID={`track-import-${outcome.status}`}>
      <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={18} color={TONES[tone].foreground} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{fileName}</AppText>
        {outcome.status === 'added' ? (
          outcome.flights.map((flight) => <ImportedFlight key={flight.id} flight={flight} />)
        ) : (
          <AppText variant="caption" color="secondaryText">
            {describeSkippedFile(outcome, t)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  iconCircle: {
    width: 32,
    height: 32,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1, gap: 2 },
});
