import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FUEL_DENSITIES_KG_PER_L,
  type KnownFuelType,
} from '@/aviation/flight-computer/conversions';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/providers/FormatterContext';

import { useFlightComputer } from './flightComputerStore';

const OPTIONS = (Object.keys(FUEL_DENSITIES_KG_PER_L) as KnownFuelType[]).map((value) => ({
  value,
  label: value,
}));

export function FuelTypeControl(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fuelType = useFlightComputer((state) => state.fuelType);
  const setInputs = useFlightComputer((state) => state.setInputs);
  const density = formatter.formatNumber(FUEL_DENSITIES_KG_PER_L[fuelType], 2);
  return (
    <View style={styles.container}>
      <AppText variant="label">{t('flightComputer.fuelType')}</AppText>
      <SegmentedControl
        label={t('flightComputer.fuelType')}
        options={OPTIONS}
        value={fuelType}
        onChange={(value) => setInputs({ fuelType: value })}
        testID="fuel-type"
      />
      <AppText variant="caption">{t('flightComputer.fuelDensity', { density })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
