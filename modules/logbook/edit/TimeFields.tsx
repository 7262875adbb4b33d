import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MS_PER_DAY } from '@/constants/time';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { TIME_FIELDS } from '@/services/logbook/flightTimes';
import type { FlightRecord } from '@/types/flight';

import { applyTypedValues } from './applyFormValues';
import { FieldGrid } from './FieldGrid';
import type { FlightFormValues } from './flightForm';
import { ClockTimeField } from './FormField';
import { getStartOfDay, resolveTimes } from './typedTimes';
import { useFormValues } from './useFormValues';

type Props = { flight: FlightRecord };

export function TimeFields({ flight }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHoursMinutes } = useFormatter();
  const { DateTimePicker, clock } = useServices();
  const { field: date } = useController<FlightFormValues, 'date'>({ name: 'date' });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const values = useFormValues();
  const draft = applyTypedValues(flight, values);
  const draftDate = resolveTimes(flight, values).date;
  const dateText = formatDate(draftDate, 'dayWithYear');

  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar-outline"
        title={dateText}
        subtitle={t('logbook.edit.date')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickingDate(true);
        }}
        testID="edit-date"
      />
      <FieldGrid>
        {TIME_FIELDS.map((name) => {
          const isNextDay = (draft[name] ?? 0) >= draftDate + MS_PER_DAY;
          return (
            <ClockTimeField
              key={name}
              name={name}
              unit={isNextDay ? t('logbook.edit.nextDay') : t('logbook.edit.utc')}
            />
          );
        })}
      </FieldGrid>
      <AppText variant="caption" testID="edit-durations">
        {t('logbook.edit.durations', {
          block: formatHoursMinutes(draft.blockMin),
          flight: formatHoursMinutes(draft.flightMin),
        })}
      </AppText>
      {isPickingDate && (
        <DateTimePicker
          title={t('logbook.edit.date')}
          value={draftDate}
          maximum={Math.max(clock.now(), draftDate)}
          onPick={(time) => {
            setIsPickingDate(false);
            date.onChange(getStartOfDay(time));
          }}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
});
