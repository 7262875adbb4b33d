import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clamp } from '@/aviation/math';
import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import {
  selectHeadingMagneticDeg,
  selectHeadingSource,
} from '@/modules/position/positionSelectors';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

const ALTITUDE_STEP = 10;
const MIN_FONT_SIZE = 14;
/** Leaves room for text at 130% on a phone. */
const MAX_FONT_SIZE = 22;
/** The width of the strip, in multiples of the font size, that holds a five-digit altitude. */
const STRIP_WIDTH_EM = 15.2;

const HEADING_LABEL_KEYS = {
  gps: 'navigation.instruments.headingFromGps',
  compass: 'navigation.instruments.headingFromCompass',
  none: 'navigation.instruments.heading',
} as const;

function getFontSize(stripWidth: number): number {
  return clamp(Math.floor(stripWidth / STRIP_WIDTH_EM), MIN_FONT_SIZE, MAX_FONT_SIZE);
}

export function InstrumentStrip(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [fontSize, setFontSize] = useState(MAX_FONT_SIZE);
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const headingMagneticDeg = usePosition(selectHeadingMagneticDeg);
  const headingSource = usePosition(selectHeadingSource);

  const instruments = [
    {
      testID: 'ground-speed',
      label: t('navigation.instruments.groundSpeed'),
      quantity: formatter.formatSpeed(fix?.speedKt ?? null),
      flex: 0.9,
    },
    {
      testID: 'altitude',
      label: t('navigation.instruments.altitude'),
      quantity: formatter.formatAltitude(fix?.altMslFt ?? null, ALTITUDE_STEP),
      flex: 1.17,
    },
    {
      testID: 'track',
      label: t('navigation.instruments.track'),
      quantity: formatter.formatBearing(fix?.trackTrueDeg ?? null, 'true'),
      flex: 0.9,
    },
    {
      testID: 'heading',
      label: t(HEADING_LABEL_KEYS[headingSource ?? 'none']),
      quantity: formatter.formatBearing(headingMagneticDeg, 'magnetic'),
      flex: 1.03,
    },
  ];

  return (
    <Card
      isFloating
      onLayout={({ nativeEvent }) => setFontSize(getFontSize(nativeEvent.layout.width))}
      style={[styles.strip, { backgroundColor: colors.instrument }]}
      testID="instrument-strip">
      {instruments.map(({ flex, ...readoutProps }, index) => (
        <Readout
          key={readoutProps.testID}
          isCentered
          color="onInstrument"
          secondaryColor="onInstrumentSecondary"
          fontSize={fontSize}
          style={[{ flex, borderColor: colors.instrumentDivider }, index > 0 && styles.divided]}
          {...readoutProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 2, paddingVertical: 8 },
  divided: { borderLeftWidth: 1 },
});
