import { describe, expect, test } from 'vitest';
import { mergeRecord } from '../src/sync/mergeRecord.js';
import { recordSchema } from '../src/sync/recordSchemas.js';
import { convertToStoredRecord } from '../src/sync/storedRecord.js';
import { buildRecord, editRecord, getTimestamp } from './support/records.js';

describe('fields', () => {
  const client = buildRecord('client');

  test('an older edit of another field is kept', () => {
    const merged = mergeRecord(editRecord(client, 2, { name: 'Anna' }), editRecord(client, 1, { phone: '555' }));

    expect(merged).toMatchObject({ name: 'Anna', phone: '555' });
  });

  test.each([
    [1, 'Stored'],
    [2, 'Stored'],
    [3, 'Incoming'],
  ])('against a stored edit at minute 2, an edit at minute %i leaves "%s"', (minuteCount, expectedName) => {
    const merged = mergeRecord(
      editRecord(client, 2, { name: 'Stored' }),
      editRecord(client, minuteCount, { name: 'Incoming' }),
    );

    expect(merged.name).toBe(expectedName);
  });

  test('an empty value without an entry loses to an older value', () => {
    const merged = mergeRecord({ ...client, notes: 'Dry skin' }, { ...client, createdAt: getTimestamp(5), notes: '' });

    expect(merged.notes).toBe('Dry skin');
  });

  test('an empty value with a later entry clears the field', () => {
    expect(mergeRecord({ ...client, notes: 'Dry skin' }, editRecord(client, 1, { notes: '' })).notes).toBe('');
  });

  test('a later creation with the same id restores a deleted record', () => {
    const merged = mergeRecord(editRecord(client, 1, { deletedAt: getTimestamp(1) }), {
      ...client,
      createdAt: getTimestamp(2),
    });

    expect(merged.deletedAt).toBeNull();
  });

  test('a winning createdAt timestamp is stored explicitly, and createdAt stays', () => {
    const merged = mergeRecord(client, { ...client, createdAt: getTimestamp(5), name: 'Anna' });

    expect(merged).toMatchObject({ createdAt: getTimestamp(0), fieldUpdatedAt: { name: getTimestamp(5) } });
  });

  test('an absent optional field is unchanged', () => {
    const merged = mergeRecord({ ...client, photoConsentAt: getTimestamp(0) }, editRecord(client, 1, { name: 'Anna' }));

    expect(merged.photoConsentAt).toBe(getTimestamp(0));
  });

  test('a record without fieldUpdatedAt has updatedAt on every field', () => {
    const incoming = convertToStoredRecord({ ...client, fieldUpdatedAt: undefined, updatedAt: getTimestamp(2) });

    expect(mergeRecord(editRecord(client, 1, { name: 'Anna', phone: '555' }), incoming)).toMatchObject({
      name: 'Test A',
      phone: null,
    });
  });

  test('a future timestamp is not clamped', () => {
    const merged = mergeRecord(client, editRecord(client, 1e8, { name: 'Anna' }));

    expect(merged.fieldUpdatedAt.name).toBe(getTimestamp(1e8));
  });
});

describe.each(['allergies', 'contraindications'])('%s', (fieldName) => {
  const client = buildRecord('client', { [fieldName]: 'Latex' });

  function editText(record, minuteCount, text, changedLines) {
    const lineKeys = changedLines.map((line) => `${fieldName}:${line}`);
    return editRecord(record, minuteCount, { [fieldName]: text }, lineKeys);
  }

  test('lines that two devices add are both kept', () => {
    const merged = mergeRecord(
      editText(client, 1, 'Latex\nNuts', ['Nuts']),
      editText(client, 2, 'Latex\nIodine', ['Iodine']),
    );

    expect(merged[fieldName]).toBe('Latex\nIodine\nNuts');
  });

  test('a removed line stays removed when a newer text merely still contains it', () => {
    const merged = mergeRecord(editText(client, 1, '', ['Latex']), editText(client, 2, 'Latex\nNuts', ['Nuts']));

    expect(merged[fieldName]).toBe('Nuts');
  });

  test('a line that is added again after its removal is present', () => {
    const removal = editText(client, 1, '', ['Latex']);

    expect(
      mergeRecord(editText(removal, 3, 'Nuts', ['Nuts']), editText(removal, 2, 'Latex', ['Latex']))[fieldName],
    ).toBe('Nuts\nLatex');
  });

  test('without line entries the newer text decides', () => {
    expect(mergeRecord(client, editText(client, 1, 'Nuts', []))[fieldName]).toBe('Nuts');
  });

  test('blank lines and indentation of the newer text are kept', () => {
    expect(mergeRecord(client, editText(client, 1, 'Nuts\n\n  Latex', ['Nuts']))[fieldName]).toBe('Nuts\n\n  Latex');
  });

  test('merging the same edit again changes nothing', () => {
    const incoming = editText(client, 2, 'Latex\nIodine', ['Iodine']);
    const merged = mergeRecord(editText(client, 1, 'Nuts', ['Nuts', 'Latex']), incoming);

    expect(mergeRecord(merged, incoming)).toEqual(merged);
  });

  test('the merge of two texts at the form’s limit is valid to push', () => {
    const [firstText, secondText] = ['a'.repeat(10_000), 'b'.repeat(10_000)];

    const merged = mergeRecord(
      editText(client, 1, firstText, [firstText]),
      editText(client, 2, secondText, [secondText]),
    );

    expect(recordSchema.parse(merged)[fieldName]).toHaveLength(20_001);
  });
});
