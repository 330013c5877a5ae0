import { splitCents, sumAmounts } from '../../lib/domain/money';
import { createMoneyFormatters } from '../../lib/domain/moneyFormatters';

test('the remainder goes to the first shares', () => {
  expect(splitCents(10_000, 3)).toEqual([3334, 3333, 3333]);
});

test('a sum has no floating-point error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

test.each([
  ['formatMoney', 1_250_000, '€1,250,000.00'],
  ['formatMoney', -0, '€0.00'],
  ['formatShortMoney', 505, '€505'],
  ['formatShortMoney', 505.5, '€505.50'],
  ['formatSignedMoney', 130, '+€130.00'],
  ['formatSignedMoney', -120, '−€120.00'],
  ['formatUnitCost', 0.0125, '€0.0125'],
])('%s(%d) is %s', (formatterName, amount, expectedText) => {
  expect(createMoneyFormatters('en-GB', 'EUR')[formatterName](amount)).toBe(expectedText);
});
