import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionPills } from '@/components/ui/OptionPills';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { RECENT_DAY_COUNT } from '@/services/logbook/countedFlights';
import { type Period, PERIODS } from '@/services/statistics/periods';

const GAP = 8;

type Props = { period: Period; onChange(period: Period): void };

export function PeriodPicker({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" accessibilityLabel={t('statistics.period.label')} style={styles.row}>
      <OptionPills
        variant="outlined"
        options={PERIODS.map((value) => ({
          value,
          label: t(`statistics.period.${value}`, { days: RECENT_DAY_COUNT }),
        }))}
        value={period}
        onChange={onChange}
        hitSlop={GAP / 2}
        pillStyle={styles.pill}
        testID="statistics-period"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  pill: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE - GAP, paddingHorizontal: 12, borderWidth: 1.5 },
});
