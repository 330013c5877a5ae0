import { sortByLastVisit, sortByName } from '../../lib/domain/collation';

test('sorts names regardless of case and accents', () => {
  const items = ['Zoë', 'Úrsula', 'anna', 'Vera'].map((name) => ({ name }));

  expect(sortByName(items).map(({ name }) => name)).toEqual(['anna', 'Úrsula', 'Vera', 'Zoë']);
});

test('sorts numbers in names by value', () => {
  expect(sortByName([{ name: 'Peel 30%' }, { name: 'Peel 5%' }])).toEqual([{ name: 'Peel 5%' }, { name: 'Peel 30%' }]);
});

test('sorts the latest visit first and clients without a visit last', () => {
  const items = [
    { name: 'Anna', lastVisitAt: null },
    { name: 'Elena', lastVisitAt: '2027-01-10T10:00:00.000Z' },
    { name: 'Zoë', lastVisitAt: '2027-03-10T10:00:00.000Z' },
  ];

  expect(sortByLastVisit(items).map(({ name }) => name)).toEqual(['Zoë', 'Elena', 'Anna']);
});
