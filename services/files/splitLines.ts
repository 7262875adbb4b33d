import type { Steps } from '@/aviation/steps';

const LINES_PER_STEP = 2000;

/** Splits `text` at each CRLF, CR or LF. */
export function* splitLines(text: string): Steps<string[]> {
  const lineBreak = /\r\n?|\n/g;
  const lines: string[] = [];
  let lineStart = 0;
  for (let match = lineBreak.exec(text); match; match = lineBreak.exec(text)) {
    lines.push(text.slice(lineStart, match.index));
    lineStart = lineBreak.lastIndex;
    if (lines.length % LINES_PER_STEP === 0) yield;
  }
  lines.push(text.slice(lineStart));
  return lines;
}
