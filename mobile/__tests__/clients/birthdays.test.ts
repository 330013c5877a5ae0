import { calculateAge, getNextBirthday, selectBirthdayClients } from '../../lib/domain/birthdays';

test.each([
  ['the day before the birthday', new Date(2027, 2, 14, 23, 59), 36],
  ['the birthday', new Date(2027, 2, 15), 37],
  ['the day after the birthday', new Date(2027, 2, 16), 37],
])('calculates the age on %s', (_description, today, expectedAge) => {
  expect(calculateAge('1990-03-15', today)).toBe(expectedAge);
});

test('a January birthday is upcoming in late December', () => {
  expect(getNextBirthday('1990-01-03', new Date(2027, 11, 28))).toEqual({
    date: new Date(2028, 0, 3),
    remainingDayCount: 6,
    age: 38,
  });
});

test('29 February falls on 28 February in a common year', () => {
  expect(getNextBirthday('1992-02-29', new Date(2027, 1, 20)).date).toEqual(new Date(2027, 1, 28));
});

test('29 February falls on 29 February in a leap year', () => {
  expect(getNextBirthday('1992-02-29', new Date(2027, 2, 1)).date).toEqual(new Date(2028, 1, 29));
});

test('selects the birthdays from today to 14 days ahead, soonest first', () => {
  const clients = ['1990-03-31', '1990-04-01', '1990-03-16', null, '1985-03-17'].map((birthDate) => ({ birthDate }));

  expect(selectBirthdayClients(clients, new Date(2027, 2, 17, 18))).toEqual([
    { birthDate: '1985-03-17' },
    { birthDate: '1990-03-31' },
  ]);
});

test('selects birthdays across the end of the year', () => {
  const clients = [{ birthDate: '1990-01-03' }, { birthDate: '1990-12-30' }];

  expect(selectBirthdayClients(clients, new Date(2027, 11, 28))).toEqual([
    { birthDate: '1990-12-30' },
    { birthDate: '1990-01-03' },
  ]);
});

test('selects 29 February two weeks before 28 February of a common year', () => {
  expect(selectBirthdayClients([{ birthDate: '1992-02-29' }], new Date(2027, 1, 14))).toHaveLength(1);
});
