import { updateRecord } from '../../lib/database/writeRecords';
import { importRecords, undoImport } from '../../lib/repositories/imports';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';
import { buildClientsCsv, importFile, listActiveRows, planFile } from './importFixtures';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('duplicates', () => {
  test.each([
    ['client', 'Name,Phone\nZoë,0172 5550101\nAnna,'],
    ['procedure', 'Name,Duration\nMassage,30\nMassage,60'],
    ['product', 'Name,Brand\nGel,Acme\nGel,Terra'],
  ])('importing a %s file twice adds its two rows once', async (recordType, csv) => {
    await importFile(database, recordType, csv);
    await importFile(database, recordType, csv);

    expect(await listActiveRows(database, `${recordType}s`)).toHaveLength(2);
  });

  test('two names with one phone number are two clients', async () => {
    await importFile(database, 'client', 'Name,Phone\nZoë Hart,0172 5550101\nMia Hart,0172 5550101');

    expect(await listActiveRows(database, 'clients')).toHaveLength(2);
  });

  test('an existing client matches regardless of word order and phone format', async () => {
    await insertRecord(database, 'client', { name: 'Zoë Hart', phone: '+49 172 5550101' });

    const plan = await planFile('client', 'Name,Phone\nHART Zoe,0172/555-0101', {}, database);

    expect(plan).toMatchObject({ newRows: [], existingRows: [{ rowNumber: 2 }] });
  });

  test.each([
    ['Lidocaine,Warfarin,', 'Lidocaine; Warfarin'],
    [',,Allergic to nickel', 'Allergic to nickel'],
    ['LATEX,,', undefined],
    ['Nut,,', 'Nut'],
  ])('with latex and coconut stored, the health cells "%s" are missing %j', async (cells, expectedText) => {
    await insertRecord(database, 'client', { name: 'Zoë', allergies: 'Latex, coconut' });

    const plan = await planFile('client', `Name,Allergies,Contraindications,Notes\nZoë,${cells}`, {}, database);

    expect(plan.existingRows[0].missingHealthText).toBe(expectedText);
  });

  test('a client with the same name and another phone is new, with a warning', async () => {
    await insertRecord(database, 'client', { name: 'Zoë', phone: '0172 5550101' });

    const { newRows } = await planFile('client', 'Name,Phone\nZoë,0172 5550202', {}, database);

    expect(newRows[0].warnings).toEqual(['You already have a client with this name']);
  });

  test('a repeated row is skipped only if it adds nothing', async () => {
    const { skippedRows } = await planFile('client', 'Name,Allergies\nZoë,\nZoë,\nZoë,Latex');

    expect(skippedRows).toEqual([{ rowNumber: 3, excerpt: 'Zoë', reason: 'Listed twice' }]);
  });
});

describe('the transaction', () => {
  async function buildRecords(recordCount) {
    const { newRows } = await planFile('client', buildClientsCsv(recordCount));
    return newRows.map((row) => row.record);
  }

  test('reports its progress', async () => {
    const onProgress = jest.fn();

    await importRecords(database, 'client', await buildRecords(600), onProgress);

    expect(onProgress.mock.calls).toEqual([[500], [600]]);
  });

  test('adds nothing if a later chunk fails', async () => {
    const records = [...(await buildRecords(600)), { recordType: 'client', fields: { name: null } }];

    await expect(importRecords(database, 'client', records, () => {})).rejects.toThrow('NOT NULL');

    expect(await listActiveRows(database, 'clients')).toEqual([]);
  });
});

describe('undo', () => {
  test('removes only what the import added', async () => {
    await insertRecord(database, 'client', { name: 'Anna' });
    const completedImport = await importFile(database, 'client', 'Name\nAnna\nZoë');

    await undoImport(database, completedImport);

    expect(await listActiveRows(database, 'clients')).toMatchObject([{ name: 'Anna' }]);
  });

  function insertDraft(clientId, values) {
    const sql = `INSERT INTO reportDrafts (reportId, clientId, content, updatedAt) VALUES ('report', ?, ?, '')`;
    return database.writeTable('reportDrafts', sql, [clientId, JSON.stringify({ values })]);
  }

  test.each([
    ['client', 'has a visit', (id) => insertCompletedVisit(database, { clientId: id })],
    ['client', 'has a draft', (id) => insertDraft(id, {})],
    ['client', 'was edited', (id) => updateRecord(database, 'client', id, { allergies: 'Latex' })],
    ['procedure', 'is booked', (id) => insertRecord(database, 'appointment', { procedureIds: [id] })],
    ['product', 'was used', (id) => insertRecord(database, 'productUsage', { productId: id })],
    ['product', 'is in a draft', (id) => insertDraft('client', { usages: [{ productId: id }] })],
  ])('keeps a %s that %s', async (recordType, _, changeData) => {
    const completedImport = await importFile(database, recordType, 'Name\nKept\nRemoved');
    await changeData(completedImport.ids[0]);

    expect(await undoImport(database, completedImport)).toEqual({ removedCount: 1, keptCount: 1 });
    expect(await listActiveRows(database, `${recordType}s`)).toMatchObject([{ name: 'Kept' }]);
  });
});
