import moment from 'moment';

import type { EpochMs } from '@/types/time';

import type { AirspaceFile } from '../AirspaceFile';

const MAX_HEADER_LINE_COUNT = 60;
const MAX_LINE_LENGTH = 160;

const DATE_PATTERN =
  /20\d\d[-/]\d\d[-/]\d\d|\d\d?\.\d\d?\.20\d\d|\b\d\d?(?:st|nd|rd|th)? [a-z]{3,9} 20\d\d/i;
/** Dates such as 02/09/2026 are left out: their order of day and month is unknown. */
const DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY/MM/DD',
  'D.M.YYYY',
  'DD.MM.YYYY',
  'D MMMM YYYY',
  'DD MMMM YYYY',
  'Do MMMM YYYY',
  'D MMM YYYY',
  'DD MMM YYYY',
];
const CREDIT_PATTERN = /^(source:|licen[cs]e:|copyright:|\(c\)|©|www\.)|(created|written) by/i;

function findDate(comments: string[]): EpochMs | null {
  for (const comment of comments) {
    const dateText = DATE_PATTERN.exec(comment)?.[0];
    const date = dateText === undefined ? null : moment.utc(dateText, DATE_FORMATS, 'en', true);
    if (date?.isValid()) return date.valueOf();
  }
  return null;
}

/** OpenAIR has no metadata, so the date and the credit come from the comments at the top. */
export function readHeader(headerLines: string[]): Pick<AirspaceFile, 'credit' | 'publishedAt'> {
  const comments = headerLines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .filter((line) => line.trimStart().startsWith('*'))
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/[\s*#]+/g, ' ')
        .trim()
    )
    .filter((comment) => /[a-z]{3}/i.test(comment));
  const creditLines = comments.filter((comment) => CREDIT_PATTERN.test(comment));
  const effectiveLines = comments.filter((comment) =>
    /effective|valid from|^source:/i.test(comment)
  );
  return {
    credit: (creditLines.length > 0 ? creditLines : comments).slice(0, 2).join('\n') || null,
    publishedAt: findDate(effectiveLines) ?? findDate(comments),
  };
}
