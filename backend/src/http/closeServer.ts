import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves when every request in progress has its response. */
export async function closeServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle when it is called; a proxy would keep reusing the others.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
