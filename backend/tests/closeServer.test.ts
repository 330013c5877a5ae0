import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { closeServer } from '../src/http/closeServer.js';

test('a keep-alive connection is closed after the response in progress', async () => {
  const server = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const socket = connect(server.address().port, '127.0.0.1');
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  const [, response] = await once(server, 'request');

  const shutdown = closeServer(server);
  response.end('complete');

  expect(await text(socket)).toMatch(/complete$/);
  await shutdown;
});
