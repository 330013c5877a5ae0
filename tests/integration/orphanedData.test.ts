import { expect } from 'vitest';
import { insertRecord } from '../../mobile/__tests__/support/testDatabase';
import { createSettings, findSettings } from '../../mobile/lib/repositories/settings';
import { createPhone, EMAIL, test as baseTest } from './support/phone';

/** `state` is the phone's state after it signs in to a server that no longer has its account. */
const test = baseTest.extend('state', async ({ server, phone, session }) => {
  await createSettings(session.database, { currency: 'CHF' });
  await insertRecord(session.database, 'client', { name: 'Anna' });
  await session.syncEngine.requestSync();
  await phone.authService.signOut();
  await (await server.signIn(EMAIL)).request.delete('/account');
  await phone.signIn();
  return phone.getState();
});

test('no session starts before the user decides', ({ state }) => {
  expect(state.status).toBe('hasOrphanedData');
});

test('adopted data reaches a second phone', async ({ server, phone, state }) => {
  await state.actions.adoptData();
  await phone.getState().session.syncEngine.requestSync();

  const { database, syncEngine } = await createPhone(server).signIn();
  await syncEngine.requestSync();

  expect(await database.getAll('SELECT name FROM clients')).toEqual([{ name: 'Anna' }]);
  expect(await findSettings(database)).toMatchObject({ currency: 'CHF' });
});

test('adopted data opens after a restart', async ({ phone, state }) => {
  await state.actions.adoptData();

  await phone.restartApp();

  expect(await phone.getState().session.database.getAll('SELECT name FROM clients')).toEqual([{ name: 'Anna' }]);
});

test('erasing removes the earlier database and photos', async ({ phone, session, state }) => {
  await state.actions.eraseData();

  expect([...phone.connectionsByAccountId.keys()]).toEqual([phone.getState().session.accountId]);
  expect(phone.deletePhotoFiles).toHaveBeenCalledWith(session.accountId);
});
