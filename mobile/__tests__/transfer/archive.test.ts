import { unzipSync } from 'fflate';
import { ApiError } from '../../lib/api/apiError';
import { writeArchive } from '../../lib/export/writeArchive';
import { deleteRecords } from '../../lib/repositories/deletion';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';
import { createTestPhotoFiles } from '../support/testPhotoAdapters';
import { buildClientsCsv, importFile, listActiveRows } from './importFixtures';

let database;
let session;

beforeEach(async () => {
  database = await createTestDatabase();
  session = {
    database,
    api: { downloadPhoto: jest.fn(async () => new Uint8Array()) },
    photoFiles: createTestPhotoFiles(),
  };
});

async function exportFiles({ signal = new AbortController().signal, chunks = [], ...options } = {}) {
  const task = { signal, onProgress() {} };
  await writeArchive(session, { decimalSeparator: '.', includesPhotos: true, ...options }, task, (chunk) =>
    chunks.push(chunk),
  );
  const entries = Object.entries(unzipSync(Buffer.concat(chunks)));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content).toString()]));
}

function listPhotoPaths(files) {
  return Object.keys(files).filter((path) => path.endsWith('.jpg'));
}

async function insertUploadedPhotos(photoCount, clientName = 'Zoë') {
  const client = await insertRecord(database, 'client', { name: clientName });
  for (let index = 0; index < photoCount; index += 1) {
    await insertRecord(database, 'photo', { clientId: client.id, remotePath: 'uploaded' });
  }
}

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  async function importIntoEmptyDatabase(tableName) {
    const files = await exportFiles({ decimalSeparator });
    const emptyDatabase = await createTestDatabase();
    for (const recordType of ['client', 'product', 'procedure']) {
      await importFile(emptyDatabase, recordType, files[`${recordType}s.csv`]);
    }
    return listActiveRows(emptyDatabase, tableName);
  }

  test('a client imports back unchanged', async () => {
    const fields = {
      name: 'Zoë "Z" Hart; Jr.',
      phone: '+49 172 5550101',
      birthDate: '1990-03-04',
      skinType: 'combination',
      allergies: '- Latex\n- Nuts, all',
      contraindications: "'=quoted",
      notes: '=1+1\n\n "a" , "b"',
      photoConsentAt: '2027-01-02T03:04:05.678Z',
    };
    await insertRecord(database, 'client', fields);

    expect(await importIntoEmptyDatabase('clients')).toMatchObject([fields]);
  });

  test('two identical clients import back as two', async () => {
    await insertRecord(database, 'client');
    await insertRecord(database, 'client');

    expect(await importIntoEmptyDatabase('clients')).toHaveLength(2);
  });

  test('a product imports back unchanged', async () => {
    const fields = {
      name: 'Gel',
      manufacturer: '@Acme',
      category: 'None',
      unit: 'ampoule',
      unitCost: 1.125,
      ingredients: 'A, B',
      notes: 'Cool',
    };
    await insertRecord(database, 'product', fields);

    expect(await importIntoEmptyDatabase('products')).toMatchObject([fields]);
  });

  test('a procedure imports back unchanged', async () => {
    const product = await insertRecord(database, 'product', { name: 'Gel, 2%' });
    const fields = {
      name: 'Total',
      durationMin: 75,
      price: 1200.5,
      description: 'Mild',
      repeatIntervalDays: 28,
      aftercare: 'SPF',
    };
    await insertRecord(database, 'procedure', { ...fields, productIds: [product.id] });

    expect(await importIntoEmptyDatabase('procedures')).toMatchObject([
      { ...fields, productIds: [expect.any(String)] },
    ]);
  });
});

test('a visit names its client and its deleted procedure', async () => {
  const procedure = await insertRecord(database, 'procedure', { name: 'Peel' });
  await insertCompletedVisit(database, { procedureIds: [procedure.id] });
  await deleteRecords(database, 'procedure', [procedure.id]);

  expect((await exportFiles())['visits.csv']).toContain('2027-03-17 10:00,Anna Petrova,(deleted) Peel,130,Card');
});

test('a deleted client is in no file', async () => {
  const report = await insertCompletedVisit(database);
  await deleteRecords(database, 'client', [report.clientId]);

  expect(Object.values(await exportFiles()).join()).not.toContain(report.clientId);
});

test('a JSON file of several chunks is one array', async () => {
  await importFile(database, 'client', buildClientsCsv(501));

  expect(JSON.parse((await exportFiles())['json/clients.json'])).toHaveLength(501);
});

test.each([
  ['../../etc', 'etc-'],
  ['C:\\a*b?', 'C-a-b-'],
  ['💅', ''],
  ['Я'.repeat(100), `${'Я'.repeat(30)}-`],
])('the client name %s gives a safe path', async (name, expectedPrefix) => {
  await insertUploadedPhotos(1, name);

  const [photoPath] = listPhotoPaths(await exportFiles());

  expect(photoPath).toMatch(new RegExp(`^photos/${expectedPrefix}[\\da-f]{8}/2027-03-17-before-1\\.jpg$`));
});

test('each photo is written before the next one is read', async () => {
  await insertUploadedPhotos(3);
  const content = new Uint8Array([1]);
  const chunks = [];
  const writtenCounts = [];
  session.photoFiles.readFile.mockImplementation(async () => {
    writtenCounts.push(chunks.filter((chunk) => chunk === content).length);
    return content;
  });

  await exportFiles({ chunks });

  expect(writtenCounts).toEqual([0, 1, 2]);
});

test('a failed download is named, and the other photos are kept', async () => {
  await insertUploadedPhotos(3);
  session.api.downloadPhoto.mockRejectedValueOnce(new ApiError('timeout', 'Timed out'));

  const files = await exportFiles();

  expect(files['missing-photos.txt']).toBe('Zoë · Before photo, 17 Mar 2027');
  expect(listPhotoPaths(files)).toHaveLength(2);
});

test('downloads stop after three consecutive connection failures', async () => {
  await insertUploadedPhotos(5);
  session.api.downloadPhoto.mockRejectedValue(new ApiError('unreachable', 'Offline'));

  await exportFiles();

  expect(session.api.downloadPhoto).toHaveBeenCalledTimes(3);
});

test('an export without photos has no photo entries', async () => {
  await insertUploadedPhotos(1);

  expect(listPhotoPaths(await exportFiles({ includesPhotos: false }))).toEqual([]);
});

test('aborting does not wait for a download', async () => {
  await insertUploadedPhotos(1);
  const controller = new AbortController();
  session.api.downloadPhoto.mockImplementation(() => new Promise(() => controller.abort()));

  await expect(exportFiles({ signal: controller.signal })).rejects.toThrow('aborted');
});
