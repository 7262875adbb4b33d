import { type ITAFDated, parseTAF } from 'metar-taf-parser';

import type { EpochMs } from '@/types/time';

import type { Conditions } from './Conditions';
import { decodeConditions, normalizeReport, removeRemarks } from './decodeConditions';
import type { IssuedReport } from './WeatherSource';

const VALIDITY = /\b\d{4}\/\d{4}\b/;
/** Everything up to the end of the time group that opens a part of the forecast. */
const PART_HEADER = /^FM\d{6}Z?|^.*?\d{4}\/\d{4}/;
const EXTREME_TEMPERATURE = / T([XN]) ?(M?)(\d{1,2})\/\d{2,4}Z/g;
/** Military forecasts end in notes such as `LAST NO AMDS AFT 1602`, whose times are no visibility. */
const CLOSING_NOTE = / (?:AMD|COR|LAST|LIMITED|AUTOMATED|WND)\b.*/;
/** A period inside a part follows a mistyped keyword such as `BEGMG`. */
const UNRECOGNIZED_CHANGE = /(?: [A-Z]+)? \d{4}\/\d{4}\b.*/;

export type ForecastGroup = {
  type: 'INITIAL' | 'FM' | 'BECMG' | 'TEMPO' | 'PROB';
  probabilityPercent: number | null;
  startAt: EpochMs;
  /** For BECMG, when the change is complete. `null` for a group that lasts until the next. */
  endAt: EpochMs | null;
  /** Only what the group states. */
  conditions: Conditions;
};

export type DecodedTaf = {
  ident: string;
  startAt: EpochMs;
  endAt: EpochMs;
  groups: ForecastGroup[];
  maxTemperatureC: number | null;
  minTemperatureC: number | null;
  undecodedGroups: string[];
  /** False when a change group was lost, so that the rest may look better than the forecast. */
  hasAllChanges: boolean;
};

type Part = Omit<ForecastGroup, 'conditions'> & { raw: string };
type DecodedPart = { group: ForecastGroup; undecodedGroups: string[]; hasLostChange: boolean };

function parseForecast(text: string, issuedAt: EpochMs): ITAFDated | null {
  try {
    return parseTAF(text, { issued: new Date(issuedAt) });
  } catch {
    return null;
  }
}

/** A change with a mistyped time would apply never, or to the whole forecast. */
function isWithinValidity({ startAt, endAt }: Part, { validity }: ITAFDated): boolean {
  const overlaps =
    startAt < validity.end.getTime() && (endAt ?? startAt) >= validity.start.getTime();
  return overlaps && startAt < (endAt ?? Infinity);
}

function listParts(taf: ITAFDated): Part[] {
  const initial: Part = {
    type: 'INITIAL',
    probabilityPercent: null,
    startAt: taf.validity.start.getTime(),
    endAt: null,
    raw: taf.initialRaw,
  };
  const changes = taf.trends.map((trend): Part => ({
    type: trend.type === 'INTER' ? 'TEMPO' : trend.type,
    probabilityPercent: trend.probability ?? null,
    startAt: trend.validity.start.getTime(),
    endAt: trend.validity.end?.getTime() ?? null,
    raw: trend.raw,
  }));
  return [initial, ...changes].filter(
    (part) => PART_HEADER.test(part.raw) && isWithinValidity(part, taf)
  );
}

function decodePart({ raw, ...group }: Part): DecodedPart {
  const body = raw.replace(PART_HEADER, '');
  const [note = ''] = CLOSING_NOTE.exec(body) ?? [];
  const forecast = body.replace(CLOSING_NOTE, '');
  const [lostChange = ''] = UNRECOGNIZED_CHANGE.exec(forecast) ?? [];
  const { conditions, undecodedGroups } = decodeConditions(
    forecast.replace(UNRECOGNIZED_CHANGE, '')
  );
  const skippedText = (lostChange + note).trim();
  return {
    group: { ...group, conditions },
    undecodedGroups: skippedText ? [...undecodedGroups, skippedText] : undecodedGroups,
    hasLostChange: lostChange !== '',
  };
}

/** A 30-hour forecast may give two of each, in any of its parts. */
function findExtremeTemperatureC(text: string, kind: 'X' | 'N'): number | null {
  const temperaturesC = [...text.matchAll(EXTREME_TEMPERATURE)]
    .filter(([, matchedKind]) => matchedKind === kind)
    .map(([, , minus, value]) => Number(value) * (minus ? -1 : 1));
  if (temperaturesC.length === 0) return null;
  return kind === 'X' ? Math.max(...temperaturesC) : Math.min(...temperaturesC);
}

export function isCancelledTaf(raw: string): boolean {
  return / CNL\b/.test(normalizeReport(raw));
}

/** Returns `null` for a cancelled forecast, and for text without a validity period. */
export function decodeTaf({ raw, issuedAt }: IssuedReport): DecodedTaf | null {
  const fullText = removeRemarks(normalizeReport(raw));
  const text = fullText.replace(EXTREME_TEMPERATURE, '');
  const taf = parseForecast(text, issuedAt);
  if (!taf || isCancelledTaf(text) || taf.nil || !VALIDITY.test(taf.initialRaw)) return null;
  const startAt = taf.validity.start.getTime();
  const endAt = taf.validity.end.getTime();
  if (!(startAt < endAt)) return null;

  const parts = listParts(taf);
  const lostText = parts.reduce((rest, part) => rest.replace(part.raw, ''), text).trim();
  const decodedParts = parts.map(decodePart);
  const undecodedGroups = decodedParts.flatMap((part) => part.undecodedGroups);
  return {
    ident: taf.station,
    startAt,
    endAt,
    groups: decodedParts.map((part) => part.group),
    maxTemperatureC: findExtremeTemperatureC(fullText, 'X'),
    minTemperatureC: findExtremeTemperatureC(fullText, 'N'),
    undecodedGroups: lostText ? [lostText, ...undecodedGroups] : undecodedGroups,
    hasAllChanges: !lostText && !decodedParts.some((part) => part.hasLostChange),
  };
}
