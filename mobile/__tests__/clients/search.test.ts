import { createSearch } from '../../lib/domain/search';

function searchNames(names, query) {
  return createSearch(names, (text) => ({ text }))(query);
}

function searchPhones(phones, query, regionCode = 'GB') {
  return createSearch(phones, (phone) => ({ text: 'Anna', phone }), regionCode)(query);
}

describe('text search', () => {
  test.each([
    ['ursula', 'Úrsula'],
    ['ÚRSULA', 'Ursula'],
    ['petrova anna', 'Anna Petrova'],
    ['анна', 'Анна'],
    ['алена', 'Алёна'],
    ['strauss', 'Strauß'],
    ['malgorzata', 'Małgorzata'],
    ["o'brien", 'O’Brien'],
    ['  pet  ', 'Anna Petrova'],
  ])('"%s" finds "%s"', (query, name) => {
    expect(searchNames([name, 'Kim Lee'], query)).toEqual([name]);
  });

  test('a blank query returns every item', () => {
    expect(searchNames(['Zoë', 'Anna'], ' ')).toEqual(['Zoë', 'Anna']);
  });

  test.each(['petorva', 'petrva anna'])('the misspelled "%s" finds "Anna Petrova"', (query) => {
    expect(searchNames(['Anna Petrova', 'Anna Novak'], query)).toEqual(['Anna Petrova']);
  });

  test('an exact match excludes similar names', () => {
    expect(searchNames(['Anna Petrova', 'Anna Petrava'], 'petrova')).toEqual(['Anna Petrova']);
  });

  test.each(['.*', '%', '(', '+'])('"%s" is literal text', (query) => {
    expect(searchPhones(['+49 (172) 0000000'], query)).toEqual([]);
  });

  test('computes the keys once for all queries', () => {
    const getFields = jest.fn((text) => ({ text }));
    const searchItems = createSearch(['Anna'], getFields);

    searchItems('a');
    searchItems('an');

    expect(getFields).toHaveBeenCalledTimes(1);
  });
});

describe('phone search', () => {
  test.each([
    ['0172', '+49 172 0000000'],
    ['(0172) 000-0000', '+49 172 0000000'],
    ['0049 172', '+49 172 0000000'],
    ['+49 172 00', '0172 0000000'],
    ['+49 (0)172 0000000', '0172-0000000'],
    ['+49172', '+49 (0) 172 0000000'],
    ['+1 202 555 0142', '(202) 555-0142'],
    ['0142', '+1 202 555 0142'],
    ['0042', '+1 202 555 0042'],
    ['\u202a+1 202‑555‑0142\u202c', '2025550142'],
  ])('"%s" finds "%s"', (query, phone) => {
    expect(searchPhones([phone, '+44 7700 900888', null], query)).toEqual([phone]);
  });

  test.each([
    ['0172 0000000', '+49 172 0000000', 'DE'],
    ['+49 172 0000000', '0172 0000000', 'DE'],
    ['8 916 000', '+7 916 000 00 00', 'RU'],
    ['+7 916 000', '8 (916) 000-00-00', 'RU'],
  ])('"%s" finds "%s" on a phone from %s', (query, phone, regionCode) => {
    expect(searchPhones([phone], query, regionCode)).toEqual([phone]);
  });

  test('an international query excludes another country', () => {
    expect(searchPhones(['+49 172 0000000'], '+43 172')).toEqual([]);
  });

  test('a wrong digit is not treated as a typo', () => {
    expect(searchPhones(['+1 202 555 0142'], '202 555 0143')).toEqual([]);
  });
});
