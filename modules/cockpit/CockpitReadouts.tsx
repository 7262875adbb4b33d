import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toMagneticBearing } from '@/aviation/declination';
import { Readout } from '@/components/Readout';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';

export function CockpitReadouts(): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatAltitude, formatBearing } = useFormatter();
  const fix = usePosition((state) => state.guidanceFix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const trackMagneticDeg = toMagneticBearing(fix?.trackTrueDeg ?? null, declinationDeg);
  return (
    <View style={styles.row}>
      <Readout
        label={t('approach.groundSpeed')}
        quantity={formatSpeed(fix?.speedKt ?? null)}
        fontSize={22}
        style={styles.cell}
      />
      <Readout
        label={t('cockpit.altitude')}
        quantity={formatAltitude(fix?.altMslFt ?? null, 10)}
        fontSize={22}
        style={styles.cell}
      />
      <Readout
        label={t('cockpit.track')}
        quantity={formatBearing(trackMagneticDeg, 'magnetic')}
        fontSize={22}
        style={styles.cell}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
