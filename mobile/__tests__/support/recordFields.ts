import type { RecordFields, RecordType } from '../../types/records';

/** References a parent that does not exist, for tests in which the parent is irrelevant. */
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const VISIT_START = new Date(2027, 2, 17, 10).toISOString();

const DEFAULT_FIELDS: { [Type in RecordType]: RecordFields<Type> } = {
  settings: { currency: 'EUR', workStart: '09:00', workEnd: '18:00', slotMinutes: 30 },
  client: {
    name: 'Anna Petrova',
    phone: null,
    birthDate: null,
    skinType: null,
    allergies: '',
    contraindications: '',
    notes: '',
  },
  procedure: { name: 'Glycolic peel', durationMin: 45, price: 80, description: '', productIds: [] },
  product: {
    name: 'Glycolic solution',
    manufacturer: null,
    category: null,
    unit: 'ml',
    unitCost: null,
    ingredients: '',
    notes: '',
  },
  appointment: {
    clientId: UNKNOWN_ID,
    procedureIds: [],
    start: VISIT_START,
    durationMin: 60,
    price: 130,
    note: '',
    status: 'scheduled',
  },
  visitReport: {
    appointmentId: null,
    clientId: UNKNOWN_ID,
    date: VISIT_START,
    procedureIds: [],
    amountPaid: 130,
    paymentMethod: 'card',
    notes: '',
    incomeDate: '2027-03-17',
  },
  productUsage: { reportId: UNKNOWN_ID, productId: UNKNOWN_ID, quantity: 2, batch: null },
  photo: {
    reportId: UNKNOWN_ID,
    clientId: UNKNOWN_ID,
    kind: 'before',
    zone: null,
    takenAt: VISIT_START,
    width: 900,
    height: 1200,
  },
  transaction: {
    type: 'expense',
    amount: 120,
    date: '2027-03-16',
    category: 'Supplies',
    method: 'card',
    note: '',
    reportId: null,
  },
  timeOff: { start: VISIT_START, end: new Date(2027, 2, 17, 12).toISOString() },
};

export function buildFields<Type extends RecordType>(
  recordType: Type,
  overrides: Partial<RecordFields<Type>> = {},
): RecordFields<Type> {
  return { ...DEFAULT_FIELDS[recordType], ...overrides };
}
