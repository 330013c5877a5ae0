import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { runPurgeJob } from '../../src/purgeJob.js';
import { storePhoto } from '../support/photos.js';
import { buildRecord, createImage, editRecord, getTimestamp } from '../support/records.js';

async function storeDeletedPhoto(account) {
  const { photo } = await storePhoto(account);
  const deletedPhoto = editRecord(photo, 1, { deletedAt: getTimestamp(1) });
  await account.pushRecords([deletedPhoto]);
  return deletedPhoto;
}

const INVALID_FILES = [
  ['a PNG', () => createImage('png')],
  ['a truncated JPEG', async () => (await createImage()).subarray(0, -5000)],
  ['an empty file', async () => Buffer.alloc(0)],
];

export function definePhotoTests(test, expect) {
  test('an uploaded photo is downloaded unchanged', async ({ account }) => {
    const { photo, content } = await storePhoto(account);

    const response = await account.request.get(`/photos/${photo.id}`).expect('Content-Type', 'image/jpeg');

    expect(response.body.equals(content)).toBe(true);
  });

  test('a thumbnail is 400 px on its longest side', async ({ account }) => {
    const { photo } = await storePhoto(account);

    const response = await account.request.get(`/photos/${photo.id}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  test('an upload publishes remotePath through the cursor and keeps updatedAt', async ({ account }) => {
    const photo = buildRecord('photo');
    await account.pushRecords([photo]);
    const { cursor } = await account.pullRecords();

    const { body } = await account.uploadPhoto(photo.id, await createImage()).expect(200);

    expect((await account.pullRecords(cursor)).records).toMatchObject([
      { remotePath: body.remotePath, updatedAt: photo.updatedAt },
    ]);
  });

  test('an edit keeps remotePath', async ({ account }) => {
    const { photo } = await storePhoto(account);

    const { records } = await account.pushRecords([editRecord(photo, 1, { kind: 'after', remotePath: null })]);

    expect(records).toMatchObject([{ kind: 'after', remotePath: `/photos/${photo.id}` }]);
  });

  test('an upload without a record gets a 404', async ({ account }) => {
    expect((await account.uploadPhoto(randomUUID(), await createImage())).status).toBe(404);
  });

  test.for(INVALID_FILES)('%s is refused', async ([, createContent], { account }) => {
    const photo = buildRecord('photo');
    await account.pushRecords([photo]);

    const response = await account.uploadPhoto(photo.id, await createContent());

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  });

  test('a file above 10 MB gets a 413', async ({ account }) => {
    const { photo } = await storePhoto(account);

    expect((await account.uploadPhoto(photo.id, Buffer.alloc(10 * 1024 * 1024 + 1))).status).toBe(413);
  });

  test('a deleted photo gets a 404 at once', async ({ account }) => {
    const photo = await storeDeletedPhoto(account);

    expect((await account.request.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  test('a photo that is restored within 7 days still has its file', async ({ server, account }) => {
    const photo = await storeDeletedPhoto(account);
    server.advanceTime({ days: 7 });
    await runPurgeJob(server.dependencies);
    const laterSession = await server.signIn(account.email);

    await laterSession.pushRecords([editRecord(photo, 2, { deletedAt: null })]);

    expect((await laterSession.request.get(`/photos/${photo.id}`)).status).toBe(200);
  });

  test('after 7 days the purge removes the files and clears remotePath', async ({ server, account }) => {
    const photo = await storeDeletedPhoto(account);
    const { cursor } = await account.pullRecords();
    server.advanceTime({ days: 8 });

    await runPurgeJob(server.dependencies);

    const { photoStorage } = server.dependencies;
    const laterSession = await server.signIn(account.email);
    expect(await photoStorage.readPhoto(account.accountId, photo.id, 'full')).toBeNull();
    expect(await photoStorage.readPhoto(account.accountId, photo.id, 'thumbnail')).toBeNull();
    expect((await laterSession.pullRecords(cursor)).records).toMatchObject([
      { remotePath: null, updatedAt: photo.updatedAt },
    ]);
  });
}
