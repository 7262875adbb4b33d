import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createWeatherSource } from '@/adapters/weather/createWeatherSource';

const servers: ReturnType<typeof createServer>[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts a server on localhost, and returns the real adapter pointed at it. */
export async function startWeatherServer(listener: RequestListener, timeoutMs?: number) {
  const requests: IncomingMessage[] = [];
  const server = createServer(listener).on('request', (request) => requests.push(request));
  servers.push(server);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { source: createWeatherSource({ baseUrl, timeoutMs }), requests };
}

export function replyWith(status: number, body = ''): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}
