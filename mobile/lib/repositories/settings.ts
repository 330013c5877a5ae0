import type { PracticeSettings } from '../../types/records';
import type { Database } from '../database/database';
import { createRecord, updateRecord } from '../database/writeRecords';

export const DEFAULT_SETTINGS: PracticeSettings = {
  currency: 'USD',
  workStart: '09:00',
  workEnd: '18:00',
  slotMinutes: 30,
  weekdayHours: [],
  breakStart: null,
  breakEnd: null,
  reminderTemplate: '',
};

/** Returns null before the first-run prompt is answered or the first download delivers the row. */
export function findSettings(database: Database): Promise<PracticeSettings | null> {
  return database.getFirst(
    `SELECT currency, workStart, workEnd, slotMinutes, weekdayHours, breakStart, breakEnd, reminderTemplate
     FROM settings
     WHERE id = ?`,
    [database.accountId],
  );
}

/** The row has the account's id, so two devices that both answer the first-run prompt create one record. */
export async function createSettings(database: Database, values: Partial<PracticeSettings>): Promise<void> {
  await createRecord(database, 'settings', { ...DEFAULT_SETTINGS, ...values, id: database.accountId });
}

export function updateSettings(
  database: Database,
  values: Partial<PracticeSettings>,
  initialValues?: PracticeSettings,
): Promise<void> {
  return updateRecord(database, 'settings', database.accountId, values, initialValues);
}
