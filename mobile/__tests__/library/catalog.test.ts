import { describeProcedure, formatItemNames, listSelectableItems, suggestCategories } from '../../lib/domain/catalog';
import { getProcedureCatalog } from '../../lib/repositories/catalog';
import { deleteRecords } from '../../lib/repositories/deletion';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

describe('a catalog with a deleted procedure', () => {
  let catalog;
  let peel;

  beforeEach(async () => {
    const database = await createTestDatabase();
    peel = await insertRecord(database, 'procedure', { name: 'Peel' });
    await insertRecord(database, 'procedure', { name: 'Massage' });
    await insertRecord(database, 'procedure', { name: 'Facial' });
    await deleteRecords(database, 'procedure', [peel.id]);
    catalog = await getProcedureCatalog(database);
  });

  test('offers the other procedures by name', () => {
    expect(listSelectableItems(catalog, []).map(({ name }) => name)).toEqual(['Facial', 'Massage']);
  });

  test('offers the deleted procedure where it is referenced', () => {
    expect(listSelectableItems(catalog, [peel.id]).map(({ name }) => name)).toEqual([
      '(deleted) Peel',
      'Facial',
      'Massage',
    ]);
  });

  test('distinguishes it from a procedure that has not been synced', () => {
    expect(formatItemNames(catalog, [peel.id, 'unknown-id'])).toBe('(deleted) Peel, Not downloaded yet');
  });
});

test.each([
  [null, [], '45 min'],
  [null, ['gel', 'mask'], '45 min · 2 products'],
  [7, ['gel'], '45 min · every week'],
  [10, [], '45 min · every 10 days'],
  [28, [], '45 min · every 4 weeks'],
  [90, [], '45 min · every 3 months'],
])(
  'a procedure with interval %s and products %j is described as "%s"',
  (repeatIntervalDays, productIds, expectedText) => {
    expect(describeProcedure({ durationMin: 45, repeatIntervalDays, productIds })).toBe(expectedText);
  },
);

test.each([
  ['', ['Peels', 'Masks']],
  ['ma', ['Masks']],
  ['Masks', []],
])('the category text "%s" suggests %j', (text, expectedCategories) => {
  const products = ['Masks', 'Peels', null, 'Peels'].map((category) => ({ category }));

  expect(suggestCategories(products, text)).toEqual(expectedCategories);
});
