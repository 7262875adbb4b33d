import { getWindComponents } from '@/aviation/flight-computer/wind';
import type { IconName } from '@/components/ui/Icon';
import type { ReportedWind } from '@/services/weather/Conditions';

import { getMaxCrosswindKt, toSteadyWind } from './runwayWinds';
import type { TextContext } from './weatherText';

/** An arrow points where the wind blows, with the runway pointing up. */
const ICONS = {
  headwind: 'arrow-down',
  tailwind: 'arrow-up',
  crosswindLeft: 'arrow-forward',
  crosswindRight: 'arrow-back',
  noCrosswind: 'remove',
  variable: 'sync',
} as const;

type WindComponentText = { text: string; icon: IconName };

export type RunwayWindText = {
  components: WindComponentText[];
  isTailwind: boolean;
  /** Only where gusts or a varying direction give more than the mean crosswind. */
  maxCrosswind: string | null;
};

export function describeRunwayWind(
  { t, formatter }: TextContext,
  wind: ReportedWind,
  headingTrueDeg: number
): RunwayWindText {
  const formatSpeed = (speedKt: number): string => formatter.formatSpeed(Math.abs(speedKt)).text;
  const describeComponent = (key: keyof typeof ICONS, speedKt: number): WindComponentText => ({
    text: t(`weather.runway.${key}`, { speed: formatSpeed(speedKt) }),
    icon: ICONS[key],
  });
  const maxCrosswindKt = getMaxCrosswindKt(wind, headingTrueDeg);
  const steadyWind = toSteadyWind(wind);
  if (!steadyWind) {
    const component: WindComponentText =
      maxCrosswindKt === 0
        ? { text: t('weather.wind.calm'), icon: ICONS.noCrosswind }
        : describeComponent('variable', maxCrosswindKt);
    return { components: [component], isTailwind: false, maxCrosswind: null };
  }

  const { headwindKt, crosswindKt } = getWindComponents(steadyWind, headingTrueDeg);
  const isTailwind = Math.round(headwindKt) < 0;
  const sideKey = crosswindKt < 0 ? 'crosswindLeft' : 'crosswindRight';
  const wholeCrosswindKt = Math.round(Math.abs(crosswindKt));
  return {
    components: [
      describeComponent(isTailwind ? 'tailwind' : 'headwind', headwindKt),
      describeComponent(wholeCrosswindKt === 0 ? 'noCrosswind' : sideKey, crosswindKt),
    ],
    isTailwind,
    maxCrosswind:
      Math.round(maxCrosswindKt) > wholeCrosswindKt
        ? t('weather.runway.maxCrosswind', { speed: formatSpeed(maxCrosswindKt) })
        : null,
  };
}
