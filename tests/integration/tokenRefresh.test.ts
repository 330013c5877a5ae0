import { setImmediate } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { createAccountApi } from '../../mobile/lib/api/accountApi';
import { buildApiRecord } from '../support/apiRecords';
import { EMAIL, test } from './support/phone';
import { uploadOriginal } from './support/photoUpload';

vi.mock('../../mobile/lib/api/accountApi', { spy: true });

function expireAccessTokens(server) {
  server.advanceTime({ minutes: 16 });
}

function spyOnRefresh(server) {
  return vi.spyOn(server.dependencies.repositories.sessions, 'rotateRefreshToken');
}

test('concurrent requests with an expired access token share one refresh', async ({ server, session }) => {
  const refresh = spyOnRefresh(server);
  expireAccessTokens(server);

  await Promise.all([session.api.pullRecords(null), session.api.pullRecords(null), session.api.pushRecords([])]);

  expect(refresh).toHaveBeenCalledOnce();
});

test('a push is repeated with its body after a refresh', async ({ server, session }) => {
  expireAccessTokens(server);

  const { records } = await session.api.pushRecords([buildApiRecord('client', { name: 'Zoë' })]);

  expect(records).toMatchObject([{ name: 'Zoë' }]);
});

test('a file upload is repeated after a refresh', async ({ server, session }) => {
  const photo = buildApiRecord('photo');
  await session.api.pushRecords([photo]);
  expireAccessTokens(server);

  const remotePath = await session.api.uploadPhoto(photo.id, (request) => uploadOriginal('photo.jpg', request));

  expect(remotePath).toBe(`/photos/${photo.id}`);
});

test('rotated tokens survive a restart', async ({ server, phone, session }) => {
  for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
    expireAccessTokens(server);
    await session.api.pullRecords(null);
  }
  expireAccessTokens(server);

  await phone.restartApp();

  expect(await phone.getState().session.api.pullRecords(null)).toMatchObject({ records: [] });
});

test('a connection lost during a refresh keeps the session', async ({ server, phone, session }) => {
  spyOnRefresh(server).mockImplementationOnce(server.stopServer);
  expireAccessTokens(server);

  await expect(session.api.pullRecords(null)).rejects.toMatchObject({ code: 'unreachable' });
  await setImmediate();

  expect(phone.getState().status).toBe('signedIn');
});

test('after a server error during a refresh, the next request refreshes again', async ({ server, session }) => {
  spyOnRefresh(server).mockRejectedValueOnce(new Error('Connection terminated'));
  expireAccessTokens(server);
  await expect(session.api.pullRecords(null)).rejects.toMatchObject({ code: 'database_unavailable' });

  expect(await session.api.pullRecords(null)).toMatchObject({ records: [] });
});

test('a refused refresh returns to sign-in even when the keychain fails', async ({ server, phone, session }) => {
  vi.spyOn(phone.adapters.tokenStorage, 'deleteValue').mockRejectedValue(new Error('Keychain is locked'));
  server.advanceTime({ days: 91 });

  await session.syncEngine.requestSync();

  await expect.poll(phone.getState).toEqual({ status: 'signedOut', expiredEmail: EMAIL });
});

test('sign-out while a refresh stores its tokens leaves none', async ({ server, phone, session }) => {
  let signOut;
  vi.spyOn(phone.adapters.tokenStorage, 'setValue').mockImplementationOnce(async (key, value) => {
    signOut = phone.authService.signOut();
    await setImmediate();
    phone.keychain.set(key, value);
  });
  expireAccessTokens(server);

  await session.syncEngine.requestSync();
  await signOut;

  expect(phone.keychain).toEqual(new Map());
});

test('tokens that a refresh delivers after sign-out are not stored', async ({ phone, session }) => {
  const [{ saveTokens }] = createAccountApi.mock.lastCall;
  await phone.authService.signOut();

  await saveTokens({ accountId: session.accountId, accessToken: 'next', refreshToken: 'next' });

  expect(phone.keychain).toEqual(new Map());
});

test('a refresh response that arrives after another account signs in is discarded', async ({
  server,
  phone,
  session,
}) => {
  const { sessions } = server.dependencies.repositories;
  const otherCredentials = new Promise((resolve) => {
    spyOnRefresh(server).mockImplementationOnce(async (rotation) => {
      const rotatedSession = await sessions.rotateRefreshToken(rotation);
      await phone.authService.signOut();
      await phone.signIn('other@example.com');
      resolve(new Map(phone.keychain));
      return rotatedSession;
    });
  });
  expireAccessTokens(server);

  await session.syncEngine.requestSync();

  expect(phone.keychain).toEqual(await otherCredentials);
});
