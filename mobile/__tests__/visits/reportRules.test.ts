import { buildCatalog } from '../../lib/domain/catalog';
import { buildAftercareMessage, suggestNextVisit } from '../../lib/domain/nextSteps';
import { findFramingReference, listZones, parseExifDate } from '../../lib/domain/photos';
import { applyProcedureChange, buildDraftUsage, changeUsageUnit } from '../../lib/domain/reportDraft';

const ACID = { id: 'acid', name: 'Acid', unit: 'ml', unitCost: 1.5, deletedAt: null };
const DELETED_MASK = { ...ACID, id: 'mask', deletedAt: '2027-01-01T00:00:00.000Z' };
const EMPTY_USAGE = buildDraftUsage('usage', ACID);

describe('applyProcedureChange', () => {
  const peel = { productIds: ['acid'] };

  function changeProcedures(usages, previousProcedures, procedures) {
    const products = buildCatalog([ACID, DELETED_MASK]);
    return applyProcedureChange(usages, { previousProcedures, procedures, products, createId: () => 'usage' });
  }

  test('adds a product that two procedures share once', () => {
    expect(changeProcedures([], [], [peel, peel])).toEqual([EMPTY_USAGE]);
  });

  test('skips deleted and missing products', () => {
    expect(changeProcedures([], [], [{ productIds: ['mask', 'missing'] }])).toEqual([]);
  });

  test('drops the empty usage of a removed procedure', () => {
    expect(changeProcedures([EMPTY_USAGE], [peel], [])).toEqual([]);
  });

  test('keeps the filled usage of a removed procedure', () => {
    expect(changeProcedures([{ ...EMPTY_USAGE, quantity: 2 }], [peel], [])).toHaveLength(1);
  });

  test('does not restore a product that the user removed', () => {
    expect(changeProcedures([], [peel], [peel, { productIds: [] }])).toEqual([]);
  });
});

describe('changeUsageUnit', () => {
  test('keeps the cost of that day when the unit is unchanged', () => {
    expect(changeUsageUnit(EMPTY_USAGE, { ...ACID, unitCost: 9 }, 'ml').unitCost).toBe(1.5);
  });

  test('clears the cost for another unit', () => {
    expect(changeUsageUnit(EMPTY_USAGE, ACID, 'ampoule')).toMatchObject({ unit: 'ampoule', unitCost: null });
  });
});

describe('parseExifDate', () => {
  test('reads the date in the local time zone', () => {
    expect(parseExifDate('2027:03:01 23:30:05')).toBe(new Date(2027, 2, 1, 23, 30, 5).toISOString());
  });

  test.each([undefined, 42, '', '0000:00:00 00:00:00', '1970:01:01 00:00:00'])('returns null for %j', (value) => {
    expect(parseExifDate(value)).toBeNull();
  });
});

test('listZones lists each zone once, in its first spelling', () => {
  expect(listZones([{ zone: 'Cheeks' }, { zone: null }, { zone: 'cheeks' }, { zone: 'Neck' }])).toEqual([
    'Cheeks',
    'Neck',
  ]);
});

test('findFramingReference prefers the first before photo of the zone', () => {
  const photos = [
    { kind: 'before', zone: 'Neck' },
    { kind: 'other', zone: 'Lips' },
    { kind: 'before', zone: 'Lips' },
  ];

  expect(findFramingReference(photos, 'lips')).toBe(photos[2]);
});

describe('suggestNextVisit', () => {
  test('suggests the procedures that are due first', () => {
    const procedures = [
      { id: 'filler', repeatIntervalDays: 180 },
      { id: 'peel', repeatIntervalDays: 28 },
    ];

    expect(suggestNextVisit(new Date(2027, 2, 17), procedures)).toEqual({
      day: new Date(2027, 3, 14),
      procedureIds: ['peel'],
    });
  });

  test('returns null without a repeat interval', () => {
    expect(suggestNextVisit(new Date(2027, 2, 17), [{ id: 'peel', repeatIntervalDays: null }])).toBeNull();
  });
});

test('buildAftercareMessage skips procedures without aftercare', () => {
  const procedures = [
    { name: 'Peel', aftercare: 'Use SPF 50.' },
    { name: 'Massage', aftercare: '' },
  ];

  expect(buildAftercareMessage(procedures)).toBe('Aftercare for Peel:\nUse SPF 50.');
});
