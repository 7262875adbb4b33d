import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { createFuelTotals } from '@/services/statistics/fuelTotals';
import type { FuelEntry } from '@/types/flight';

type Props = { fuelSums: FuelEntry[] };

export function FuelCard({ fuelSums }: Props): ReactElement {
  const { t } = useTranslation();
  const { units, formatFuel } = useFormatter();
  const totals = createFuelTotals(fuelSums, units.fuel);
  return (
    <Card testID="statistics-fuel">
      <ChartHeader title={t('statistics.fuel')} />
      {totals.length === 0 && <AppText variant="caption">{t('statistics.noFuel')}</AppText>}
      {totals.map(({ type, amounts }) => (
        <View key={type} accessible style={styles.row}>
          <Badge label={type === 'other' ? t('logbook.fuel.otherType') : type} />
          <AppText variant="bodyStrong" style={styles.amounts}>
            {amounts.map(({ amount, unit }) => formatFuel(amount, unit).text).join(' + ')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  amounts: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
