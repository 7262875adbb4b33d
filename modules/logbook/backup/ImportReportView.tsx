import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DividedList } from '@/components/ui/DividedList';
import { FieldError } from '@/components/ui/FieldError';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_IMPORT_FILE_MB } from '@/constants/limits';
import { useFormatter } from '@/providers/FormatterContext';
import type { ImportReport } from '@/services/backup/importBackups';
import type { PutFlightResult } from '@/services/logbook/Logbook';

const MAX_LISTED_FAILURE_COUNT = 10;

const RESULTS: { result: PutFlightResult; icon: IconName }[] = [
  { result: 'added', icon: 'add-circle-outline' },
  { result: 'updated', icon: 'refresh-circle-outline' },
  { result: 'unchanged', icon: 'checkmark-circle-outline' },
  { result: 'outdated', icon: 'time-outline' },
];

type Props = { report: ImportReport };

export function ImportReportView({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { failures } = report;
  const results = RESULTS.filter(({ result }) => report[result] > 0);
  const unlistedCount = failures.length - MAX_LISTED_FAILURE_COUNT;
  if (results.length === 0 && failures.length === 0) {
    return <AppText color="secondaryText">{t('backup.report.nothingFound')}</AppText>;
  }
  return (
    <>
      <DividedList>
        {results.map(({ result, icon }) => (
          <ListRow
            key={result}
            icon={icon}
            title={t(`backup.report.${result}`)}
            value={formatNumber(report[result])}
            testID={`report-${result}`}
          />
        ))}
      </DividedList>
      {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ fileName, code }, index) => (
        <FieldError
          key={index}
          message={
            code === 'tooLarge'
              ? t('common.fileTooLarge', { name: fileName, limit: MAX_IMPORT_FILE_MB })
              : t(`backup.error.${code}`, { name: fileName })
          }
        />
      ))}
      {unlistedCount > 0 && (
        <FieldError message={t('backup.report.moreFailures', { count: unlistedCount })} />
      )}
    </>
  );
}
