import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { openDatabase } from '../../lib/database/openDatabase';
import { findRecord } from '../../lib/database/recordRows';
import { createRecord } from '../../lib/database/writeRecords';
import { reconcileVisitRecords } from '../../lib/repositories/reconcileVisitRecords';
import { buildFields } from './recordFields';

export async function createTestConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    async executeStatement(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => sqlite.close(),
  };
}

/** A migrated, in-memory SQLite database. */
export async function createTestDatabase(context = {}) {
  const defaultContext = { accountId: randomUUID(), createId: randomUUID, getDeviceTime: () => Date.now() };
  return openDatabase(await createTestConnection(), { ...defaultContext, ...context });
}

/** Creates a record through the write path, with defaults for the omitted fields, and returns its row. */
export async function insertRecord(database, recordType, overrides = {}) {
  const id = await createRecord(database, recordType, buildFields(recordType, overrides));
  return findRecord(database, recordType, id);
}

/** A completed appointment with its report and income, which all have the returned report's id. */
export async function insertCompletedVisit(database, reportOverrides = {}) {
  const clientId = reportOverrides.clientId ?? (await insertRecord(database, 'client')).id;
  const { date, procedureIds } = buildFields('visitReport', reportOverrides);
  const { id } = await insertRecord(database, 'appointment', { clientId, start: date, procedureIds });
  const report = await insertRecord(database, 'visitReport', { ...reportOverrides, id, appointmentId: id, clientId });
  await reconcileVisitRecords(database, [id]);
  return report;
}
