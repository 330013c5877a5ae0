import { createDuplicateFinder } from '../../lib/domain/duplicateClients';

const anna = { name: 'Anna Petrova', phone: '+49 172 0000000' };
const zoe = { name: 'Zoë Hart', phone: null };
const findDuplicates = createDuplicateFinder([anna, zoe], 'DE');

test('matches a name regardless of case, accents and word order', () => {
  expect(findDuplicates(' hart ZOE ', '')).toEqual([{ client: zoe, hasSameName: true, hasSamePhone: false }]);
});

test('matches the national form of an international number', () => {
  expect(findDuplicates('Ida', '0172-0000000')).toEqual([{ client: anna, hasSameName: false, hasSamePhone: true }]);
});

test.each([
  ['an empty form', '', ''],
  ['a part of a name', 'Anna', ''],
  ['a part of a number', '', '0000'],
  ['the same digits in another country', '', '+43 172 0000000'],
])('does not match %s', (_description, name, phone) => {
  expect(findDuplicates(name, phone)).toEqual([]);
});

test('lists a client with the same name and number first', () => {
  const sameNameClient = { name: anna.name, phone: null };

  const matches = createDuplicateFinder([sameNameClient, anna], 'DE')(anna.name, anna.phone);

  expect(matches.map((match) => match.client)).toEqual([anna, sameNameClient]);
});
