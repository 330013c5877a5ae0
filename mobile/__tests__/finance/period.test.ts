import { formatPeriod, getPeriodComparison, shiftPeriod } from '../../lib/domain/period';

function parseInterval(interval) {
  const [startDate, endDate] = interval.split('/');
  return { startDate, endDate };
}

test.each([
  ['2027-03-01/2027-03-31', '2027-02-01/2027-02-28'],
  ['2027-04-01/2027-06-30', '2027-01-01/2027-03-31'],
  ['2027-03-05/2027-03-14', '2027-02-23/2027-03-04'],
])('the period before %s is %s', (interval, expectedInterval) => {
  expect(shiftPeriod(parseInterval(interval), -1)).toEqual(parseInterval(expectedInterval));
});

test.each([
  ['2027-03-17', '2027-03-01/2027-03-17', '2027-02-01/2027-02-17'],
  ['2027-03-30', '2027-03-01/2027-03-30', '2027-02-01/2027-02-28'],
  ['2027-04-02', '2027-03-01/2027-03-31', '2027-02-01/2027-02-28'],
])('on %s, March compares %s with %s', (today, currentInterval, previousInterval) => {
  expect(getPeriodComparison(parseInterval('2027-03-01/2027-03-31'), today)).toEqual({
    current: parseInterval(currentInterval),
    previous: parseInterval(previousInterval),
  });
});

test('a future period has no comparison', () => {
  expect(getPeriodComparison(parseInterval('2027-04-01/2027-04-30'), '2027-03-17')).toBeNull();
});

test.each([
  ['2027-03-01/2027-03-31', 'March 2027'],
  ['2027-01-01/2027-12-31', '2027'],
  ['2027-03-01/2027-03-17', '1 – 17 Mar 2027'],
  ['2026-04-01/2027-03-31', '1 Apr 2026 – 31 Mar 2027'],
])('%s is named "%s"', (interval, expectedName) => {
  expect(formatPeriod(parseInterval(interval))).toBe(expectedName);
});
