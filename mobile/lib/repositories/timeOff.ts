import type { RecordFields, TimeOff } from '../../types/records';
import type { Database } from '../database/database';
import { createRecord, updateRecord } from '../database/writeRecords';

/** Current and future time off, soonest first, then past time off, latest first. */
export function listAllTimeOff(database: Database, currentTime: Date): Promise<TimeOff[]> {
  return database.getAll(
    `SELECT *
     FROM timeOff
     WHERE deletedAt IS NULL
     ORDER BY iif("end" > ?, start, NULL) NULLS LAST, start DESC`,
    [currentTime.toISOString()],
  );
}

/** `timeOff` is the edited record as it was when the form opened, or undefined to create one. */
export async function saveTimeOff(
  database: Database,
  values: RecordFields<'timeOff'>,
  timeOff: TimeOff | undefined,
): Promise<void> {
  if (timeOff) await updateRecord(database, 'timeOff', timeOff.id, values, timeOff);
  else await createRecord(database, 'timeOff', values);
}
