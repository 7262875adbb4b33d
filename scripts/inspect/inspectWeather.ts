import { type Conditions, NO_CONDITIONS } from '@/services/weather/Conditions';
import { normalizeReport } from '@/services/weather/decodeConditions';
import { decodeMetar, readMetarIdent } from '@/services/weather/decodeMetar';
import { decodeTaf } from '@/services/weather/decodeTaf';
import { getFlightCategory } from '@/services/weather/flightCategory';

import type { Inspector } from './Inspector';

const TAF_START = /^TAF |^(?:(?:AMD|COR) )?\w{4} (?:\d{6}Z )?\d{4}\/\d{4} /;
/** Briefing services print each change group of a TAF on a line of its own. */
const CONTINUATION_BREAK = /\s*[\r\n]\s*(?=(?:FM\d{6}|BECMG|TEMPO|PROB\d{2}|RMK)\b)/gi;

type Reading = { ident: string | null; conditions?: Conditions; undecodedGroups?: string[] };

/** For a TAF, `conditions` are those that it starts with. */
function readReport(raw: string): Reading {
  if (!TAF_START.test(normalizeReport(raw))) {
    return { ident: readMetarIdent(raw), ...decodeMetar(raw) };
  }
  const taf = decodeTaf({ raw, issuedAt: Date.now() });
  return { ident: null, ...taf, conditions: taf?.groups[0].conditions };
}

function describeReport(raw: string): Record<string, unknown> {
  const { ident, conditions, undecodedGroups = [] } = readReport(raw);
  const { wind, temperatureC, dewpointC, weather } = conditions ?? NO_CONDITIONS;
  return {
    raw,
    ident,
    isDecoded: conditions !== undefined,
    windSpeedKt: wind && Math.round(wind.speedKt),
    temperatureC,
    dewpointC,
    flightCategory: getFlightCategory(conditions ?? NO_CONDITIONS),
    phenomena: weather?.map(({ code }) => code) ?? [],
    undecodedGroups,
  };
}

export const inspectWeather: Inspector = async (text) => {
  const reports = text
    .replace(CONTINUATION_BREAK, ' ')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(describeReport);
  if (reports.every(({ ident }) => ident === null)) {
    throw new Error('The file has no METAR or TAF. Expected UTF-8 text with one report a line.');
  }
  return { reports };
};
