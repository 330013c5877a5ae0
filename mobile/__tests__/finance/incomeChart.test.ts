import { getAxisMaximum, listGranularities } from '../../lib/domain/incomeChart';

test.each([
  ['2027-03-01', '2027-03-31', ['day', 'week']],
  ['2027-01-01', '2027-12-31', ['week', 'month']],
  ['2023-01-01', '2027-12-31', ['month', 'year']],
])('the chart from %s to %s offers %j', (startDate, endDate, expectedGranularities) => {
  expect(listGranularities({ startDate, endDate })).toEqual(expectedGranularities);
});

test.each([
  [0.5, 10],
  [560, 600],
  [1000, 1000],
  [8001, 10_000],
])('the axis for a largest bar of %d ends at %d', (amount, expectedMaximum) => {
  expect(getAxisMaximum(amount)).toBe(expectedMaximum);
});
