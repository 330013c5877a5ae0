import { ApiError } from '../../lib/api/apiError';
import { uploadDuePhotos } from '../../lib/sync/uploadPhotos';
import { createFakeAccountApi } from '../support/fakeAccountApi';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

let database;
let api;
let deviceTime;

const getPhoto = () => database.getFirst('SELECT * FROM photos');
const updatePhoto = (assignments) => database.writeTable('photos', `UPDATE photos SET ${assignments}`);
const runQueue = () => uploadDuePhotos({ database, api, photoFiles: {} });

beforeEach(async () => {
  deviceTime = Date.parse('2027-03-01T09:00Z');
  database = await createTestDatabase({ getDeviceTime: () => deviceTime });
  api = createFakeAccountApi();
  await insertRecord(database, 'photo');
  await updatePhoto(`localUri = 'photo.jpg', syncState = 'synced'`);
});

test('a successful upload marks the photo uploaded', async () => {
  await runQueue();

  expect((await getPhoto()).uploadState).toBe('uploaded');
});

test.each([`syncState = 'pending'`, 'deletedAt = createdAt', 'localUri = NULL'])(
  'a photo with %s is not uploaded',
  async (assignment) => {
    await updatePhoto(assignment);

    await runQueue();

    expect(api.uploadPhoto).not.toHaveBeenCalled();
  },
);

test('a failing upload is retried three times with backoff and then marked failed', async () => {
  api.uploadPhoto.mockRejectedValue(new ApiError('storage_unavailable', 'Upload failed'));
  const delaysMs = [];

  for (let delayMs = await runQueue(); delayMs !== null; delayMs = await runQueue()) {
    delaysMs.push(delayMs);
    deviceTime += delayMs;
  }

  expect(delaysMs).toEqual([2_000, 8_000, 30_000]);
  expect((await getPhoto()).uploadState).toBe('failed');
});

test.each([
  ['offline', 'unreachable', false],
  ['slow', 'timeout', true],
  ['rate limited', 'rate_limited', true],
  ['unauthorized', 'unauthorized', true],
])('an attempt while the connection is %s consumes no retry', async (_description, errorCode, isServerAvailable) => {
  api.uploadPhoto.mockRejectedValue(new ApiError(errorCode, 'Upload failed'));
  api.isServerAvailable.mockResolvedValue(isServerAvailable);

  await runQueue();

  expect(await getPhoto()).toMatchObject({ uploadState: 'local', uploadFailureCount: 0 });
});

test('an upload that a restart interrupted is resumed', async () => {
  await updatePhoto(`queueState = 'uploading'`);

  await runQueue();

  expect((await getPhoto()).uploadState).toBe('uploaded');
});

test('a photo is uploaded again after the server clears remotePath', async () => {
  await runQueue();
  await updatePhoto('remotePath = NULL');

  await runQueue();

  expect(api.uploadPhoto).toHaveBeenCalledTimes(2);
});
