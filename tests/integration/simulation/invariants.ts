import { expect } from 'vitest';
import { getTableName, RECORD_TYPES } from '../../../mobile/lib/database/recordTables';

function listRecords(server, recordType) {
  const records = server.listRecords().filter((record) => record.recordType === recordType);
  return records.sort((record, otherRecord) => record.id.localeCompare(otherRecord.id));
}

function listNonDeletedRecords(server, recordType) {
  return listRecords(server, recordType).filter((record) => !record.deletedAt);
}

function listNonDeletedKeys(server) {
  return server.listRecords().flatMap(({ recordType, id, deletedAt }) => (deletedAt ? [] : `${recordType}/${id}`));
}

async function expectDevicesToEqualServer({ server, devices }) {
  for (const recordType of RECORD_TYPES) {
    const expectedRows = listRecords(server, recordType).map((record) => ({ ...record, syncState: 'synced' }));
    const query = `SELECT ? AS recordType, * FROM ${getTableName(recordType)} ORDER BY id`;
    for (const { database } of devices) {
      expect(await database.getAll(query, [recordType]), 'rows of a device').toMatchObject(expectedRows);
    }
  }
}

function expectTypedAllergies({ server, model }) {
  const storedEntries = listRecords(server, 'client').flatMap(({ id, allergies }) =>
    allergies === '' ? [] : allergies.split('\n').map((line) => [line, id]),
  );
  expect(storedEntries.sort(), 'allergy lines').toEqual([...model.clientIdsByAllergy].sort());
}

function expectNoLostRecord({ server, model }) {
  const expectedKeys = [...model.createdKeys].filter((key) => !model.deletedKeys.has(key));
  expect(listNonDeletedKeys(server), 'records that nobody deleted').toEqual(expect.arrayContaining(expectedKeys));
}

function expectIncomeOncePerVisit({ server }) {
  const expectedIncome = listRecords(server, 'visitReport')
    .filter((report) => report.amountPaid > 0 && (!report.deletedAt || report.isIncomeRetained))
    .map(({ id, appointmentId, amountPaid, deletedAt }) => {
      return { id: appointmentId ?? id, amount: amountPaid, reportId: deletedAt ? null : id };
    });
  expect(listNonDeletedRecords(server, 'transaction'), 'income').toMatchObject(expectedIncome);
}

function expectCompletedStatusToFollowReports({ server }) {
  const completedIds = listRecords(server, 'appointment').flatMap(({ id, status }) =>
    status === 'completed' ? id : [],
  );
  const reportedIds = listNonDeletedRecords(server, 'visitReport').flatMap((report) => report.appointmentId ?? []);
  expect(completedIds, 'completed appointments').toEqual(reportedIds);
}

function expectNoDeletedParent({ server }) {
  const children = ['appointment', 'visitReport', 'photo'].flatMap((type) => listNonDeletedRecords(server, type));
  const parentKeys = children.flatMap(({ clientId, appointmentId, reportId }) => [
    `client/${clientId}`,
    ...(appointmentId ? [`appointment/${appointmentId}`] : []),
    ...(reportId ? [`visitReport/${reportId}`] : []),
  ]);
  expect(listNonDeletedKeys(server), 'parents').toEqual(expect.arrayContaining(parentKeys));
}

async function expectPhotoFiles({ server }) {
  for (const photo of listNonDeletedRecords(server, 'photo')) {
    expect(photo.remotePath, 'remotePath').not.toBeNull();
    expect(await server.readPhoto(photo.id), 'photo file').not.toBeNull();
  }
}

export async function expectInvariants(simulation) {
  await expectDevicesToEqualServer(simulation);
  expectTypedAllergies(simulation);
  expectNoLostRecord(simulation);
  expectIncomeOncePerVisit(simulation);
  expectCompletedStatusToFollowReports(simulation);
  expectNoDeletedParent(simulation);
  await expectPhotoFiles(simulation);
}
