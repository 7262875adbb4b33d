import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';
import type { ReportedWind } from '@/services/weather/Conditions';
import type { Runway } from '@/types/airport';

import { IconLine } from './IconLine';
import { isIntoWind, sortByHeadwind, toSteadyWind } from '../runwayWinds';
import { describeRunwayWind } from '../runwayWindText';
import { useTextContext } from '../useTextContext';

type Props = { runways: Runway[]; wind: ReportedWind };

/** Every runway end with a known heading, the best headwind first. */
export function RunwayWindCard({ runways, wind }: Props): ReactElement | null {
  const context = useTextContext();
  const { t } = context;
  const { colors, isNight } = useTheme();
  const backgroundColor = isNight ? colors.instrumentDivider : colors.instrument;
  const { isWide } = useWindowLayout();
  const steadyWind = toSteadyWind(wind);
  const knownRunways = runways.filter(({ trueHdg }) => trueHdg !== null);
  if (knownRunways.length === 0) return null;

  function renderRunway(runway: Runway, index: number): ReactElement | null {
    if (runway.trueHdg === null) return null;
    const { components, isTailwind, maxCrosswind } = describeRunwayWind(
      context,
      wind,
      runway.trueHdg
    );
    const isBest = steadyWind !== null && isIntoWind(runway, runways, steadyWind);
    return (
      <View key={index} accessible style={styles.row} testID={`runway-row-${runway.endIdent}`}>
        <View style={[styles.designator, { backgroundColor }]}>
          <AppText variant="bodyStrong" color="onInstrument">
            {runway.endIdent}
          </AppText>
        </View>
        <View style={[styles.wind, isWide && styles.wideWind]}>
          {components.map((component, componentIndex) => (
            <IconLine
              key={component.text}
              {...component}
              isCaution={isTailwind && componentIndex === 0}
            />
          ))}
          {maxCrosswind && <IconLine icon="swap-horizontal" text={maxCrosswind} />}
          {isBest && <Badge label={t('weather.runway.intoWind')} tone="normal" icon="checkmark" />}
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card} testID="runway-wind-card">
      <AppText variant="heading" role="heading">
        {t('weather.runway.title')}
      </AppText>
      <DividedList>
        {(steadyWind ? sortByHeadwind(knownRunways, steadyWind) : knownRunways).map(renderRunway)}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
  designator: {
    minWidth: 48,
    minHeight: 40,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  wind: { flex: 1, alignItems: 'flex-start', gap: 3 },
  wideWind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 18 },
});
