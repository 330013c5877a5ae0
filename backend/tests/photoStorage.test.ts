import { randomUUID } from 'node:crypto';
import { mkdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { createPhotoStorage } from '../src/photos/photoStorage.js';
import { runPurgeJob } from '../src/purgeJob.js';
import { listFileNames, test } from './support/deployment.js';
import { storePhoto } from './support/photos.js';
import { editRecord } from './support/records.js';

const accountId = randomUUID();
const photoId = randomUUID();

test('a partly written photo is not readable', async ({ photoDirectory }) => {
  const storage = createPhotoStorage(photoDirectory);
  let contentDuringWrite;
  async function* generateChunks() {
    yield 'first half';
    contentDuringWrite = await storage.readPhoto(accountId, photoId, 'full');
    yield 'second half';
  }

  await storage.writePhoto(accountId, photoId, 'full', generateChunks());

  expect(contentDuringWrite).toBeNull();
});

test('a write that fails partway leaves no file', async ({ photoDirectory }) => {
  async function* generateChunks() {
    yield 'first half';
    throw new Error('ENOSPC');
  }

  const write = createPhotoStorage(photoDirectory).writePhoto(accountId, photoId, 'full', generateChunks());

  await expect(write).rejects.toMatchObject({ code: 'storage_unavailable' });
  expect(await listFileNames(photoDirectory)).toEqual([]);
});

test('only the server’s user can read a photo file', async ({ photoDirectory }) => {
  await createPhotoStorage(photoDirectory).writePhoto(accountId, photoId, 'full', Buffer.from('content'));

  const { mode } = await stat(path.join(photoDirectory, accountId, `${photoId}.jpg`));

  expect(mode & 0o777).toBe(0o600);
});

test.for([
  [50, 1],
  [70, 0],
])(
  'of one temporary file that is %i minutes old, the purge keeps %i',
  async ([ageMinutes, expectedCount], { photoDirectory, server }) => {
    const filePath = path.join(photoDirectory, accountId, 'tmp/partial.tmp');
    const modificationTime = new Date(Date.now() - ageMinutes * 60_000);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, 'first half');
    await utimes(filePath, modificationTime, modificationTime);

    await runPurgeJob(server.dependencies);

    expect(await listFileNames(photoDirectory)).toHaveLength(expectedCount);
  },
);

test('a file that cannot be deleted does not stop the purge', async ({ photoDirectory, server, account }) => {
  const { photo: undeletablePhoto } = await storePhoto(account);
  const { photo } = await storePhoto(account);
  await account.pushRecords([
    editRecord(undeletablePhoto, 1, { deletedAt: '2020-01-01T00:00:00.000Z' }),
    editRecord(photo, 1, { deletedAt: '2020-01-02T00:00:00.000Z' }),
  ]);
  const thumbnailPath = path.join(photoDirectory, account.accountId, `${undeletablePhoto.id}.thumbnail.jpg`);
  await rm(thumbnailPath);
  await mkdir(thumbnailPath);

  await runPurgeJob(server.dependencies);

  expect(await listFileNames(photoDirectory)).toEqual([`${undeletablePhoto.id}.jpg`]);
});
