import { findAllergyMention } from '../../lib/import/allergyMentions';
import { parseFile, planFile } from './importFixtures';

function buildVcard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

describe('CSV columns', () => {
  test.each([
    'First Name,Last Name\nZoë,Hart',
    'Name,Surname\nZoë,Hart',
    'Name,Vorname\nHart,Zoë',
    'Full Name,Surname\nZoë Hart,Hart',
    'Name,Given Name,Family Name\nZoë Hart,Zoë,Hart',
  ])('%j gives the full name', async (csv) => {
    expect(await parseFile('client', csv)).toMatchObject([{ name: 'Zoë Hart' }]);
  });

  test('a label column selects the mobile number, and the others go to the notes', async () => {
    const csv = 'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nZoë,Home,111,Mobile,222 ::: 333';

    expect(await parseFile('client', csv)).toMatchObject([{ phone: '222', notes: 'Home: 111\nMobile: 333' }]);
  });

  test('a column without a field goes to the notes', async () => {
    const [client] = await parseFile('client', 'Name,Email,Notes\nZoë,zoe@example.com,Mornings');

    expect(client.notes).toBe('Mornings\nEmail: zoe@example.com');
  });

  test.each([
    ['Phone', '4.91726E+11'],
    ['Birth date', '31/02/1990'],
    ['Birth date', '2090-01-01'],
    ['Skin type', 'Fitzpatrick III'],
    ['Photo consent', 'yes'],
  ])('the %s “%s” goes to the notes with a warning', async (header, value) => {
    const { newRows } = await planFile('client', `Name,${header}\nZoë,${value}`);

    expect(newRows).toMatchObject([
      { record: { fields: { notes: `${header}: ${value}` } }, warnings: [expect.stringContaining(value)] },
    ]);
  });

  test.each([
    ['name', `Name\n${'a'.repeat(101)}`, /^Name: more than 100 characters/],
    ['note', `Name,Notes\nZoë,${'a'.repeat(10_001)}`, /^Notes: more than 10.000 characters/],
  ])('a %s past its limit skips the row', async (_, csv, expectedReason) => {
    expect((await planFile('client', csv)).skippedRows[0].reason).toMatch(expectedReason);
  });
});

describe('birth dates', () => {
  test.each([
    '1990-03-15',
    '1990/3/15',
    '19900315',
    '15.03.1990',
    '3/15/90',
    '15-Mar-90',
    'March 15th, 1990',
    '15. März 1990',
    '15 марта 1990',
    '1990-03-15T00:00:00.000Z',
    '3/15/1990 12:00:00 AM',
    '32947',
  ])('%s is 15 March 1990', async (text) => {
    expect(await parseFile('client', `Name;DOB\nZoë;${text}`)).toMatchObject([{ birthDate: '1990-03-15' }]);
  });

  test.each(['--07-09', '--0709', '1604-07-09', '9 July'])('%s is imported without a year', async (text) => {
    const clients = await parseFile('client', `Name,Birthday\nZoë,${text}`);

    expect(clients).toMatchObject([{ birthDate: null, notes: 'Birthday: 9 July' }]);
  });

  test('0/0/00 is an empty date', async () => {
    expect(await parseFile('client', 'Name,Birthday\nZoë,0/0/00')).toMatchObject([{ birthDate: null, notes: '' }]);
  });

  test.each([
    ['25/12/1980', '1975-04-03'],
    ['12/25/1980', '1975-03-04'],
  ])('a later %s makes 3/4/1975 %s', async (laterDate, expectedDate) => {
    const [client] = await parseFile('client', `Name,DOB\nZoë,3/4/1975\nAnna,${laterDate}`);

    expect(client.birthDate).toBe(expectedDate);
  });

  test.each([
    ['no proof', 'Name,DOB\nZoë,3/4/1975'],
    ['conflicting proofs', 'Name,DOB\nZoë,3/4/1975\nAnna,25/12/1980\nMia,12/25/1980'],
  ])('a column with %s of its order gives a question instead of rows', async (_, csv) => {
    expect(await planFile('client', csv)).toMatchObject({
      newRows: [],
      question: { text: 'Which date is “3/4/1975” in row 2?' },
    });
  });
});

describe('vCards', () => {
  test('version 2.1 decodes a quoted-printable character that a soft line break splits', async () => {
    const vcard = buildVcard('2.1', 'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Hart;Zo=C3=', '=AB;;;', 'TEL;CELL:111');

    expect(await parseFile('client', vcard)).toMatchObject([{ name: 'Zoë Hart', phone: '111' }]);
  });

  test('version 3.0 unfolds and unescapes text', async () => {
    const vcard = buildVcard('3.0', 'FN:Zoë', 'NOTE:One\\, t', ' wo\\nThree', 'item1.EMAIL:zoe@example.com');

    expect(await parseFile('client', vcard)).toMatchObject([{ notes: 'One, two\nThree\nEmail: zoe@example.com' }]);
  });

  test('version 4.0 reads a tel URI and a compact date', async () => {
    const vcard = buildVcard('4.0', 'FN:Zoë', 'TEL;VALUE=uri;TYPE="voice,cell":tel:+111', 'BDAY:19900315');

    expect(await parseFile('client', vcard)).toMatchObject([{ phone: '+111', birthDate: '1990-03-15' }]);
  });

  test.each([
    [['TEL;HOME;PREF:1', 'TEL;CELL:2'], '2'],
    [['TEL;HOME:1', 'TEL;WORK;PREF:2'], '2'],
    [['TEL;FAX:1', 'TEL;PAGER:2', 'TEL;HOME:3'], '3'],
    [['TEL;FAX:1'], null],
  ])('the phone of %j is %s', async (lines, expectedPhone) => {
    expect(await parseFile('client', buildVcard('2.1', 'FN:Zoë', ...lines))).toMatchObject([{ phone: expectedPhone }]);
  });

  test.each([
    ['no name', buildVcard('3.0', 'N:', 'EMAIL:a@example.com'), /No name/],
    ['no end', 'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Anna\r\n', /Incomplete/],
    ['another charset', buildVcard('2.1', 'FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Ren=E9e'), /UTF-8/],
  ])('a card with %s is skipped alone', async (_, invalidCard, expectedReason) => {
    expect(await planFile('client', invalidCard + buildVcard('3.0', 'FN:Zoë'))).toMatchObject({
      newRows: [{ rowNumber: 2 }],
      skippedRows: [{ rowNumber: 1, reason: expect.stringMatching(expectedReason) }],
    });
  });

  test('contacts are rejected as a price list', async () => {
    await expect(planFile('procedure', buildVcard('3.0', 'FN:Zoë'))).rejects.toThrow('Import it under Clients');
  });
});

test.each([
  ['Mornings\nAllergic to latex', 'Allergic to latex'],
  ['Аллергия на мёд', 'Аллергия на мёд'],
  ['Allergies:\nLatex\nNuts\n\nMornings', 'Allergies:\nLatex\nNuts'],
  ['No allergies except latex', 'No allergies except latex'],
  ['No known allergies', undefined],
])('the allergy mention of %j is %j', (notes, expectedMention) => {
  expect(findAllergyMention(notes)).toBe(expectedMention);
});

test.each([
  ['None', ''],
  ['N/A', ''],
  ['-', ''],
  ['No known allergies.', ''],
  ['Unknown', 'Unknown'],
  ['None except latex', 'None except latex'],
])('the allergies cell "%s" is stored as "%s"', async (cell, expectedAllergies) => {
  expect(await parseFile('client', `Name,Allergies\nZoë,${cell}`)).toMatchObject([{ allergies: expectedAllergies }]);
});
