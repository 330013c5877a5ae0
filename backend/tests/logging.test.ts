import { expect } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { startInstance, test } from './support/deployment.js';
import { buildRecord } from './support/records.js';
import { waitUntil } from './support/serverProcess.js';
import { startSmtpServer } from './support/smtpServer.js';

function waitForLogLine(server, response) {
  return waitUntil(() => server.logLines.find((line) => line.includes(response.headers['x-request-id'])));
}

test('a request is logged as JSON with the id that its response carries', async ({ server }) => {
  const response = await server.request.get('/sync/pull?since=2027').expect('X-Request-Id', /^[\da-f-]{36}$/);

  expect(JSON.parse(await waitForLogLine(server, response))).toMatchObject({
    req: { id: response.headers['x-request-id'], method: 'GET', path: '/sync/pull' },
    res: { statusCode: 401 },
  });
});

test('the log holds no email address, token, IP address or record content', async ({ server, account }) => {
  await account.pushRecords([buildRecord('client', { allergies: 'Latex' })]);
  await account.request.post('/sync/push').type('json').send('{"records": Latex');
  await waitForLogLine(server, await server.refreshTokens(account.refreshToken));

  const privateValues = [account.email, account.accessToken, account.refreshToken, '127.0.0.1', 'Latex'];
  expect(privateValues.filter((value) => server.logLines.join().includes(value))).toEqual([]);
});

test('an SMTP error is logged with its code and without the address that it quotes', async ({ environment }) => {
  const smtpPort = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`, environment.MAIL_FROM);
  const server = await startInstance(environment, { mailer });

  const response = await server.request.post('/auth/request-code').send({ email: 'anna@example.com' });

  const logLine = await waitForLogLine(server, response);
  expect(logLine).toContain('EENVELOPE');
  expect(logLine).not.toContain('anna@example.com');
});
