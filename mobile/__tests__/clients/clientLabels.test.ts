import { describeBirthday, describeOverduePeriod, describeVisits, getFirstName } from '../../lib/domain/clientLabels';

test.each([
  [0, 'Due today'],
  [1, 'Due 1 day ago'],
  [13, 'Due 13 days ago'],
  [14, 'Due 2 weeks ago'],
  [95, 'Due 3 months ago'],
])('describes %i overdue days as "%s"', (overdueDayCount, expectedText) => {
  expect(describeOverduePeriod(overdueDayCount)).toBe(expectedText);
});

test('describes a birthday on the next day as "Tomorrow"', () => {
  expect(describeBirthday({ date: new Date(2027, 2, 18), remainingDayCount: 1, age: 40 })).toBe('Tomorrow · turns 40');
});

test('describes a client without visits', () => {
  expect(describeVisits(null, 0)).toBe('No visits yet');
});

test.each(['Anna', 'Anna Lee', 'Lee, Anna', 'Dr. Anna Lee', 'Anna Lee, MD'])(
  'the first name of "%s" is Anna',
  (name) => {
    expect(getFirstName(name)).toBe('Anna');
  },
);
