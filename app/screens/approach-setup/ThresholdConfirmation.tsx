import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRunwayNumber, type RunwayEnd } from '@/aviation/approach/runwayEnds';
import { anchorCamera } from '@/aviation/mercator';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { NumberField } from '@/components/ui/NumberField';
import { SIDE_PANEL_WIDTH } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeclination } from '@/hooks/useDeclination';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useThresholdMutations } from '@/modules/guidance/approach/setup/useField';
import { useThresholdForm } from '@/modules/guidance/approach/setup/useThresholdForm';
import { useThresholdLayer } from '@/modules/guidance/approach/setup/useThresholdLayer';
import { AviationMap } from '@/modules/map/AviationMap';
import { StatusBarScrim } from '@/modules/map/StatusBarScrim';
import { useFormatter } from '@/providers/FormatterContext';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import type { Airport } from '@/types/airport';

const INITIAL_ZOOM = 14.5;
const CARD_MARGIN = 12;
const DEGREE_SYMBOL = '°';

type Props = {
  airport: Airport;
  end: RunwayEnd;
  onConfirmed(runwayEnd: string): void;
  onClose(): void;
};

/** Shows an unsurveyed threshold on the map, where the pilot moves and confirms it. */
export function ThresholdConfirmation({ airport, end, onConfirmed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatter();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isWide } = useWindowLayout();
  const declinationDeg = useDeclination(airport);
  const { save, forget } = useThresholdMutations(airport.ident);
  const { form, typedCourseTrueDeg } = useThresholdForm(end, declinationDeg ?? 0);
  const course = useController({ control: form.control, name: 'courseTrueDeg' });
  const elevation = useController({ control: form.control, name: 'thresholdElevFt' });
  const [threshold, setThreshold] = useState(end.data.threshold);
  const layer = useThresholdLayer(end.runway, threshold, typedCourseTrueDeg);
  const [panelHeight, setPanelHeight] = useState(0);
  const sidePanelRight = insets.left + CARD_MARGIN + SIDE_PANEL_WIDTH;
  const [camera, setCamera] = useState(() => {
    const uncoveredCenter = isWide
      ? { x: (sidePanelRight + width) / 2, y: height / 2 }
      : { x: width / 2, y: height * 0.36 };
    const centeredCamera = { center: threshold, zoom: INITIAL_ZOOM, headingTrueDeg: 0 };
    return anchorCamera(threshold, uncoveredCenter, { camera: centeredCamera, width, height });
  });
  useBackButton(true, onClose);

  const { endIdent } = end.runway;

  const confirmThreshold = form.handleSubmit((values) => {
    const runwayEnd = endIdent || getRunwayNumber(values.courseTrueDeg - (declinationDeg ?? 0));
    const onSuccess = (): void => {
      onConfirmed(runwayEnd);
      onClose();
    };
    save.mutate({ ...values, threshold, runwayEnd }, { onSuccess });
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill} testID="threshold-confirmation">
      <View style={styles.fill}>
        <AviationMap
          camera={camera}
          layers={[layer]}
          insets={
            isWide ? { left: sidePanelRight, bottom: insets.bottom } : { bottom: panelHeight }
          }
          onPress={(position) => setThreshold(position)}
          onCameraChange={setCamera}
        />
        <StatusBarScrim />
        <BottomPanel
          title={
            endIdent
              ? t('approach.title', { airport: airport.ident, runway: endIdent })
              : t('approach.setup.addRunway')
          }
          subtitle={t('approach.confirm.instruction')}
          onClose={onClose}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}>
          <View style={styles.row}>
            <NumberField
              label={t(
                declinationDeg === null
                  ? 'approach.confirm.courseTrue'
                  : 'approach.confirm.courseMagnetic'
              )}
              unit={DEGREE_SYMBOL}
              value={course.field.value}
              onChangeText={course.field.onChange}
              error={course.fieldState.error?.message}
              style={styles.fill}
              testID="threshold-course"
            />
            <NumberField
              allowsNegative
              label={t('approach.confirm.elevation')}
              unit={UNIT_SYMBOLS[units.altitude]}
              value={elevation.field.value}
              onChangeText={elevation.field.onChange}
              error={elevation.fieldState.error?.message}
              style={styles.fill}
              testID="threshold-elevation"
            />
          </View>
          <FieldError
            message={save.isError || forget.isError ? t('common.saveFailed') : undefined}
          />
          <View style={styles.row}>
            {end.source === 'confirmed' && (
              <Button
                label={t('approach.confirm.forget')}
                variant="tinted"
                isBusy={forget.isPending}
                onPress={() => forget.mutate(endIdent, { onSuccess: onClose })}
                testID="forget-threshold"
              />
            )}
            <Button
              label={t('approach.confirm.action')}
              icon="checkmark"
              isBusy={save.isPending}
              onPress={confirmThreshold}
              style={styles.fill}
              testID="confirm-threshold"
            />
          </View>
        </BottomPanel>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: 10 },
});
