import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/providers/FormatterContext';
import type { FuelEntry } from '@/types/flight';

import { getFuelTypeLabel } from '../flightLabels';

type Props = { fuel: FuelEntry | null; onPress(): void };

/** Like a `ListRow`, but its value moves below the title where both do not fit one line. */
export function FuelRow({ fuel, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  return (
    <Touchable onPress={() => onPress()} style={styles.row} testID="flight-fuel">
      <Icon name="water" />
      <View style={styles.texts}>
        <AppText>{t('logbook.fuel.title')}</AppText>
        {fuel ? (
          <View style={styles.value}>
            <AppText variant="bodyStrong">{formatFuel(fuel.amount, fuel.unit).text}</AppText>
            <Badge label={getFuelTypeLabel(fuel.type, t)} />
          </View>
        ) : (
          <AppText color="secondaryText">{t('logbook.detail.add')}</AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
