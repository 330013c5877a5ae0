import { expect, test } from 'vitest';
import { recordSchema } from '../../backend/src/sync/recordSchemas';
import * as limits from '../../mobile/lib/domain/limits';
import { buildApiRecord } from '../support/apiRecords';

function isAccepted(recordType, fieldName, value) {
  return recordSchema.safeParse(buildApiRecord(recordType, { [fieldName]: value })).success;
}

test.each([
  ['client', 'name', limits.MAX_NAME_LENGTH],
  ['client', 'notes', limits.MAX_TEXT_LENGTH],
])('the app and the server limit %s.%s to %i characters', (recordType, fieldName, maxLength) => {
  expect(isAccepted(recordType, fieldName, 'a'.repeat(maxLength))).toBe(true);
  expect(isAccepted(recordType, fieldName, 'a'.repeat(maxLength + 1))).toBe(false);
});

test.each([
  ['procedure', 'durationMin', limits.PROCEDURE_DURATION_RANGE.min, -1],
  ['procedure', 'durationMin', limits.PROCEDURE_DURATION_RANGE.max, 1],
  ['appointment', 'durationMin', limits.MAX_APPOINTMENT_DURATION_MIN, 1],
  ['settings', 'slotMinutes', limits.SLOT_MINUTES_RANGE.min, -1],
  ['settings', 'slotMinutes', limits.SLOT_MINUTES_RANGE.max, 1],
  ['transaction', 'amount', limits.AMOUNT_UPPER_BOUND - 1, 1],
])('the app and the server bound %s.%s at %i', (recordType, fieldName, boundaryValue, step) => {
  expect(isAccepted(recordType, fieldName, boundaryValue)).toBe(true);
  expect(isAccepted(recordType, fieldName, boundaryValue + step)).toBe(false);
});
