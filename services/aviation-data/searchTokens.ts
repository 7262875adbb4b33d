/** How well a search term matches a token, best first. Tokens store the rank of a whole match. */
export const MATCH_RANK = {
  ident: 0,
  /** An IATA, local or OurAirports code. */
  code: 1,
  /** The city of a large airport: "zurich" means LSZH, even from an airfield in its suburbs. */
  city: 2,
  word: 3,
  prefix: 4,
} as const;

/** Most names contain one of these, so they are neither indexed nor searched for. */
const STOP_WORDS = ['airport', 'airfield', 'airstrip', 'aerodrome'];

/** Letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Splits `text` into lower-case ASCII words. A code such as `US-0590` stays one word. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|-(?=\d)/g, '')
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? ' ')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

export function getTokens(text: string): string[] {
  return splitWords(text).filter((word) => !STOP_WORDS.includes(word));
}

/** Returns the distinct terms of `query`, without a stop word that is still being typed. */
export function getSearchTerms(query: string): string[] {
  const terms = [...new Set(getTokens(query))];
  return terms.filter(
    (term, index) => index === 0 || !STOP_WORDS.some((word) => word.startsWith(term))
  );
}
