import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Gate } from '@/aviation/debrief/gates';
import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { createQuantity, type Quantity } from '@/services/formatting/quantity';

/** GPS altitude supports no finer figures. */
const SINK_RATE_STEP_FPM = 10;
const PATH_ERROR_STEP = 5;

function GateColumn({ gate: { heightFt, reading } }: { gate: Gate }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAltitude, formatSpeed, formatVerticalSpeed, formatNumber } = useFormatter();
  const fontSize = useWindowLayout().isNarrow ? 17 : 20;
  const { speedKt = null, sinkRateFpm = null, pathErrorFt = null } = reading ?? {};
  const name = heightFt ?? 'threshold';

  function formatPathError(): Quantity {
    const quantity = formatAltitude(pathErrorFt, PATH_ERROR_STEP);
    const isAbove = (pathErrorFt ?? 0) > 0 && quantity.value !== formatNumber(0);
    return isAbove ? createQuantity(`+${quantity.value}`, quantity.unit) : quantity;
  }

  const roundedSinkRateFpm =
    sinkRateFpm === null ? null : Math.round(sinkRateFpm / SINK_RATE_STEP_FPM) * SINK_RATE_STEP_FPM;
  const figures = [
    ['speed', formatSpeed(speedKt)],
    ['sinkRate', formatVerticalSpeed(roundedSinkRateFpm)],
    ['pathError', formatPathError()],
  ] as const;

  return (
    <View style={styles.column}>
      <View style={[styles.heading, { borderColor: colors.divider }]}>
        <AppText
          variant="captionStrong"
          color="accent"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {heightFt === null ? t('debrief.gate.threshold') : formatAltitude(heightFt).text}
        </AppText>
      </View>
      {figures.map(([figure, quantity]) => (
        <Readout
          key={figure}
          label={t(`debrief.gate.${figure}`)}
          quantity={quantity}
          fontSize={fontSize}
          testID={`gate-${name}-${figure}`}
        />
      ))}
    </View>
  );
}

type Props = { gates: Gate[] };

export function GateTable({ gates }: Props): ReactElement {
  return (
    <Card style={styles.table}>
      {gates.map((gate) => (
        <GateColumn key={gate.heightFt} gate={gate} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  column: { flex: 1, gap: 8 },
  heading: { paddingBottom: 6, borderBottomWidth: 1 },
});
