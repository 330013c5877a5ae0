import { createMoneyFormatters, formatAmountInput, parseDecimal, splitCents, sumAmounts } from '../../lib/domain/money';

describe.each(['.', ','])('with the locale separator "%s"', (localeSeparator) => {
  test.each([
    ['14,99', 14.99],
    ['14.99', 14.99],
    ['1 200,50', 1200.5],
    ['1\u202f200,50', 1200.5],
    ['1,200.50', 1200.5],
    ['1.200,50', 1200.5],
    ['1’200.50', 1200.5],
    ['1,250,000', 1_250_000],
    ['1,25,000.00', 125_000],
    ['0,125', 0.125],
    [',5', 0.5],
    [' 130. ', 130],
  ])('"%s" parses as %d', (text, expectedValue) => {
    expect(parseDecimal(text, localeSeparator)).toBe(expectedValue);
  });

  test.each(['', '.', '-5', '1e3', '1,2,3', '12 50', '1.2.3', 'ten'])('"%s" is not a decimal', (text) => {
    expect(parseDecimal(text, localeSeparator)).toBeNull();
  });
});

test.each([
  ['1,200', '.', 1200],
  ['1,200', ',', 1.2],
  ['1.200', ',', 1200],
])('the ambiguous "%s" with the locale separator "%s" parses as %d', (text, localeSeparator, expectedValue) => {
  expect(parseDecimal(text, localeSeparator)).toBe(expectedValue);
});

test('the remainder goes to the first shares', () => {
  expect(splitCents(10_000, 3)).toEqual([3334, 3333, 3333]);
});

test('a sum has no floating-point error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

test.each([
  [130, '130'],
  [14.5, '14,50'],
  [null, ''],
])('the input text of %s is "%s"', (amount, expectedText) => {
  expect(formatAmountInput(amount, ',')).toBe(expectedText);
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
