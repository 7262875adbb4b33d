import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToBaseUnit } from '@/aviation/units';
import { Readout } from '@/components/Readout';
import { RoundButton } from '@/components/ui/RoundButton';
import { useFormatter } from '@/providers/FormatterContext';

const STEPS = { ft: 100, m: 50 };

type Props = { altitudeFt: number | null; onChange(altitudeFt: number): void };

export function BoxAltitudeControl({ altitudeFt, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, units } = useFormatter();
  const stepFt = convertToBaseUnit('altitude', STEPS[units.altitude], units.altitude);

  function changeAltitude(stepCount: number): void {
    if (altitudeFt !== null) onChange((Math.round(altitudeFt / stepFt) + stepCount) * stepFt);
  }

  return (
    <View style={styles.row}>
      <Readout
        label={t('cockpit.boxAltitude')}
        quantity={formatAltitude(altitudeFt, 10)}
        fontSize={20}
        color="courseOnInstrument"
        style={styles.readout}
        testID="box-altitude"
      />
      <RoundButton
        icon="remove"
        variant="tinted"
        label={t('cockpit.lowerBoxes')}
        isDisabled={altitudeFt === null}
        onPress={() => changeAltitude(-1)}
        testID="lower-boxes"
      />
      <RoundButton
        icon="add"
        variant="tinted"
        label={t('cockpit.raiseBoxes')}
        isDisabled={altitudeFt === null}
        onPress={() => changeAltitude(1)}
        testID="raise-boxes"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  readout: { flex: 1 },
});
