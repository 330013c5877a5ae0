import { expect, vi } from 'vitest';
import { runPurgeJob } from '../src/purgeJob.js';
import { interruptWrite, startInstance, test, waitForBlockedQueries } from './support/deployment.js';
import { buildRecord, createImage, editRecord } from './support/records.js';
import { startServerProcess } from './support/serverProcess.js';
import { createAccountClient, generateEmail } from './support/testServer.js';

function buildClients(count) {
  return Array.from({ length: count }, () => buildRecord('client'));
}

test('a reader that pages during concurrent pushes to two processes misses no row', async ({
  environment,
  account,
}) => {
  const processes = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  const writers = [...processes, ...processes].map(({ url }) => createAccountClient(url, account));
  let isWriting = true;

  async function pushBatches(writer) {
    // A small batch that starts later can commit before a large one.
    for (const batchSize of Array(10).fill([48, 1, 1]).flat()) await writer.pushRecords(buildClients(batchSize));
  }

  async function pullIds(since) {
    const isAfterLastWrite = !isWriting;
    const { records, cursor, hasMore } = await account.pullRecords(since);
    const ids = records.map(({ id }) => id);
    return isAfterLastWrite && !hasMore ? ids : [...ids, ...(await pullIds(cursor))];
  }

  const writes = Promise.all(writers.map(pushBatches)).finally(() => (isWriting = false));
  const [pulledIds] = await Promise.all([pullIds(), writes]);

  expect(new Set(pulledIds).size).toBe(2000);
});

test('concurrent edits of one record on two instances are both kept', async ({ environment, pool, account }) => {
  const otherDevice = createAccountClient((await startInstance(environment)).url, account);
  const client = buildRecord('client');
  const firstPush = account.request
    .post('/sync/push')
    .send({ records: [editRecord(client, 1, { allergies: 'Latex' })] });
  let secondPush;

  await interruptWrite(pool, firstPush, () => {
    secondPush = otherDevice.pushRecords([editRecord(client, 2, { phone: '555' })]);
    return waitForBlockedQueries(pool, 2);
  });
  await secondPush;

  expect((await account.pullRecords()).records).toMatchObject([{ allergies: 'Latex', phone: '555' }]);
});

test('a process killed during a push keeps the acknowledged batch and none of the other', async ({
  environment,
  pool,
  account,
}) => {
  const serverProcess = await startServerProcess(environment);
  const device = createAccountClient(serverProcess.url, account);
  const acknowledgedRecords = buildClients(10);
  await device.pushRecords(acknowledgedRecords);
  const push = device.request.post('/sync/push').send({ records: buildClients(10) });

  await interruptWrite(pool, push, () => serverProcess.sendSignal('SIGKILL'));

  const laterRecords = buildClients(1);
  await account.pushRecords(laterRecords);
  expect((await account.pullRecords()).records).toMatchObject([...acknowledgedRecords, ...laterRecords]);
});

test('a process killed during an upload publishes no photo, and a retry stores it', async ({
  environment,
  pool,
  account,
}) => {
  const serverProcess = await startServerProcess(environment);
  const photo = buildRecord('photo');
  const content = await createImage();
  await account.pushRecords([photo]);
  const upload = createAccountClient(serverProcess.url, account).uploadPhoto(photo.id, content);

  await interruptWrite(pool, upload, () => serverProcess.sendSignal('SIGKILL'));

  await account.request.get(`/photos/${photo.id}`).expect(404);
  await account.uploadPhoto(photo.id, content).expect(200);
  expect((await account.request.get(`/photos/${photo.id}`)).body.equals(content)).toBe(true);
});

test('two instances together send an address 10 of 16 concurrently requested codes', async ({
  environment,
  server,
}) => {
  const otherServer = await startInstance(environment);
  const email = generateEmail();
  const instances = Array(8).fill([server, otherServer]).flat();

  await Promise.all(instances.map(({ request }) => request.post('/auth/request-code').send({ email })));

  expect([...server.sentMessages, ...otherServer.sentMessages]).toHaveLength(10);
});

test('sign-out on one instance revokes the access token on another at once', async ({ environment, account }) => {
  const otherServer = await startInstance(environment);
  await account.pullRecords();

  await otherServer.request.post('/auth/sign-out').send({ refreshToken: account.refreshToken });

  expect((await account.request.get('/sync/pull')).status).toBe(401);
});

test('an instance skips the purge only while another runs it', async ({ environment, server }) => {
  const { dependencies } = await startInstance(environment);
  const purgeStep = vi.spyOn(dependencies.photoStorage, 'deleteStaleTemporaryFiles');
  server.dependencies.photoStorage.deleteStaleTemporaryFiles = () => runPurgeJob(dependencies);

  await runPurgeJob(server.dependencies);
  expect(purgeStep).not.toHaveBeenCalled();

  await runPurgeJob(dependencies);
  expect(purgeStep).toHaveBeenCalledOnce();
});
