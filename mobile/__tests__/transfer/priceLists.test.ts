import { parseFile, planFile } from './importFixtures';

test.each([
  ['14,99', 14.99],
  ['1 200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['€ 1.200,50', 1200.5],
  ['US$80', 80],
  ['80 zł', 80],
  ['CHF 1’200.50', 1200.5],
  ['50,- €', 50],
  ['1.2005E+03', 1200.5],
  ['Free', 0],
])('the price %s is %d', async (text, expectedPrice) => {
  expect(await parseFile('procedure', `Name;Price\nPeel;${text}`)).toMatchObject([{ price: expectedPrice }]);
});

test.each(['50-80', 'from 50', '-5', '10%', '5k', '10000000000'])('the price %s skips its row', async (text) => {
  const { skippedRows } = await planFile('procedure', `Name;Price\nPeel;${text}`);

  expect(skippedRows[0].reason).toContain(`Price “${text}”`);
});

test.each([
  ['0,85', 1.2],
  ['0.85', 1200],
])('a cost of %s in the column makes 1,200 equal %d', async (otherCost, expectedCost) => {
  const [product] = await parseFile('product', `Name;Cost\nGel;1,200\nMask;${otherCost}`);

  expect(product.unitCost).toBe(expectedCost);
});

test('an amount that the column does not explain gives a question', async () => {
  const { question } = await planFile('procedure', 'Name;Price\nPeel;80\nLaser;1.200');

  expect(question.answers).toEqual({ ',': 'Thousands: 1200', '.': 'Decimals: 1.2' });
});

test('a cost with more than four decimal places is rounded with a warning', async () => {
  const { newRows } = await planFile('product', 'Name,Cost\nGel,0.333333');

  expect(newRows).toMatchObject([
    { record: { fields: { unitCost: 0.3333 } }, warnings: ['Unit cost “0.333333” is rounded'] },
  ]);
});

test.each([
  ['Duration', '90'],
  ['Duration', '90 min.'],
  ['Duration', '1h 30m'],
  ['Duration', '1,5 hours'],
  ['Duration', '01:30:00'],
  ['Duration (hours)', '1.5'],
])('%s “%s” is 90 minutes', async (header, text) => {
  expect(await parseFile('procedure', `Name;${header}\nPeel;${text}`)).toMatchObject([{ durationMin: 90 }]);
});

test.each(['1.5', '481', '30-45', 'long'])('the duration %s skips its row', async (text) => {
  const { skippedRows } = await planFile('procedure', `Name;Duration\nPeel;${text}`);

  expect(skippedRows[0].reason).toBe(`Duration “${text}” must be 5 to 480 whole minutes`);
});

test('a default duration comes with a warning', async () => {
  const { newRows } = await planFile('procedure', 'Name;Price\nPeel;80');

  expect(newRows[0].warnings).toEqual(['No duration, so it’s set to 60 min']);
});

test('a cost column takes precedence over a retail price column', async () => {
  const products = await parseFile('product', 'Product,Retail price,Cost price\nGel,30,12');

  expect(products).toMatchObject([{ unitCost: 12, notes: 'Retail price: 30' }]);
});

test.each([
  ['ML', { unit: 'ml', notes: '' }],
  ['Syringes', { unit: 'syringe', notes: '' }],
  ['30 ml', { unit: 'unit', notes: 'Unit: 30 ml' }],
])('the unit %s gives %j', async (text, expectedFields) => {
  expect(await parseFile('product', `Name,Unit\nGel,${text}`)).toMatchObject([expectedFields]);
});
