import { assertFileSize } from '../../lib/import/importLimits';
import { readImportFile } from '../../lib/import/readImportFile';
import { buildClientsCsv, parseFile, planFile } from './importFixtures';

test.each([
  ['commas', 'Name,Price\nPeel,12.50'],
  ['semicolons and decimal commas', 'Name;Price\nPeel;12,50'],
  ['tabs', 'Name\tPrice\nPeel\t12,50'],
  ['a byte-order mark', '\uFEFF"Name",Price\nPeel,12.50'],
  ['mixed line breaks', 'Name,Price\r\n\rPeel,12.50\n'],
  ['a title', 'Prices, spring, 2027\n\nName;Price\nPeel;12,50'],
  ['a title that is also a column name', 'Services,\nName,Price\nPeel,12.50'],
  ['empty rows', '\nName,Price\n,\n \nPeel,12.50\n\n'],
  ['upper-case headers in another order', 'PRICE (EUR), SERVICE NAME\n12.50, Peel'],
  ['spaces around quotes', '"Name", "Price"\n"Peel" , "12,50"'],
  ['a delimiter hint', 'sep=;\nName;Price\nPeel;12,50'],
  ['trailing delimiters', 'Name,Price\nPeel,12.50,'],
  ['a repeated header', 'Name,Price\nPeel,12.50\nName,Price'],
  ['a heading and a total', 'Name,Price\nFACE,\nPeel,12.50\nTotal,12.50'],
  ['a separator line', 'Name,Price\n****,****\nPeel,12.50'],
])('a price list with %s reads like a clean one', async (_, csv) => {
  expect(await parseFile('procedure', csv)).toMatchObject([{ name: 'Peel', price: 12.5, description: '' }]);
});

test.each([
  ['Windows-1252', Buffer.from('Name\nZoë', 'latin1'), /isn’t saved as UTF-8/],
  ['UTF-16', Buffer.from('\uFEFFName\nZoë', 'utf16le'), /isn’t saved as UTF-8/],
  ['UTF-16 without a byte-order mark', Buffer.from('Имя\nАнна', 'utf16le'), /isn’t saved as UTF-8/],
  ['an .xlsx workbook', Buffer.from('504b030414000600', 'hex'), /Excel workbook/],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Excel workbook/],
  ['JSON', '[{"name":"Zoë"}]', /isn’t a CSV or vCard/],
  ['an empty file', ' \n', /is empty/],
  ['an unclosed quote', 'Name,Notes\nZoë,"Dry\nAnna,Oily', /Row 2 has a stray quotation mark/],
  ['20,001 rows', buildClientsCsv(20_001), /up to 20.000 rows/],
])('%s is rejected with its cause', async (_, content, expectedMessage) => {
  await expect(planFile('client', content)).rejects.toThrow(expectedMessage);
});

test('20,000 rows are within the limit', async () => {
  const source = await readImportFile(Buffer.from(buildClientsCsv(20_000)), 'client');

  expect(source.remainingRows).toHaveLength(20_000);
});

test('a file above 50 MB is rejected', () => {
  expect(() => assertFileSize(50 * 1024 * 1024 + 1)).toThrow('larger than 50 MB');
});

test('an unquoted decimal comma skips its row instead of shifting the cells', async () => {
  const { skippedRows } = await planFile('procedure', 'Name,Price,Description\nMask,30,\nPeel,12,50,');

  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: expect.stringMatching(/More cells than columns/) }]);
});

test('a row number counts empty rows but not the line breaks inside a cell', async () => {
  const { skippedRows } = await planFile('client', 'Name,Notes\n\nZoë,"One\nTwo"\n,Nameless');

  expect(skippedRows).toEqual([{ rowNumber: 4, excerpt: 'Nameless', reason: 'No name' }]);
});

test('a file without a header keeps its first row', async () => {
  const clients = await parseFile('client', 'Zoë;0172 1\nAnna;0172 2', { columnRoles: ['name', 'phone'] });

  expect(clients).toMatchObject([{ name: 'Zoë', phone: '0172 1' }, { name: 'Anna' }]);
});
