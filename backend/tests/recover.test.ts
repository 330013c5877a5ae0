import { rm } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { createPhotoStorage } from '../src/photos/photoStorage.js';
import { recoverFromRestore } from '../src/restoreRecovery.js';
import { test } from './support/deployment.js';
import { storePhoto } from './support/photos.js';
import { spawnEntryPoint } from './support/serverProcess.js';

test('recovery revokes both tokens of every session', async ({ server, account }) => {
  await recoverFromRestore(server.dependencies);

  expect((await account.request.get('/sync/pull')).status).toBe(401);
  expect((await server.refreshTokens(account.refreshToken)).status).toBe(401);
});

test.for(['full', 'thumbnail'])(
  'recovery clears remotePath only where the %s file is missing',
  async (size, { server, account }) => {
    const { photo: intactPhoto } = await storePhoto(account);
    const { photo } = await storePhoto(account);
    await server.dependencies.photoStorage.deletePhoto(account.accountId, photo.id, size);

    await recoverFromRestore(server.dependencies);

    const laterSession = await server.signIn(account.email);
    expect((await laterSession.pullRecords()).records).toMatchObject([
      { id: intactPhoto.id, remotePath: `/photos/${intactPhoto.id}` },
      { id: photo.id, remotePath: null },
    ]);
  },
);

test('recovery counts only existing files toward the storage limit', async ({ pool, server, account }) => {
  const { content } = await storePhoto(account);
  const { photo } = await storePhoto(account);
  await server.dependencies.photoStorage.deletePhoto(account.accountId, photo.id, 'full');

  await recoverFromRestore(server.dependencies);

  const { rows } = await pool.query('SELECT photo_bytes::integer FROM accounts');
  expect(rows).toEqual([{ photo_bytes: content.length }]);
});

test('a second recovery undoes one that ran on the wrong directory', async ({ photoDirectory, server, account }) => {
  const { photo } = await storePhoto(account);
  const photoStorage = createPhotoStorage(path.join(photoDirectory, 'empty'));
  await recoverFromRestore({ ...server.dependencies, photoStorage });

  await recoverFromRestore(server.dependencies);

  const laterSession = await server.signIn(account.email);
  expect((await laterSession.request.get(`/photos/${photo.id}`)).status).toBe(200);
});

test('the command prints its counts', async ({ environment, photoDirectory, account }) => {
  await storePhoto(account);
  await rm(path.join(photoDirectory, account.accountId), { recursive: true });

  const command = spawnEntryPoint('recover.ts', environment);

  expect(await command.exitCode).toBe(0);
  expect(command.getOutput()).toContain('Revoked sessions: 1\nPhotos without a file: 1');
});

test('the command refuses a PHOTO_DIRECTORY that does not exist', async ({ environment, photoDirectory }) => {
  const command = spawnEntryPoint('recover.ts', {
    ...environment,
    PHOTO_DIRECTORY: path.join(photoDirectory, 'missing'),
  });

  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toContain('PHOTO_DIRECTORY must be an existing directory');
});
