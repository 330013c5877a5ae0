import { formatAmountInput, parseDecimal } from '../../lib/domain/decimalText';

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

test.each([
  [130, '130'],
  [14.5, '14,50'],
  [null, ''],
])('the input text of %s is "%s"', (amount, expectedText) => {
  expect(formatAmountInput(amount, ',')).toBe(expectedText);
});
