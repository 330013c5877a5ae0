import type { RecordType } from '../../types/records';

export type TableName =
  | 'settings'
  | 'clients'
  | 'procedures'
  | 'products'
  | 'appointments'
  | 'visitReports'
  | 'productUsages'
  | 'photos'
  | 'transactions'
  | 'timeOff'
  | 'reportDrafts'
  | 'syncMetadata'
  // Not a table: it stands for a write that changed only the sync state of rows.
  | 'syncState';

interface RecordTable {
  tableName: TableName;
  requiredFields: string[];
  /** The value that is stored for each field that a record may omit. */
  optionalFieldDefaults: Record<string, unknown>;
}

/** The synced columns of each record type. The order is the push order: a child precedes its parent. */
export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  settings: {
    tableName: 'settings',
    requiredFields: ['currency', 'workStart', 'workEnd', 'slotMinutes'],
    optionalFieldDefaults: { weekdayHours: [], breakStart: null, breakEnd: null, reminderTemplate: '' },
  },
  procedure: {
    tableName: 'procedures',
    requiredFields: ['name', 'durationMin', 'price', 'description', 'productIds'],
    optionalFieldDefaults: { repeatIntervalDays: null, aftercare: '' },
  },
  product: {
    tableName: 'products',
    requiredFields: ['name', 'manufacturer', 'category', 'unit', 'unitCost', 'ingredients', 'notes'],
    optionalFieldDefaults: {},
  },
  timeOff: {
    tableName: 'timeOff',
    requiredFields: ['start', 'end'],
    optionalFieldDefaults: { note: '' },
  },
  photo: {
    tableName: 'photos',
    requiredFields: ['reportId', 'clientId', 'kind', 'zone', 'takenAt', 'width', 'height'],
    optionalFieldDefaults: { remotePath: null },
  },
  productUsage: {
    tableName: 'productUsages',
    requiredFields: ['reportId', 'productId', 'quantity', 'batch'],
    optionalFieldDefaults: { unit: null, unitCost: null },
  },
  transaction: {
    tableName: 'transactions',
    requiredFields: ['type', 'amount', 'date', 'category', 'method', 'note', 'reportId'],
    optionalFieldDefaults: {},
  },
  visitReport: {
    tableName: 'visitReports',
    requiredFields: ['appointmentId', 'clientId', 'date', 'procedureIds', 'amountPaid', 'paymentMethod', 'notes'],
    optionalFieldDefaults: { incomeDate: null, isIncomeRetained: false },
  },
  appointment: {
    tableName: 'appointments',
    requiredFields: ['clientId', 'procedureIds', 'start', 'durationMin', 'price', 'note', 'status'],
    optionalFieldDefaults: { seriesId: null, remindedAt: null },
  },
  client: {
    tableName: 'clients',
    requiredFields: ['name', 'phone', 'birthDate', 'skinType', 'allergies', 'contraindications', 'notes'],
    optionalFieldDefaults: { photoConsentAt: null, dueBackDismissedAt: null },
  },
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export function getTableName(recordType: RecordType): TableName {
  return RECORD_TABLES[recordType].tableName;
}

export const RECORD_TABLE_NAMES: TableName[] = RECORD_TYPES.map(getTableName);

/** The columns that the server also stores. */
export function listSyncedColumns(recordType: RecordType): string[] {
  const { requiredFields, optionalFieldDefaults } = RECORD_TABLES[recordType];
  const commonColumns = ['id', 'createdAt', 'updatedAt', 'deletedAt', 'fieldUpdatedAt'];
  return [...commonColumns, ...requiredFields, ...Object.keys(optionalFieldDefaults)];
}
