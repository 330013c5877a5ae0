import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { interruptWrite, startInstance, test } from './support/deployment.js';
import { storePhoto } from './support/photos.js';
import { buildRecord, createImage } from './support/records.js';
import { startSmtpServer } from './support/smtpServer.js';
import { startDatabaseProxy, startTcpProxy } from './support/tcpProxy.js';

describe('database', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };

  async function startProxiedInstance(environment, urlSuffix = '') {
    const proxy = await startDatabaseProxy(environment.DATABASE_URL);
    const server = await startInstance({ ...environment, DATABASE_URL: proxy.databaseUrl + urlSuffix });
    return { proxy, server, account: await server.signIn() };
  }

  test.for([
    ['the health check', ({ server }) => server.request.get('/health')],
    ['a pull', ({ account }) => account.request.get('/sync/pull')],
    ['a refresh', ({ server, account }) => server.refreshTokens(account.refreshToken)],
  ])('during an outage %s gets a 503, and succeeds afterwards', async ([, sendRequest], { environment }) => {
    const instance = await startProxiedInstance(environment);

    instance.proxy.startOutage();
    expect(await sendRequest(instance)).toMatchObject(UNAVAILABLE_RESPONSE);

    instance.proxy.endOutage();
    expect((await sendRequest(instance)).ok).toBe(true);
  });

  test('a connection lost inside a transaction gives a 503', async ({ environment, pool }) => {
    const { proxy, account } = await startProxiedInstance(environment);
    const push = account.request.post('/sync/push').send({ records: [buildRecord('client')] });

    expect(await interruptWrite(pool, push, proxy.startOutage)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('queries time out after 60 s by default', ({ pool }) => {
    expect(pool.options.query_timeout).toBe(60_000);
  });

  test('a connection that stops answering gives a 503 and is replaced', async ({ environment }) => {
    const { proxy, server } = await startProxiedInstance(environment, '&query_timeout=5000');

    proxy.stallConnections();

    expect(await server.request.get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await server.request.get('/health')).status).toBe(204);
  });
});

describe('SMTP', () => {
  async function startInstanceInOutage(environment) {
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: await startSmtpServer() });
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${proxy.port}`, environment.MAIL_FROM);
    const { request } = await startInstance(environment, { mailer });
    proxy.startOutage();
    return { proxy, requestCode: () => request.post('/auth/request-code').send({ email: 'anna@example.com' }) };
  }

  test('during an outage a code request gets a 503', async ({ environment }) => {
    const { requestCode } = await startInstanceInOutage(environment);

    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  test('codes that were not sent do not count toward the limit of 10', async ({ environment }) => {
    const { proxy, requestCode } = await startInstanceInOutage(environment);
    await Promise.all(Array.from({ length: 10 }, requestCode));

    proxy.endOutage();

    expect((await requestCode()).status).toBe(204);
  });
});

describe('inaccessible photo directory', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'storage_unavailable' } };

  /** Unlike a permission change, this also makes access fail for root. */
  async function replaceDirectoryWithFile(directory) {
    await rm(directory, { recursive: true, force: true });
    await writeFile(directory, '');
  }

  test('an upload gets a 503 and sets no remotePath', async ({ photoDirectory, account }) => {
    const photo = buildRecord('photo');
    await account.pushRecords([photo]);
    await replaceDirectoryWithFile(path.join(photoDirectory, account.accountId));

    expect(await account.uploadPhoto(photo.id, await createImage())).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await account.pullRecords()).records).toMatchObject([{ remotePath: null }]);
  });

  test('a download gets a 503', async ({ photoDirectory, account }) => {
    const { photo } = await storePhoto(account);
    await replaceDirectoryWithFile(photoDirectory);

    expect(await account.request.get(`/photos/${photo.id}`)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('account deletion gets a 503 and keeps the rows for a retry', async ({ photoDirectory, account }) => {
    await storePhoto(account);
    await replaceDirectoryWithFile(photoDirectory);

    expect(await account.request.delete('/account')).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await account.pullRecords()).records).toHaveLength(1);
  });
});
