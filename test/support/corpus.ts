import path from 'node:path';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY ?? '../shared/corpus';

export function getCorpusPath(...segments: string[]) {
  return path.resolve(CORPUS_DIRECTORY, ...segments);
}
