import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback proxy to `target` that simulates outages, so that no test stops a shared service. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isOutage = false;

  const server = createServer((socket) => {
    if (isOutage) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isOutage = true;
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    startOutage();
    server.close();
  });

  return {
    port: server.address().port,
    startOutage,
    endOutage: () => void (isOutage = false),
    /** The existing connections stay open and forward nothing, as after a network partition. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.searchParams.set('host', '127.0.0.1');
  proxiedUrl.searchParams.set('port', proxy.port);
  return { ...proxy, databaseUrl: proxiedUrl.href };
}
