import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { toMagneticBearing } from '@/aviation/declination';
import { Readout } from '@/components/Readout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';

export function CockpitReadouts(): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatAltitude, formatBearing } = useFormatter();
  const window = useWindowDimensions();
  const { isWide } = useWindowLayout();
  const fix = usePosition((state) => state.guidanceFix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const trackMagneticDeg = toMagneticBearing(fix?.trackTrueDeg ?? null, declinationDeg);
  const fontSize = isWide && window.height > window.width ? 38 : 22;
  return (
    <View style={styles.row}>
      <Readout
        label={t('approach.groundSpeed')}
        quantity={formatSpeed(fix?.speedKt ?? null)}
        fontSize={fontSize}
        style={styles.cell}
      />
      <Readout
        label={t('cockpit.altitude')}
        quantity={formatAltitude(fix?.altMslFt ?? null, 10)}
        fontSize={fontSize}
        style={styles.cell}
      />
      <Readout
        label={t('cockpit.track')}
        quantity={formatBearing(trackMagneticDeg, 'magnetic')}
        fontSize={fontSize}
        style={styles.cell}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
