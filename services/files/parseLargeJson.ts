// `JSON.parse` cannot pause, and streaming parsers take 30 times as long without a JIT compiler
// (@streamparser/json). So this file only finds where to cut, and `JSON.parse` reads every piece.
import { ITEMS_PER_STEP, type Steps } from '@/aviation/steps';

const PIECE_LENGTH = 64 * 1024;
/** The share of the time that finding the cuts takes. */
const SCANNING_SHARE = 0.5;

const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"?/;
/** One token for a whole row or position, which saves most of the scan's iterations. */
const ARRAY_OF_NUMBERS = /\[[^[\]{}"]*\]/;
const PUNCTUATION = /[[\]{},]/;
const TOKEN_PATTERN = [STRING, ARRAY_OF_NUMBERS, PUNCTUATION].map(({ source }) => source).join('|');

/** The depth inside an array that is a property of the root object. */
const ITEM_DEPTH = 2;

/**
 * Returns the offsets of the array's opening bracket, of a comma between its items about every
 * `PIECE_LENGTH`, and of its closing bracket. Returns `null` if there is no such array.
 */
function* findCutOffsets(text: string, arrayKey: string): Steps<number[] | null> {
  const tokenPattern = new RegExp(TOKEN_PATTERN, 'g');
  const offsets: number[] = [];
  let depth = 0;
  let previousToken = '';
  let tokenCount = 0;
  for (let match = tokenPattern.exec(text); match; match = tokenPattern.exec(text)) {
    if (++tokenCount % ITEMS_PER_STEP === 0) yield (SCANNING_SHARE * match.index) / text.length;
    const token = match[0];
    if (token === '[' || token === '{') depth++;
    else if (token === ']' || token === '}') depth--;

    if (offsets.length === 0) {
      const isArrayStart =
        token === '[' && depth === ITEM_DEPTH && previousToken === `"${arrayKey}"`;
      if (isArrayStart) offsets.push(match.index);
      previousToken = token;
    } else if (depth < ITEM_DEPTH) {
      return [...offsets, match.index];
    } else if (token === ',' && depth === ITEM_DEPTH) {
      if (match.index - offsets[offsets.length - 1] >= PIECE_LENGTH) offsets.push(match.index);
    }
  }
  if (offsets.length > 0) throw new SyntaxError(`The array "${arrayKey}" has no closing bracket`);
  return null;
}

/** `JSON.parse` in steps, for an object that has nearly all of its text in the array `arrayKey`. */
export function* parseLargeJson(text: string, arrayKey: string): Steps<unknown> {
  const offsets = yield* findCutOffsets(text, arrayKey);
  if (!offsets) return JSON.parse(text);

  const textWithoutItems = text.slice(0, offsets[0] + 1) + text.slice(offsets[offsets.length - 1]);
  const document: object = JSON.parse(textWithoutItems);
  const items: unknown[] = [];
  for (let index = 1; index < offsets.length; index++) {
    const piece: unknown[] = JSON.parse(`[${text.slice(offsets[index - 1] + 1, offsets[index])}]`);
    if (piece.length === 0 && index > 1) throw new SyntaxError('A comma follows the last item');
    for (const item of piece) items.push(item);
    yield SCANNING_SHARE + ((1 - SCANNING_SHARE) * offsets[index]) / text.length;
  }
  return { ...document, [arrayKey]: items };
}
