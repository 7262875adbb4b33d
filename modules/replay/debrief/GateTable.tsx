import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Gate } from '@/aviation/debrief/gates';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';

import { formatGateFigure, GATE_FIGURES, type GateFigure } from './gateFigures';

type Props = { gates: Gate[] };

/** A column for each gate, and a row for each figure that at least one gate has. */
export function GateTable({ gates }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const fontSize = useWindowLayout().isNarrow ? 17 : 20;
  const gateNames = gates.map(({ heightFt }) =>
    heightFt === null ? t('debrief.gate.threshold') : formatter.formatAltitude(heightFt).text
  );

  function renderRow(figure: GateFigure): ReactElement | null {
    const label = t(`debrief.gate.${figure}`);
    const quantities = gates.map(({ reading }) => formatGateFigure(figure, reading, formatter));
    if (quantities.every(({ value }) => value === UNKNOWN_TEXT)) return null;
    return (
      <View key={figure} style={[styles.figure, { borderTopColor: colors.divider }]}>
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
        <View style={styles.row}>
          {quantities.map(({ value, unit, text }, index) => (
            <AppText
              key={index}
              variant="readout"
              accessibilityLabel={`${label}, ${gateNames[index]}: ${text}`}
              style={[styles.cell, { fontSize }]}
              testID={`gate-${gates[index].heightFt ?? 'threshold'}-${figure}`}>
              {value}
              <AppText variant="readoutUnit" color="secondaryText">{` ${unit}`}</AppText>
            </AppText>
          ))}
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.table} testID="debrief-gates">
      <View aria-hidden style={styles.row}>
        {gateNames.map((name, index) => (
          <AppText
            key={name}
            variant="captionStrong"
            color="accent"
            style={index === gates.length - 1 ? styles.lastHeading : styles.cell}>
            {name}
          </AppText>
        ))}
      </View>
      {GATE_FIGURES.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  figure: { gap: 2, paddingTop: 10, borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  cell: { width: '33.3%', flexShrink: 0 },
  // It may reach into the card's padding, since a single word cannot wrap.
  lastHeading: { width: '38%', flexShrink: 0 },
});
