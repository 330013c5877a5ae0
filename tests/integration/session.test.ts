import { describe, expect, vi } from 'vitest';
import { insertRecord } from '../../mobile/__tests__/support/testDatabase';
import { EMAIL, test } from './support/phone';

async function syncAndListServerRecords({ syncEngine, api }) {
  await syncEngine.requestSync();
  return (await api.pullRecords(null)).records;
}

test('an expired refresh token returns to sign-in, and the next sign-in pushes the local data', async ({
  server,
  phone,
  session,
}) => {
  await insertRecord(session.database, 'client', { allergies: 'Latex' });
  server.advanceTime({ days: 91 });

  await session.syncEngine.requestSync();

  await expect.poll(phone.getState).toEqual({ status: 'signedOut', expiredEmail: EMAIL });
  expect(await syncAndListServerRecords(await phone.signIn())).toMatchObject([{ allergies: 'Latex' }]);
});

test('a second account on the phone neither sees nor pushes the first account’s rows', async ({ phone, session }) => {
  await insertRecord(session.database, 'client');
  await phone.authService.signOut();

  const otherSession = await phone.signIn('other@example.com');
  await session.syncEngine.requestSync();

  expect(await syncAndListServerRecords(otherSession)).toEqual([]);
  expect(await otherSession.database.getAll('SELECT * FROM clients')).toEqual([]);
});

test('sign-out revokes the session on the server', async ({ server, phone }) => {
  await phone.signIn();
  const refreshToken = phone.keychain.get('refreshToken');

  await phone.authService.signOut();

  await expect.poll(() => server.refreshTokens(refreshToken)).toMatchObject({ status: 401 });
});

test('a restart resumes the session without the server', async ({ server, phone, session }) => {
  server.stopServer();

  await phone.restartApp();

  expect(phone.getState()).toMatchObject({ status: 'signedIn', session: { accountId: session.accountId } });
});

test('tokens that survive reinstalling the app are discarded', async ({ phone }) => {
  await phone.signIn();
  phone.connectionsByAccountId.clear();

  await phone.restartApp();

  expect(phone.getState().status).toBe('signedOut');
  expect(phone.keychain).toEqual(new Map());
});

describe('account deletion', () => {
  test('it removes the tokens, the database, the photos and the shared files', async ({ phone, session }) => {
    await phone.authService.deleteAccount(session);

    expect(phone.keychain).toEqual(new Map());
    expect(phone.connectionsByAccountId).toEqual(new Map());
    expect(phone.deletePhotoFiles).toHaveBeenCalledWith(session.accountId);
    expect(phone.adapters.sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('it removes nothing when the server is unreachable', async ({ server, phone, session }) => {
    server.stopServer();

    await expect(phone.authService.deleteAccount(session)).rejects.toMatchObject({ code: 'unreachable' });

    expect(phone.getState().status).toBe('signedIn');
    expect(phone.connectionsByAccountId.has(session.accountId)).toBe(true);
  });

  test('it removes the photos even when the database cannot be deleted', async ({ phone, session }) => {
    vi.spyOn(phone.adapters.databaseFiles, 'deleteDatabase').mockRejectedValue(new Error('Database is locked'));

    await expect(phone.authService.deleteAccount(session)).rejects.toThrow('Database is locked');

    expect(phone.deletePhotoFiles).toHaveBeenCalled();
  });

  test('it removes the database when a concurrent sync is refused before the response', async ({
    server,
    phone,
    session,
  }) => {
    const { accounts } = server.dependencies.repositories;
    vi.spyOn(accounts, 'deleteAccount').mockImplementationOnce(async (...parameters) => {
      await accounts.deleteAccount(...parameters);
      await session.syncEngine.requestSync();
    });

    await phone.authService.deleteAccount(session);

    expect(phone.connectionsByAccountId).toEqual(new Map());
    expect(phone.getState()).toEqual({ status: 'signedOut', expiredEmail: null });
  });
});
