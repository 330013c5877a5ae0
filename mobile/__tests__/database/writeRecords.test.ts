import fc from 'fast-check';
import { findRecord } from '../../lib/database/recordRows';
import { updateSyncMetadata } from '../../lib/database/syncMetadata';
import { editRecords, updateRecord } from '../../lib/database/writeRecords';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

let database;
let deviceTime;

function setDeviceTime(timeOfDay) {
  deviceTime = Date.parse(`2027-03-01T${timeOfDay}Z`);
}

async function updateClient(client, values, initialValues) {
  await updateRecord(database, 'client', client.id, values, initialValues);
  return findRecord(database, 'client', client.id);
}

beforeEach(async () => {
  setDeviceTime('09:00');
  database = await createTestDatabase({ getDeviceTime: () => deviceTime });
});

test('a new record is pending and has no field timestamps', async () => {
  const client = await insertRecord(database, 'client');

  expect([client.syncState, client.fieldUpdatedAt]).toEqual(['pending', {}]);
});

test('an edit timestamps only the changed fields', async () => {
  const client = await insertRecord(database, 'client', { name: 'Anna' });
  setDeviceTime('10:00');

  const { fieldUpdatedAt } = await updateClient(client, { name: 'Anna', phone: '555' });

  expect(fieldUpdatedAt).toEqual({ phone: '2027-03-01T10:00:00.000Z' });
});

test('an edit without changes writes nothing', async () => {
  const client = await insertRecord(database, 'client', { name: 'Anna' });

  expect(await updateClient(client, { name: 'Anna' })).toEqual(client);
});

test('timestamps include the server offset', async () => {
  await updateSyncMetadata(database, { serverOffsetMs: -3_600_000 });

  expect((await insertRecord(database, 'client')).createdAt).toBe('2027-03-01T08:00:00.000Z');
});

test('an edit is 1 ms after the previous version when the clock is behind it', async () => {
  const client = await insertRecord(database, 'client');
  setDeviceTime('08:00');

  expect((await updateClient(client, { phone: '555' })).updatedAt).toBe('2027-03-01T09:00:00.001Z');
});

test('a repair adds 1 ms to the field’s timestamp, regardless of the device time', async () => {
  const client = await insertRecord(database, 'client');
  setDeviceTime('10:00');
  await updateClient(client, { phone: '555' });
  setDeviceTime('11:00');

  await editRecords(database, 'client', [{ id: client.id, changes: { deletedAt: null } }], 'repair');

  expect(await findRecord(database, 'client', client.id)).toMatchObject({
    updatedAt: '2027-03-01T10:00:00.001Z',
    fieldUpdatedAt: { deletedAt: '2027-03-01T09:00:00.001Z' },
  });
});

test('a form does not revert a field that changed after it opened', async () => {
  const initialClient = await insertRecord(database, 'client', { notes: '' });
  await updateClient(initialClient, { notes: 'From another device' });

  const client = await updateClient(initialClient, { notes: '', phone: '555' }, initialClient);

  expect(client).toMatchObject({ notes: 'From another device', phone: '555' });
});

test('a form keeps the allergy lines that changed after it opened', async () => {
  const initialClient = await insertRecord(database, 'client', { allergies: 'Latex\nPollen' });
  await updateClient(initialClient, { allergies: 'Latex\nIodine' });

  const client = await updateClient(initialClient, { allergies: 'Latex\nPollen\nNuts' }, initialClient);

  expect(client.allergies).toBe('Latex\nNuts\nIodine');
});

test('only added and removed allergy lines get a new timestamp', async () => {
  const client = await insertRecord(database, 'client', { allergies: 'Latex\nPollen' });
  setDeviceTime('10:00');

  const { fieldUpdatedAt, createdAt, updatedAt } = await updateClient(client, { allergies: 'Latex\n Nuts ' });

  expect(fieldUpdatedAt).toEqual({
    allergies: updatedAt,
    'allergies:Latex': createdAt,
    'allergies:Pollen': updatedAt,
    'allergies:Nuts': updatedAt,
  });
});

test('creating a record with an existing id edits its empty fields and deletedAt', async () => {
  const { id, createdAt } = await insertRecord(database, 'visitReport', { notes: 'Old notes' });
  await editRecords(database, 'visitReport', [{ id, changes: { deletedAt: createdAt } }]);
  setDeviceTime('10:00');

  const report = await insertRecord(database, 'visitReport', { id, notes: '' });

  expect(report).toMatchObject({ createdAt, notes: '', deletedAt: null });
  expect(report.fieldUpdatedAt).toMatchObject({
    notes: '2027-03-01T10:00:00.000Z',
    deletedAt: '2027-03-01T10:00:00.000Z',
  });
});

test('every decimal with four places is read back exactly', async () => {
  const unitCostArbitrary = fc.integer({ min: 0, max: 1e14 - 1 }).map((value) => value / 1e4);
  const property = fc.asyncProperty(unitCostArbitrary, async (unitCost) => {
    expect((await insertRecord(database, 'product', { unitCost })).unitCost).toBe(unitCost);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each(['007', '{"a":1}', 'null', `'; DROP TABLE clients; --`])('the text %s is read back as text', async (name) => {
  expect((await insertRecord(database, 'client', { name })).name).toBe(name);
});
