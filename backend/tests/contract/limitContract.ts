import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import sharp from 'sharp';
import { RATE_LIMITS } from '../../src/http/rateLimits.js';
import { runPurgeJob } from '../../src/purgeJob.js';
import { storePhoto } from '../support/photos.js';
import { buildRecord, editRecord, getTimestamp } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

/** A server on the same storage that admits one request a minute under the limit `limitName`. */
async function startLimitedServer({ dependencies }, limitName, onTestFinished) {
  const rateLimits = { ...RATE_LIMITS, [limitName]: { maxCount: 1, windowSeconds: 60 } };
  const { repositories, photoStorage } = dependencies;
  const server = await startTestServer({ repositories, photoStorage, rateLimits });
  onTestFinished(server.stopServer);
  return server;
}

async function uploadNewPhoto(account, content) {
  const photo = buildRecord('photo');
  await account.pushRecords([photo]);
  return account.uploadPhoto(photo.id, content);
}

/** About 1,300 bytes as JSON. */
function buildLargeClient() {
  return buildRecord('client', { notes: 'a'.repeat(1000) });
}

export function defineLimitTests(test, expect) {
  test.for([
    ['get', '/sync/pull'],
    ['get', `/photos/${randomUUID()}`],
    ['delete', '/account'],
  ])('above an account’s request rate, %s %s gets a 429', async ([method, path], { server, onTestFinished }) => {
    const account = await (await startLimitedServer(server, 'requestsPerAccount', onTestFinished)).signIn();
    await account.pullRecords();

    const response = await account.request[method](path).expect('Retry-After', /^\d+$/);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  test('an account’s requests do not count for another account', async ({ server, onTestFinished }) => {
    const { signIn } = await startLimitedServer(server, 'requestsPerAccount', onTestFinished);
    const [account, otherAccount] = [await signIn(), await signIn()];
    await account.pullRecords();

    expect((await otherAccount.request.get('/sync/pull')).status).toBe(200);
  });

  test('above an IP address’s request rate, a refresh gets a 429', async ({ server, onTestFinished }) => {
    const { refreshTokens } = await startLimitedServer(server, 'authRequestsPerIp', onTestFinished);
    await refreshTokens('unknown');

    expect((await refreshTokens('unknown')).status).toBe(429);
  });

  test.for([
    ['POST', '/auth/verify'],
    ['POST', '/sync/push'],
    ['PUT', `/photos/${randomUUID()}`],
  ])('an oversized %s %s gets a 413 before its body is sent', async ([method, path], { server, account }) => {
    const headers = {
      Authorization: `Bearer ${account.accessToken}`,
      'Content-Type': 'application/json',
      'Content-Length': 11e6,
    };
    const request = http.request(server.url + path, { method, headers });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  test.for([
    [4096, 1, 200],
    [4097, 1, 400],
    [1, 4097, 400],
  ])('a photo of %i by %i px gets status %i', async ([width, height, expectedStatus], { account }) => {
    const image = sharp({ create: { width, height, channels: 3, background: 'white' } });

    expect((await uploadNewPhoto(account, await image.jpeg().toBuffer())).status).toBe(expectedStatus);
  });

  test('a record that would exceed the storage limit is rejected alone', async ({ server, account }) => {
    server.dependencies.storageLimits.recordBytes = 2000;
    await account.pushRecords([buildLargeClient()]);

    const { rejectedRecords } = await account.pushRecords([buildLargeClient(), buildRecord('client')]);

    expect(rejectedRecords).toEqual([{ index: 0, message: 'storage: records must total at most 2000 bytes' }]);
    expect((await account.pullRecords()).records).toHaveLength(2);
  });

  test('concurrent pushes cannot exceed the storage limit', async ({ server, account }) => {
    server.dependencies.storageLimits.recordBytes = 2000;

    await Promise.all(Array.from({ length: 8 }, () => account.pushRecords([buildLargeClient()])));

    expect((await account.pullRecords()).records).toHaveLength(1);
  });

  test('an account above the storage limit can push its unchanged records', async ({ server, account }) => {
    const client = buildLargeClient();
    await account.pushRecords([client]);
    server.dependencies.storageLimits.recordBytes = 1;

    expect((await account.pushRecords([client])).rejectedRecords).toEqual([]);
  });

  test('shortening a record frees storage', async ({ server, account }) => {
    server.dependencies.storageLimits.recordBytes = 2000;
    const client = buildLargeClient();
    await account.pushRecords([client]);
    await account.pushRecords([editRecord(client, 1, { notes: '' })]);

    expect((await account.pushRecords([buildLargeClient()])).rejectedRecords).toEqual([]);
  });

  test('a photo that would exceed the storage limit gets a 413', async ({ server, account }) => {
    const { content } = await storePhoto(account);
    server.dependencies.storageLimits.photoBytes = 2 * content.length - 1;

    expect(await uploadNewPhoto(account, content)).toMatchObject({
      status: 413,
      body: { code: 'storage_limit_exceeded' },
    });
  });

  test('a repeated upload counts once', async ({ server, account }) => {
    const { photo, content } = await storePhoto(account);
    server.dependencies.storageLimits.photoBytes = content.length;

    expect((await account.uploadPhoto(photo.id, content)).status).toBe(200);
  });

  test('purging a photo frees storage', async ({ server, account }) => {
    const { photo, content } = await storePhoto(account);
    server.dependencies.storageLimits.photoBytes = content.length;
    await account.pushRecords([editRecord(photo, 1, { deletedAt: getTimestamp(1) })]);
    server.advanceTime({ days: 8 });

    await runPurgeJob(server.dependencies);

    expect((await uploadNewPhoto(await server.signIn(account.email), content)).status).toBe(200);
  });
}
