import { ApiError } from '../../lib/api/apiError';
import { createSyncEngine } from '../../lib/sync/syncEngine';
import { createFakeAccountApi } from '../support/fakeAccountApi';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

let database;
let api;
let syncEngine;
let stopSchedule;

beforeEach(async () => {
  database = await createTestDatabase();
  api = createFakeAccountApi();
  jest.useFakeTimers();
  syncEngine = createSyncEngine({ database, api, photoFiles: {} });
  stopSchedule = syncEngine.startSchedule();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSchedule();
  jest.useRealTimers();
});

test('without changes, it sends one request at the start and one every 60 s', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect([api.pullRecords.mock.calls.length, api.pushRecords.mock.calls.length]).toEqual([3, 0]);
});

test('it pushes 2 s after an edit', async () => {
  await insertRecord(database, 'client');

  await jest.advanceTimersByTimeAsync(2_000);

  expect(api.pushRecords).toHaveBeenCalledTimes(1);
});

test('a failed push is not repeated before the next interval', async () => {
  api.pushRecords.mockRejectedValue(new ApiError('unreachable', 'Network Error'));
  await insertRecord(database, 'client');

  await jest.advanceTimersByTimeAsync(59_000);

  expect(api.pushRecords).toHaveBeenCalledTimes(1);
});

test('no cycle starts while one is running', async () => {
  api.pullRecords.mockClear().mockReturnValue(new Promise(() => {}));

  void syncEngine.requestSync();
  await jest.advanceTimersByTimeAsync(180_000);

  expect(api.pullRecords).toHaveBeenCalledTimes(1);
});

test('a stopped schedule sends no request', async () => {
  api.pullRecords.mockClear();

  stopSchedule();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.pullRecords).not.toHaveBeenCalled();
});

test.each([
  ['unreachable', 'offline'],
  ['database_unavailable', 'server'],
])('the error %s sets the failure %s', async (errorCode, expectedFailure) => {
  api.pullRecords.mockRejectedValue(new ApiError(errorCode, 'Request failed'));

  await syncEngine.requestSync();

  expect(syncEngine.statusStore.getState()).toMatchObject({ isSyncing: false, failure: expectedFailure });
});
