import { getTokens, MATCH_RANK } from '@/services/aviation-data/searchTokens';
import type { Navaid } from '@/types/airport';

import type { CompiledAirport } from './readAviationData';

/** A shorter word, such as "St" or "de", is more often the start of a longer one. */
const MIN_WHOLE_WORD_LENGTH = 3;

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

type RankedToken = [token: string, matchRank: number];

/** Adds the spellings that people type without the key: Zuerich, Bodoe, OHare. */
function getSpellings(text: string): string[] {
  const lowerCase = text.normalize().toLowerCase();
  const withDigraphs = lowerCase.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter]);
  return [...new Set([lowerCase, withDigraphs, lowerCase.replace(/['’]/g, '')])];
}

function rankWords(text: string): RankedToken[] {
  return getSpellings(text)
    .flatMap(getTokens)
    .map((token) => [
      token,
      token.length >= MIN_WHOLE_WORD_LENGTH ? MATCH_RANK.word : MATCH_RANK.prefix,
    ]);
}

/** Gives `matchRank` to a text of one token. One word among several is no whole match. */
function rankWholeText(text: string, matchRank: number): RankedToken[] {
  const tokens = getTokens(text);
  return tokens.length === 1 ? [[tokens[0], matchRank]] : rankWords(text);
}

function keepBestRanks(tokens: RankedToken[]): Map<string, number> {
  return new Map(tokens.sort((a, b) => b[1] - a[1]));
}

export function rankAirportTokens(airport: CompiledAirport): Map<string, number> {
  const names = [airport.name, airport.municipality ?? ''];
  const cityNames = airport.size === 'large' ? names.flatMap(getSpellings) : [];
  return keepBestRanks([
    ...rankWholeText(airport.ident, MATCH_RANK.ident),
    ...airport.codes.flatMap((code) => rankWholeText(code, MATCH_RANK.code)),
    ...cityNames.flatMap((name) => rankWholeText(name, MATCH_RANK.city)),
    ...names.flatMap(rankWords),
  ]);
}

export function rankNavaidTokens(navaid: Navaid): Map<string, number> {
  return keepBestRanks([
    ...rankWholeText(navaid.ident, MATCH_RANK.ident),
    ...rankWords(navaid.name),
  ]);
}
