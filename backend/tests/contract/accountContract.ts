import { randomUUID } from 'node:crypto';
import { storePhoto } from '../support/photos.js';
import { buildRecord, editRecord } from '../support/records.js';

const PROTECTED_ROUTES = [
  ['delete', '/account'],
  ['post', '/sync/push'],
  ['get', '/sync/pull'],
  ['put', `/photos/${randomUUID()}`],
  ['get', `/photos/${randomUUID()}`],
];

export function defineAccountTests(test, expect) {
  test.for(PROTECTED_ROUTES)('%s %s without a token gets a 401', async ([method, path], { server }) => {
    expect(await server.request[method](path)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('a token whose account id was altered gets a 401', async ({ server, account }) => {
    const [header, payload, signature] = (await server.signIn()).accessToken.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), sub: account.accountId };
    const alteredToken = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.');

    expect((await server.request.get('/sync/pull').auth(alteredToken, { type: 'bearer' })).status).toBe(401);
  });

  test('an unsigned token gets a 401', async ({ server, account }) => {
    const [, payload] = account.accessToken.split('.');
    const unsignedToken = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;

    expect((await server.request.get('/sync/pull').auth(unsignedToken, { type: 'bearer' })).status).toBe(401);
  });

  test('another account pulls nothing', async ({ server, account }) => {
    await account.pushRecords([buildRecord('client')]);

    const otherAccount = await server.signIn();

    expect((await otherAccount.pullRecords()).records).toEqual([]);
  });

  test('another account’s push of the same id neither reads nor changes the record', async ({ server, account }) => {
    const client = buildRecord('client');
    await account.pushRecords([editRecord(client, 1, { notes: 'Private' })]);
    const otherAccount = await server.signIn();

    const { records } = await otherAccount.pushRecords([
      editRecord(client, 2, { name: 'Other', ownerId: account.accountId }),
    ]);

    expect(records).toMatchObject([{ notes: '' }]);
    expect((await account.pullRecords()).records).toMatchObject([{ name: 'Test A' }]);
  });

  test.for(['', '?size=thumbnail'])(
    'another account’s download with query "%s" gets a 404',
    async (query, { server, account }) => {
      const { photo } = await storePhoto(account);

      const otherAccount = await server.signIn();

      expect((await otherAccount.request.get(`/photos/${photo.id}${query}`)).status).toBe(404);
    },
  );

  test('another account’s upload gets a 404', async ({ server, account }) => {
    const { photo, content } = await storePhoto(account);

    const otherAccount = await server.signIn();

    expect((await otherAccount.uploadPhoto(photo.id, content)).status).toBe(404);
  });

  test('deletion revokes the tokens of every device', async ({ server, account }) => {
    const otherDevice = await server.signIn(account.email);

    await account.request.delete('/account').expect(204);

    expect((await otherDevice.request.get('/sync/pull')).status).toBe(401);
    expect((await server.refreshTokens(otherDevice.refreshToken)).status).toBe(401);
  });

  test('deletion removes the photo files', async ({ server, account }) => {
    const { photo } = await storePhoto(account);

    await account.request.delete('/account');

    expect(await server.dependencies.photoStorage.readPhoto(account.accountId, photo.id, 'full')).toBeNull();
  });

  test('signing in after deletion creates an empty account', async ({ server, account }) => {
    await account.pushRecords([buildRecord('client')]);
    await account.request.delete('/account');

    const newAccount = await server.signIn(account.email);

    expect(newAccount.accountId).not.toBe(account.accountId);
    expect((await newAccount.pullRecords()).records).toEqual([]);
  });

  test('deletion leaves other accounts intact', async ({ server, account }) => {
    const { photo } = await storePhoto(account);
    const otherAccount = await server.signIn();

    await otherAccount.request.delete('/account').expect(204);

    expect((await account.request.get(`/photos/${photo.id}`)).status).toBe(200);
  });
}
