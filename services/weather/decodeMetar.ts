import { applyChange, type Conditions } from './Conditions';
import { decodeConditions, normalizeReport, removeRemarks } from './decodeConditions';
import { type FlightCategory, getFlightCategory } from './flightCategory';

const HEADER =
  /^(?:(?:METAR|SPECI) )?(?:COR )?([A-Z][A-Z0-9]{3}) (?:COR )?(?:\d\d(\d{4})Z?|(?=NIL))/;

const TREND_START = / (?=(?:BECMG|TEMPO|INTER)\b)/;
/** Australian and military stations append a forecast without a trend keyword. */
const UNMARKED_TREND_START = / (?=(?:FM\d{4}|BECOME|(?:BLACK)?(?:BLU|WHT|GRN|YLO\d?|AMB|RED))\b)/;
const TREND_TIME = / (?:FM|TL|AT)\d{4}\b/g;
const TREND_VALIDITY_MIN = 120;
const MINUTES_PER_DAY = 24 * 60;

export type Trend = {
  type: 'BECMG' | 'TEMPO';
  /** In minutes after the observation. Both are equal for a change at one time. */
  startOffsetMin: number;
  endOffsetMin: number;
  change: Conditions;
  category: FlightCategory | null;
};

export type DecodedMetar = {
  conditions: Conditions;
  category: FlightCategory | null;
  isAutomatic: boolean;
  /** NOSIG: no significant change is expected within two hours. */
  isSteady: boolean;
  trends: Trend[];
  undecodedGroups: string[];
};

export function readMetarIdent(raw: string): string | null {
  return HEADER.exec(normalizeReport(raw))?.[1] ?? null;
}

function toMinuteOfDay(hoursAndMinutes: string): number {
  return Number(hoursAndMinutes.slice(0, 2)) * 60 + Number(hoursAndMinutes.slice(2));
}

/** `observedTime` is `HHmm`. Returns `null` without that time group, or if it is not plausible. */
function readOffsetMin(trendText: string, keyword: string, observedTime: string): number | null {
  const time = new RegExp(` ${keyword}(\\d{4})\\b`).exec(trendText)?.[1];
  if (!time) return null;
  const differenceMin = toMinuteOfDay(time) - toMinuteOfDay(observedTime);
  const offsetMin = (differenceMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return offsetMin <= 2 * TREND_VALIDITY_MIN ? offsetMin : null;
}

function decodeTrend(
  text: string,
  observed: Conditions,
  observedTime: string
): Trend & { undecodedGroups: string[] } {
  const [fromMin, untilMin, atMin] = ['FM', 'TL', 'AT'].map((keyword) =>
    readOffsetMin(text, keyword, observedTime)
  );
  const startOffsetMin = fromMin ?? atMin ?? 0;
  const { conditions: change, undecodedGroups } = decodeConditions(
    text.replace(TREND_TIME, '').replace(/^\S+/, '')
  );
  return {
    type: text.startsWith('BECMG') ? 'BECMG' : 'TEMPO',
    startOffsetMin,
    endOffsetMin: Math.max(startOffsetMin, untilMin ?? atMin ?? TREND_VALIDITY_MIN),
    change,
    category: getFlightCategory(applyChange(observed, change)),
    undecodedGroups,
  };
}

/** Returns `null` for text that holds no observation. Remarks are not decoded. */
export function decodeMetar(raw: string): DecodedMetar | null {
  const text = removeRemarks(normalizeReport(raw));
  const observedTime = HEADER.exec(text)?.[2];
  if (!observedTime) return null;

  const [body, ...trendTexts] = text.replace(HEADER, '').split(TREND_START);
  const [observation, ...unmarkedTrends] = body.split(UNMARKED_TREND_START);
  const { conditions, undecodedGroups } = decodeConditions(observation);
  if (Object.values(conditions).every((value) => value === null)) return null;

  const trends = trendTexts.map((trendText) => decodeTrend(trendText, conditions, observedTime));
  return {
    conditions,
    category: getFlightCategory(conditions),
    isAutomatic: / AUTO\b/.test(observation),
    isSteady: / NOSIG\b/.test(body),
    trends,
    undecodedGroups: [
      ...undecodedGroups,
      ...unmarkedTrends,
      ...trends.flatMap((trend) => trend.undecodedGroups),
    ],
  };
}
