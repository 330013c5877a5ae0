import supertest from 'supertest';
import { expect } from 'vitest';
import { interruptWrite, test } from './support/deployment.js';
import { buildRecord } from './support/records.js';
import { startServerProcess } from './support/serverProcess.js';
import { createAccountClient } from './support/testServer.js';

function buildPush(serverUrl, account) {
  const { request } = createAccountClient(serverUrl, account);
  return request.post('/sync/push').send({ records: [buildRecord('client')] });
}

test('the demo login is refused', async ({ environment }) => {
  const request = supertest((await startServerProcess(environment)).url);
  await request.post('/auth/request-code').send({ email: 'demo@example.com' }).expect(204);

  const response = await request.post('/auth/verify').send({ email: 'demo@example.com', code: '123456' });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
});

test('SIGTERM completes the request in progress and exits with code 0', async ({ environment, pool, account }) => {
  const serverProcess = await startServerProcess(environment);

  const response = await interruptWrite(pool, buildPush(serverProcess.url, account), () => {
    serverProcess.sendSignal('SIGTERM');
    return serverProcess.waitForOutput(/Server is shutting down/);
  });

  expect(response.status).toBe(200);
  expect(await serverProcess.exitCode).toBe(0);
});

test('SIGTERM exits with code 1 when a request outlasts the shutdown timeout', async ({
  environment,
  pool,
  account,
}) => {
  const serverProcess = await startServerProcess({ ...environment, SHUTDOWN_TIMEOUT_SECONDS: '1' });

  await interruptWrite(pool, buildPush(serverProcess.url, account), () => {
    serverProcess.sendSignal('SIGTERM');
    return serverProcess.waitForOutput(/Shutdown timed out/);
  });

  expect(await serverProcess.exitCode).toBe(1);
});
