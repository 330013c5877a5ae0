import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { closeServer } from '../src/http/closeServer.js';

/** A keep-alive connection to a server that never ends idle connections by itself. */
async function openConnection() {
  const server = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const socket = connect(server.address().port, '127.0.0.1');

  /** Returns the server's response object. */
  async function sendRequest() {
    socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
    const [, response] = await once(server, 'request');
    return response;
  }

  return { server, sendRequest, receivedText: text(socket) };
}

test('a keep-alive connection is closed after the response in progress', async () => {
  const { server, sendRequest, receivedText } = await openConnection();
  const response = await sendRequest();

  const shutdown = closeServer(server);
  response.end('complete');
  await shutdown;

  expect(await receivedText).toMatch(/complete$/);
});

test('a request that arrives during shutdown is answered with Connection: close', async () => {
  const { server, sendRequest, receivedText } = await openConnection();
  const firstResponse = await sendRequest();

  const shutdown = closeServer(server);
  const secondResponse = await sendRequest();
  firstResponse.end();
  secondResponse.end();
  await shutdown;

  expect(await receivedText).toContain('Connection: close');
});
