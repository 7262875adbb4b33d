import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

const DEV_DIRECTORY = path.resolve('dev');

export type PreviewServer = { url: string; stop(): void };

/** Builds the dev entry as a static site and serves it on a free local port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: path.join(DEV_DIRECTORY, 'dist') })
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
