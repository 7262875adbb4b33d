import { type ITAFDated, parseTAF } from 'metar-taf-parser';

import type { EpochMs } from '@/types/time';

import type { Conditions } from './Conditions';
import { decodeConditions, normalizeReport, removeRemarks } from './decodeConditions';
import type { IssuedReport } from './WeatherSource';

const VALIDITY = /\b\d{4}\/\d{4}\b/;
/** Everything up to the end of the time group that opens a part of the forecast. */
const PART_HEADER = /^FM\d{6}Z?|^.*?\d{4}\/\d{4}/;
const EXTREME_TEMPERATURE = / T[XN]M?\d{2}\/\d{4}Z/g;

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

function parseForecast(text: string, issuedAt: EpochMs): ITAFDated | null {
  try {
    return parseTAF(text, { issued: new Date(issuedAt) });
  } catch {
    return null;
  }
}

function listParts({ initialRaw, validity, trends }: ITAFDated): Part[] {
  const startAt = validity.start.getTime();
  const changes = trends.map((trend): Part => ({
    type: trend.type === 'INTER' ? 'TEMPO' : trend.type,
    probabilityPercent: trend.probability ?? null,
    startAt: trend.validity.start.getTime(),
    endAt: trend.validity.end?.getTime() ?? null,
    raw: trend.raw,
  }));
  return [
    { type: 'INITIAL' as const, probabilityPercent: null, startAt, endAt: null, raw: initialRaw },
    ...changes,
  ].filter((part) => PART_HEADER.test(part.raw) && part.startAt < (part.endAt ?? Infinity));
}

/** Returns `null` for a cancelled forecast, and for text without a validity period. */
export function decodeTaf({ raw, issuedAt }: IssuedReport): DecodedTaf | null {
  const text = removeRemarks(normalizeReport(raw));
  const taf = parseForecast(text, issuedAt);
  if (!taf || taf.canceled || taf.nil || !VALIDITY.test(taf.initialRaw)) return null;
  const startAt = taf.validity.start.getTime();
  const endAt = taf.validity.end.getTime();
  if (!(startAt < endAt)) return null;

  const parts = listParts(taf);
  const lostText = parts.reduce((rest, part) => rest.replace(part.raw, ''), text).trim();
  const undecodedGroups = lostText ? [lostText] : [];
  const groups = parts.map(({ raw: partText, ...group }) => {
    const decoded = decodeConditions(
      partText.replace(PART_HEADER, '').replace(EXTREME_TEMPERATURE, '')
    );
    undecodedGroups.push(...decoded.undecodedGroups);
    return { ...group, conditions: decoded.conditions };
  });
  return {
    ident: taf.station,
    startAt,
    endAt,
    groups,
    maxTemperatureC: taf.maxTemperature?.temperature ?? null,
    minTemperatureC: taf.minTemperature?.temperature ?? null,
    undecodedGroups,
    hasAllChanges: !lostText,
  };
}
