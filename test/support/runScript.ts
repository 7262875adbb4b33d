import { execFile } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a TypeScript file in plain Node, where `fetch` is not jest-expo's stub. */
export function runScript(scriptPath: string, scriptArguments: string[]) {
  return new Promise<{ hasSucceeded: boolean; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...scriptArguments],
      { cwd: PROJECT_DIRECTORY },
      (error, stdout, stderr) => resolve({ hasSucceeded: error === null, stdout, stderr })
    );
  });
}
