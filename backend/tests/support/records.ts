import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** 09:00 on 1 March 2027, plus `minuteCount`. */
export function getTimestamp(minuteCount) {
  return new Date(Date.UTC(2027, 2, 1, 9, minuteCount)).toISOString();
}

const parentId = randomUUID();

export const FIELDS_BY_TYPE = {
  settings: { currency: 'EUR', workStart: '09:00', workEnd: '18:00', slotMinutes: 30 },
  client: {
    name: 'Test A',
    phone: null,
    birthDate: null,
    skinType: null,
    allergies: '',
    contraindications: '',
    notes: '',
  },
  procedure: { name: 'Peel', durationMin: 45, price: 80.5, description: '', productIds: [parentId] },
  product: {
    name: 'Gel',
    manufacturer: null,
    category: null,
    unit: 'ml',
    unitCost: 0.0125,
    ingredients: '',
    notes: '',
  },
  appointment: {
    clientId: parentId,
    procedureIds: [],
    start: getTimestamp(60),
    durationMin: 60,
    price: 130,
    note: '',
    status: 'scheduled',
  },
  visitReport: {
    appointmentId: null,
    clientId: parentId,
    date: getTimestamp(60),
    procedureIds: [],
    amountPaid: 0,
    paymentMethod: 'card',
    notes: '',
  },
  productUsage: { reportId: parentId, productId: parentId, quantity: 0.5, batch: null },
  photo: {
    reportId: parentId,
    clientId: parentId,
    kind: 'before',
    zone: null,
    takenAt: getTimestamp(60),
    width: 1200,
    height: 900,
  },
  transaction: {
    type: 'expense',
    amount: 14.99,
    date: '2027-03-01',
    category: 'Rent',
    method: 'cash',
    note: '',
    reportId: null,
  },
  timeOff: { start: getTimestamp(60), end: getTimestamp(120) },
};

/** A record as the app creates it, at `getTimestamp(0)`. */
export function buildRecord(recordType, overrides = {}) {
  const createdAt = overrides.createdAt ?? getTimestamp(0);
  const metadata = {
    recordType,
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    fieldUpdatedAt: {},
  };
  return { ...metadata, ...FIELDS_BY_TYPE[recordType], ...overrides };
}

/** `record` after the app edits it at `getTimestamp(minuteCount)`. `lineKeys` are the changed allergy lines. */
export function editRecord(record, minuteCount, changes, lineKeys = []) {
  const updatedAt = getTimestamp(minuteCount);
  const entries = [...Object.keys(changes), ...lineKeys].map((key) => [key, updatedAt]);
  return {
    ...record,
    ...changes,
    updatedAt,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...Object.fromEntries(entries) },
  };
}

export function createImage(format = 'jpeg') {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 600, height: 450, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
}
