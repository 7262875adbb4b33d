import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MAX_IMPORT_FILE_MB } from '@/constants/limits';
import { useFormatter } from '@/providers/FormatterContext';
import { UNIT_CHOICES } from '@/types/units';

import { SkippedRecordList } from './SkippedRecordList';
import type { ImportFailure, ImportState } from './useAirspaceImport';

type Props = { state: ImportState; onDismiss(): void };

/** One dialog serves every step, because iOS drops a modal that opens while another closes. */
export function ImportDialog({ state, onDismiss }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (state.step === 'idle') return null;
  const name = state.fileName;

  function describeFailure(failure: ImportFailure): string {
    if (failure === 'tooLarge')
      return t('common.fileTooLarge', { name, limit: MAX_IMPORT_FILE_MB });
    if (failure === 'saveFailed') return t('common.saveFailed');
    return t(`airspace.import.errors.${failure}`, { name });
  }

  switch (state.step) {
    case 'working':
      return (
        <Dialog
          title={t('airspace.import.working')}
          message={name}
          onDismiss={() => undefined}
          testID="airspace-import-progress">
          <ProgressBar fraction={state.fraction} label={t('airspace.import.working')} />
        </Dialog>
      );
    case 'askingUnit':
      return (
        <Dialog
          title={t('airspace.import.unitTitle')}
          message={t('airspace.import.unitMessage', { name, examples: state.examples.join(', ') })}
          onDismiss={onDismiss}>
          {UNIT_CHOICES.altitude.map((unit) => (
            <Button
              key={unit}
              variant="tinted"
              label={t(`airspace.import.units.${unit}`)}
              onPress={() => state.answer(unit)}
              testID={`airspace-unit-${unit}`}
            />
          ))}
          <Button variant="plain" label={t('common.cancel')} onPress={onDismiss} />
        </Dialog>
      );
    case 'done': {
      const { airspaceCount, unknownLimitCount, skippedRecords } = state.summary;
      return (
        <Dialog
          title={t('airspace.import.done', {
            count: airspaceCount,
            number: formatter.formatNumber(airspaceCount),
          })}
          message={name}
          onDismiss={onDismiss}>
          {unknownLimitCount > 0 && (
            <Notice
              tone="caution"
              icon="warning"
              title={t('airspace.import.unknownLimits', { count: unknownLimitCount })}
            />
          )}
          <SkippedRecordList records={skippedRecords} />
          <Button label={t('common.done')} onPress={onDismiss} testID="airspace-import-done" />
        </Dialog>
      );
    }
    case 'failed':
      return (
        <Dialog
          title={t('airspace.import.failed')}
          message={describeFailure(state.failure)}
          onDismiss={onDismiss}>
          <Button label={t('common.close')} onPress={onDismiss} testID="airspace-import-close" />
        </Dialog>
      );
  }
}
