import { convertToBaseUnit, METERS_PER_FOOT, METERS_PER_STATUTE_MILE } from '@/aviation/units';

import type { CloudLayer, Conditions, NoCloudCode, ReportedWind, Visibility } from './Conditions';

export const UNLIMITED_VISIBILITY: Visibility = { distanceM: 10_000, bound: 'above' };

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function toBound(indicator: string | undefined): Visibility['bound'] {
  if (indicator === 'P') return 'above';
  return indicator === 'M' ? 'below' : null;
}

function createVisibility(distanceM: number, indicator?: string): Visibility {
  return { distanceM, bound: toBound(indicator) };
}

function createWind(direction: string, speedKt: string, gustKt?: string): ReportedWind {
  return {
    fromTrueDeg: Number(direction),
    speedKt: Number(speedKt),
    gustKt: gustKt ? Number(gustKt) : null,
    variation: null,
  };
}

function decodeRunwayVisualRange(match: string[]): Partial<Conditions> {
  const [, runway, lowIndicator, low, highIndicator, high, feet] = match;
  const metersPerUnit = feet ? METERS_PER_FOOT : 1;
  const lowest = createVisibility(Number(low) * metersPerUnit, lowIndicator);
  const highest = high ? createVisibility(Number(high) * metersPerUnit, highIndicator) : null;
  return { runwayVisualRanges: [{ runway, lowest, highest }] };
}

function createLayerOfUnknownCover(base: string | undefined, type?: string): Partial<Conditions> {
  const baseFt = base ? Number(base) * 100 : null;
  const convectiveType = (type ?? null) as CloudLayer['convectiveType'];
  return { clouds: [{ cover: null, baseFt, convectiveType }] };
}

const SPECIAL_GROUPS: [RegExp, (match: string[]) => Partial<Conditions>][] = [
  [
    /^CAVOK$/,
    () => ({ visibility: UNLIMITED_VISIBILITY, clouds: [], noCloudCode: 'CAVOK', weather: [] }),
  ],
  [/^(CLR|NCD|NSC|SKC)$/, ([code]) => ({ clouds: [], noCloudCode: code as NoCloudCode })],
  [/^NSW$/, () => ({ weather: [] })],
  [/^VV\/{3}$/, () => ({ clouds: [{ cover: 'VV', baseFt: null, convectiveType: null }] })],
  [/^\/+(CB|TCU)$/, ([, type]) => createLayerOfUnknownCover(undefined, type)],
  [/^\/{3}(\d{3})(?:\/{3}|(CB|TCU))?$/, ([, base, type]) => createLayerOfUnknownCover(base, type)],
  [/^(M?)(\d{2})\/+$/, ([, minus, value]) => ({ temperatureC: Number(value) * (minus ? -1 : 1) })],
  [/^0000$/, () => ({ visibility: { distanceM: 50, bound: 'below' } })],
  [/^(\d{1,2})KM$/, ([, km]) => ({ visibility: createVisibility(Number(km) * 1000) })],
  [
    /^(\d{4})([NS][EW]?|[EW])$/,
    ([, meters, point]) => ({
      visibility: {
        ...createVisibility(Number(meters)),
        directionTrueDeg: COMPASS_POINTS.indexOf(point) * 45,
      },
    }),
  ],
  [
    /^(\d)\/16SM$/,
    ([, count]) => ({
      visibility: createVisibility((Number(count) / 16) * METERS_PER_STATUTE_MILE),
    }),
  ],
  [
    /^R(\d{2}[LCR]?)\/([MP])?(\d{4})(?:V([MP])?(\d{4}))?(FT)?(?:\/?[UDN])?$/,
    decodeRunwayVisualRange,
  ],
  [
    /^(\d{3})(1\d{2})(?:G(\d{3}))?KT$/,
    ([, direction, speed, gust]) => ({ wind: createWind(direction, speed, gust) }),
  ],
  [
    /^WS (?:ALL RWY|R(?:WY)? ?(\d{2}[LCR]?))$/,
    ([, runway = null]) => ({ windShears: [{ runway }] }),
  ],
  [
    /^WS(\d{3})\/(\d{3})(\d{2,3})KT$/,
    ([, height, direction, speed]) => ({
      windShears: [{ heightFt: Number(height) * 100, wind: createWind(direction, speed) }],
    }),
  ],
  [
    /^QNH(\d{4})INS$/,
    ([, hundredths]) => ({
      qnhHpa: convertToBaseUnit('pressure', Number(hundredths) / 100, 'inHg'),
    }),
  ],
];

/** Decodes the valid groups that metar-taf-parser skips or misreads. Returns `null` for others. */
export function decodeSpecialGroup(group: string): Partial<Conditions> | null {
  for (const [pattern, decode] of SPECIAL_GROUPS) {
    const match = pattern.exec(group);
    if (match) return decode(match);
  }
  return null;
}
