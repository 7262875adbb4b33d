import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONTS } from '@/constants/theme';
import { MS_PER_HOUR } from '@/constants/time';
import { useTheme } from '@/providers/ThemeContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { DecodedTaf } from '@/services/weather/decodeTaf';
import { buildForecastTimeline, type TimelineSegment } from '@/services/weather/forecastTimeline';
import type { EpochMs } from '@/types/time';

import { getCategoryColors } from './categoryColors';

const CHARACTER_WIDTH = 8.5;
const TICK_WIDTH = 40;
const TICK_STEPS_MS = [1, 2, 3, 6].map((hours) => hours * MS_PER_HOUR);
const MAX_TICK_COUNT = 6;
/** Keeps the centre of a tick label clear of the labels at both ends, also with large text. */
const TICK_MARGINS = { left: 60, right: 50 };

type Props = { taf: DecodedTaf; now: EpochMs };

function formatHour(time: EpochMs): string {
  return moment.utc(time).format('HH[Z]');
}

function listTicks(startAt: EpochMs, endAt: EpochMs): EpochMs[] {
  const stepMs =
    TICK_STEPS_MS.find((step) => (endAt - startAt) / step <= MAX_TICK_COUNT) ?? 6 * MS_PER_HOUR;
  const firstTick = Math.ceil(startAt / stepMs) * stepMs;
  return Array.from({ length: MAX_TICK_COUNT }, (_, index) => firstTick + index * stepMs);
}

/** The flight category over the remaining validity of a TAF. */
export function ForecastBar({ taf, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isNight } = useTheme();
  const [barWidth, setBarWidth] = useState(0);
  const { prevailing, temporary } = buildForecastTimeline(taf, now);
  if (prevailing.length === 0) return null;

  const { startAt } = prevailing[0];
  const getFraction = (time: EpochMs): number => (time - startAt) / (taf.endAt - startAt);
  const ticks = listTicks(startAt, taf.endAt).filter((time) => {
    const x = getFraction(time) * barWidth;
    return x >= TICK_MARGINS.left && x <= barWidth - TICK_MARGINS.right;
  });

  function renderSegment(segment: TimelineSegment): ReactElement {
    const fraction = getFraction(segment.endAt) - getFraction(segment.startAt);
    const label = segment.category ?? UNKNOWN_TEXT;
    const hasRoom = fraction * barWidth >= (label.length + 0.5) * CHARACTER_WIDTH;
    const position: ViewStyle = {
      left: `${getFraction(segment.startAt) * 100}%`,
      width: `${fraction * 100}%`,
    };
    const backgroundColor = getCategoryColors(segment.category, isNight).fill;
    return (
      <View
        key={segment.startAt}
        accessible
        accessibilityLabel={`${formatHour(segment.startAt)}–${formatHour(segment.endAt)}: ${label}`}
        style={[styles.segment, position]}>
        <View style={[styles.fill, { backgroundColor }]}>
          <AppText color="onInstrument" maxFontSizeMultiplier={1} style={styles.segmentLabel}>
            {hasRoom ? label : label.charAt(0)}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      testID="forecast-bar">
      <View style={styles.prevailing}>{prevailing.map(renderSegment)}</View>
      {temporary.length > 0 && <View style={styles.temporary}>{temporary.map(renderSegment)}</View>}
      <View style={styles.axis} aria-hidden>
        <AppText color="secondaryText" style={styles.axisLabel}>
          {startAt === now ? t('weather.forecast.now') : formatHour(startAt)}
        </AppText>
        {ticks.map((time) => (
          <AppText
            key={time}
            color="secondaryText"
            style={[styles.axisLabel, styles.tick, { left: `${getFraction(time) * 100}%` }]}>
            {formatHour(time)}
          </AppText>
        ))}
        <AppText color="secondaryText" style={styles.axisLabel}>
          {formatHour(taf.endAt)}
        </AppText>
      </View>
      {temporary.length > 0 && (
        <AppText color="secondaryText" style={styles.axisLabel}>
          {t('weather.forecast.temporaryLegend')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 3 },
  prevailing: { height: 26 },
  temporary: { height: 17 },
  segment: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: 1 },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    overflow: 'hidden',
  },
  segmentLabel: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: { fontSize: 12, lineHeight: 17 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
