import { DEBRIEF_LENGTH_NM, ROLLOUT_LENGTH_NM } from '@/aviation/debrief/traceApproach';
import { convertFromBaseUnit } from '@/aviation/units';
import type { Axis } from '@/components/charts/axes';
import { useFormatter } from '@/providers/FormatterContext';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';

type DebriefUnits = {
  /** In NM, with labels in the pilot's unit. The aircraft flies from left to right. */
  distanceAxis: Axis;
  heightUnit: string;
  convertHeight(heightFt: number): number;
};

export function useDebriefUnits(): DebriefUnits {
  const { units, formatNumber } = useFormatter();
  const unitsPerNm = convertFromBaseUnit('distance', 1, units.distance);
  const step = units.distance === 'km' ? 1 : 0.5;
  const tickCount = Math.floor((DEBRIEF_LENGTH_NM * unitsPerNm) / step) + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => ({
    value: (index * step) / unitsPerNm,
    label: formatNumber(index * step, Number.isInteger(index * step) ? 0 : 1),
  }));
  return {
    distanceAxis: {
      domain: [DEBRIEF_LENGTH_NM, -ROLLOUT_LENGTH_NM],
      ticks,
      unit: UNIT_SYMBOLS[units.distance],
    },
    heightUnit: UNIT_SYMBOLS[units.altitude],
    convertHeight: (heightFt) => convertFromBaseUnit('altitude', heightFt, units.altitude),
  };
}
