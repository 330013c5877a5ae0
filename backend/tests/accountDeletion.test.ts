import { expect } from 'vitest';
import { listFileNames, test, waitForBlockedQueries } from './support/deployment.js';
import { storePhoto } from './support/photos.js';

/** Except `rate_limits`, whose keys are HMACs and expire within a day. */
async function listNonEmptyTables(pool) {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('pgmigrations', 'rate_limits')`,
  );
  const queries = rows.map(({ tablename }) => `SELECT '${tablename}' AS name FROM ${tablename}`);
  return (await pool.query(queries.join(' UNION '))).rows;
}

/** Runs `callback` before the next call of `object[methodName]`. */
function runBeforeNextCall(object, methodName, callback) {
  const method = object[methodName];
  object[methodName] = async (...parameters) => {
    object[methodName] = method;
    await callback();
    return method(...parameters);
  };
}

test('deletion leaves no row and no file', async ({ pool, photoDirectory, server, account }) => {
  await storePhoto(account);
  await server.requestCode(account.email);

  await account.request.delete('/account').expect(204);

  expect(await listNonEmptyTables(pool)).toEqual([]);
  expect(await listFileNames(photoDirectory)).toEqual([]);
});

test('deletion waits for an upload that is writing, and removes its files', async ({
  pool,
  photoDirectory,
  server,
  account,
}) => {
  const { photo, content } = await storePhoto(account);
  let deletionStatus;
  runBeforeNextCall(server.dependencies.photoStorage, 'writePhoto', () => {
    deletionStatus = account.request.delete('/account').then(({ status }) => status);
    return waitForBlockedQueries(pool, 1);
  });

  await account.uploadPhoto(photo.id, content);

  expect(await deletionStatus).toBe(204);
  expect(await listNonEmptyTables(pool)).toEqual([]);
  expect(await listFileNames(photoDirectory)).toEqual([]);
});

test('an upload that was authenticated before deletion gets a 401 and writes no file', async ({
  photoDirectory,
  server,
  account,
}) => {
  const { photo, content } = await storePhoto(account);
  const { records } = server.dependencies.repositories;
  runBeforeNextCall(records, 'runWithAccountLock', () => account.request.delete('/account'));

  await account.uploadPhoto(photo.id, content).expect(401);

  expect(await listFileNames(photoDirectory)).toEqual([]);
});

test('the rate limit rows that outlive an account hold no email or IP address', async ({ pool, account }) => {
  const { rows } = await pool.query('SELECT key FROM rate_limits');

  expect(rows).not.toHaveLength(0);
  expect(JSON.stringify(rows)).not.toContain(account.email);
  expect(JSON.stringify(rows)).not.toContain('127.0.0.1');
});
