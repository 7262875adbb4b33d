import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PITCH_DEG } from '@/aviation/perspective/frame';
import { Readout } from '@/components/Readout';
import { RoundButton } from '@/components/ui/RoundButton';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

const PRESET_PITCHES_DEG = [45, 0];

type Props = { pitchDeg: number; onChange(pitchDeg: number): void };

/** A slider, and a button that steps through three pitches when turbulence makes sliding hard. */
export function PitchControl({ pitchDeg, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const nextPresetDeg = PRESET_PITCHES_DEG.find((preset) => preset < pitchDeg) ?? MAX_PITCH_DEG;
  return (
    <View style={styles.row}>
      <Readout
        label={t('cockpit.pitch')}
        quantity={`${formatNumber(pitchDeg)}°`}
        fontSize={20}
        style={styles.readout}
        testID="pitch"
      />
      <Slider
        accessibilityLabel={t('cockpit.pitch')}
        minimumValue={0}
        maximumValue={MAX_PITCH_DEG}
        step={1}
        value={pitchDeg}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.instrumentDivider}
        thumbTintColor={colors.onInstrument}
        style={styles.slider}
        testID="pitch-slider"
      />
      <RoundButton
        icon="cube-outline"
        variant="tinted"
        label={t('cockpit.setPitch', { pitch: nextPresetDeg })}
        onPress={() => onChange(nextPresetDeg)}
        testID="next-pitch"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  readout: { minWidth: 48 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
