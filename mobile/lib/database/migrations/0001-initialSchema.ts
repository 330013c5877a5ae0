const METADATA_COLUMNS = `
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  fieldUpdatedAt TEXT NOT NULL,
  syncState TEXT NOT NULL,
  syncError TEXT`;

/** No table declares a foreign key: a pull can deliver a child before its parent. */
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  ${METADATA_COLUMNS},
  currency TEXT NOT NULL,
  workStart TEXT NOT NULL,
  workEnd TEXT NOT NULL,
  slotMinutes INTEGER NOT NULL,
  weekdayHours TEXT NOT NULL,
  breakStart TEXT,
  breakEnd TEXT,
  reminderTemplate TEXT NOT NULL
);

CREATE TABLE clients (
  ${METADATA_COLUMNS},
  name TEXT NOT NULL,
  phone TEXT,
  birthDate TEXT,
  skinType TEXT,
  allergies TEXT NOT NULL,
  contraindications TEXT NOT NULL,
  notes TEXT NOT NULL,
  photoConsentAt TEXT,
  dueBackDismissedAt TEXT
);
CREATE INDEX clientsBySyncState ON clients (syncState);

CREATE TABLE procedures (
  ${METADATA_COLUMNS},
  name TEXT NOT NULL,
  durationMin INTEGER NOT NULL,
  price REAL NOT NULL,
  description TEXT NOT NULL,
  productIds TEXT NOT NULL,
  repeatIntervalDays INTEGER,
  aftercare TEXT NOT NULL
);

CREATE TABLE products (
  ${METADATA_COLUMNS},
  name TEXT NOT NULL,
  manufacturer TEXT,
  category TEXT,
  unit TEXT NOT NULL,
  unitCost REAL,
  ingredients TEXT NOT NULL,
  notes TEXT NOT NULL
);

CREATE TABLE appointments (
  ${METADATA_COLUMNS},
  clientId TEXT NOT NULL,
  procedureIds TEXT NOT NULL,
  start TEXT NOT NULL,
  durationMin INTEGER NOT NULL,
  price REAL NOT NULL,
  note TEXT NOT NULL,
  status TEXT NOT NULL,
  seriesId TEXT,
  remindedAt TEXT
);
CREATE INDEX appointmentsByStart ON appointments (start);
CREATE INDEX appointmentsByClient ON appointments (clientId, start);
CREATE INDEX appointmentsBySeries ON appointments (seriesId) WHERE seriesId IS NOT NULL;
CREATE INDEX scheduledAppointmentsByStart ON appointments (start) WHERE status = 'scheduled' AND deletedAt IS NULL;
CREATE INDEX appointmentsBySyncState ON appointments (syncState);

CREATE TABLE visitReports (
  ${METADATA_COLUMNS},
  appointmentId TEXT,
  clientId TEXT NOT NULL,
  date TEXT NOT NULL,
  procedureIds TEXT NOT NULL,
  amountPaid REAL NOT NULL,
  paymentMethod TEXT NOT NULL,
  notes TEXT NOT NULL,
  incomeDate TEXT,
  isIncomeRetained INTEGER NOT NULL
);
CREATE INDEX visitReportsByClient ON visitReports (clientId, deletedAt, date, procedureIds);
CREATE INDEX visitReportsByAppointment ON visitReports (appointmentId, deletedAt);
CREATE INDEX visitReportsByDate ON visitReports (date);
CREATE INDEX visitReportsBySyncState ON visitReports (syncState);

CREATE TABLE productUsages (
  ${METADATA_COLUMNS},
  reportId TEXT NOT NULL,
  productId TEXT NOT NULL,
  quantity REAL NOT NULL,
  batch TEXT,
  unit TEXT,
  unitCost REAL
);
CREATE INDEX productUsagesByReport ON productUsages (reportId);
CREATE INDEX productUsagesByProduct ON productUsages (productId, batch);
CREATE INDEX productUsagesBySyncState ON productUsages (syncState);

CREATE TABLE photos (
  ${METADATA_COLUMNS},
  reportId TEXT NOT NULL,
  clientId TEXT NOT NULL,
  kind TEXT NOT NULL,
  zone TEXT,
  takenAt TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  remotePath TEXT,
  -- The remaining columns never leave the device.
  localUri TEXT,
  queueState TEXT NOT NULL DEFAULT 'local',
  uploadFailureCount INTEGER NOT NULL DEFAULT 0,
  nextUploadTime INTEGER NOT NULL DEFAULT 0,
  uploadState TEXT GENERATED ALWAYS AS (iif(remotePath IS NULL, queueState, 'uploaded'))
);
CREATE INDEX photosByReport ON photos (reportId);
CREATE INDEX photosByClient ON photos (clientId, takenAt);
CREATE INDEX photosBySyncState ON photos (syncState);
CREATE INDEX photosAwaitingUpload ON photos (queueState, syncState, nextUploadTime)
  WHERE remotePath IS NULL AND localUri IS NOT NULL AND deletedAt IS NULL;

CREATE TABLE transactions (
  ${METADATA_COLUMNS},
  type TEXT NOT NULL,
  amount REAL NOT NULL,
  date TEXT NOT NULL,
  category TEXT NOT NULL,
  method TEXT NOT NULL,
  note TEXT NOT NULL,
  reportId TEXT
);
CREATE INDEX transactionsByDate ON transactions (date);
CREATE INDEX manualTransactionsByType ON transactions (type) WHERE reportId IS NULL;
CREATE INDEX transactionsBySyncState ON transactions (syncState);

CREATE TABLE timeOff (
  ${METADATA_COLUMNS},
  start TEXT NOT NULL,
  "end" TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX timeOffByEnd ON timeOff ("end");

CREATE TABLE reportDrafts (
  reportId TEXT PRIMARY KEY,
  clientId TEXT NOT NULL,
  appointmentId TEXT,
  content TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE syncMetadata (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  cursor TEXT,
  serverOffsetMs INTEGER NOT NULL DEFAULT 0,
  lastSyncTime INTEGER,
  isReconcileRequired INTEGER NOT NULL DEFAULT 0,
  hasSignedIn INTEGER NOT NULL DEFAULT 0
);
INSERT INTO syncMetadata (id) VALUES (1)`;
