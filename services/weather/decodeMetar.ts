import { applyChange, type Conditions } from './Conditions';
import { decodeConditions, normalizeReport, removeRemarks } from './decodeConditions';
import { type FlightCategory, getFlightCategory } from './flightCategory';

const HEADER = /^(?:(?:METAR|SPECI) )?(?:COR )?([A-Z][A-Z0-9]{3}) (?:COR )?(?:\d{6}Z?|(?=NIL))/;

const TREND_START = / (?=(?:BECMG|TEMPO|INTER)\b)/;
/** Australian and military stations append a forecast without a trend keyword. */
const UNMARKED_TREND_START = / (?=(?:FM\d{4}|BLU|WHT|GRN|YLO\d?|AMB|RED)\b)/;

export type Trend = {
  type: 'BECMG' | 'TEMPO';
  change: Conditions;
  category: FlightCategory | null;
};

export type DecodedMetar = {
  conditions: Conditions;
  category: FlightCategory | null;
  trends: Trend[];
  undecodedGroups: string[];
};

export function readMetarIdent(raw: string): string | null {
  return HEADER.exec(normalizeReport(raw))?.[1] ?? null;
}

/** Returns `null` for text that holds no observation. Remarks are not decoded. */
export function decodeMetar(raw: string): DecodedMetar | null {
  const text = removeRemarks(normalizeReport(raw));
  if (!HEADER.test(text)) return null;

  const [body, ...trendTexts] = text.replace(HEADER, '').split(TREND_START);
  const [observation, ...unmarkedTrends] = body.split(UNMARKED_TREND_START);
  const { conditions, undecodedGroups } = decodeConditions(observation);
  if (Object.values(conditions).every((value) => value === null)) return null;

  const decodedTrends = trendTexts.map((trendText) => ({
    type: trendText.startsWith('BECMG') ? ('BECMG' as const) : ('TEMPO' as const),
    ...decodeConditions(trendText.replace(/^\S+/, '')),
  }));
  return {
    conditions,
    category: getFlightCategory(conditions),
    trends: decodedTrends.map(({ type, conditions: change }) => ({
      type,
      change,
      category: getFlightCategory(applyChange(conditions, change)),
    })),
    undecodedGroups: [
      ...undecodedGroups,
      ...unmarkedTrends,
      ...decodedTrends.flatMap((trend) => trend.undecodedGroups),
    ],
  };
}
