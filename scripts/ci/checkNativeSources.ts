// Parses the Swift and Kotlin sources in native/. This finds syntax errors only: it compiles nothing.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { runCommand } from '../runCommand';

const NATIVE_DIRECTORY = 'native';
const LANGUAGE_BY_EXTENSION = new Map([
  ['.swift', 'swift'],
  ['.kt', 'kotlin'],
]);

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

async function findSyntaxErrors(filePath: string, language: string): Promise<string[]> {
  const root = parse(language, await readFile(filePath, 'utf8')).root();
  return findErrorNodes(root).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: syntax error`;
  });
}

runCommand(async () => {
  registerDynamicLanguage({ swift, kotlin });
  const relativePaths = await readdir(NATIVE_DIRECTORY, { recursive: true });
  const errors: string[] = [];
  for (const [extension, language] of LANGUAGE_BY_EXTENSION) {
    const sourcePaths = relativePaths.filter((name) => path.extname(name) === extension);
    if (sourcePaths.length === 0) throw new Error(`${NATIVE_DIRECTORY} has no ${extension} file`);
    for (const sourcePath of sourcePaths) {
      errors.push(...(await findSyntaxErrors(path.join(NATIVE_DIRECTORY, sourcePath), language)));
    }
    console.log(`Parsed ${sourcePaths.length} ${language} files`);
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
});
