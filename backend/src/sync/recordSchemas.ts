import { z } from 'zod';
import {
  calendarDateSchema,
  createDecimalSchema,
  idListSchema,
  idSchema,
  instantSchema,
  labelSchema,
  mergedTextSchema,
  moneySchema,
  nameSchema,
  stringSchema,
  textSchema,
  timeOfDaySchema,
} from './fieldSchemas.js';

// No schema relates two fields (such as workStart < workEnd): fields merge independently, and a merged record
// must stay valid to push.

const unitSchema = z.enum(['ml', 'g', 'unit', 'ampoule', 'syringe']);
const paymentMethodSchema = z.enum(['cash', 'card', 'transfer']);
const unitCostSchema = createDecimalSchema(4).nullable();
const serverFieldSchema = z.string().nullish().meta({ description: 'Set by the server; ignored in a push' });

const commonFields = {
  id: idSchema,
  ownerId: serverFieldSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  fieldUpdatedAt: z.record(stringSchema, instantSchema).optional(),
};

const weekdayHoursSchema = z.object({
  weekday: z.int().min(0).max(6).meta({ description: '0 is Sunday' }),
  isDayOff: z.boolean(),
  workStart: timeOfDaySchema,
  workEnd: timeOfDaySchema,
});

const settingsSchema = z.object({
  recordType: z.literal('settings'),
  ...commonFields,
  currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  workStart: timeOfDaySchema,
  workEnd: timeOfDaySchema,
  slotMinutes: z.int().min(5).max(120),
  weekdayHours: z.array(weekdayHoursSchema).max(7).optional(),
  breakStart: timeOfDaySchema.nullish(),
  breakEnd: timeOfDaySchema.nullish(),
  reminderTemplate: textSchema.optional(),
});

const clientSchema = z.object({
  recordType: z.literal('client'),
  ...commonFields,
  name: nameSchema,
  phone: labelSchema.nullable(),
  birthDate: calendarDateSchema.nullable(),
  skinType: z.enum(['normal', 'dry', 'oily', 'combination', 'sensitive']).nullable(),
  allergies: mergedTextSchema,
  contraindications: mergedTextSchema,
  notes: textSchema,
  photoConsentAt: instantSchema.nullish(),
  dueBackDismissedAt: instantSchema.nullish(),
});

const procedureSchema = z.object({
  recordType: z.literal('procedure'),
  ...commonFields,
  name: nameSchema,
  durationMin: z.int().min(5).max(480),
  price: moneySchema,
  description: textSchema,
  productIds: idListSchema,
  repeatIntervalDays: z.int().min(1).max(3650).nullish(),
  aftercare: textSchema.optional(),
});

const productSchema = z.object({
  recordType: z.literal('product'),
  ...commonFields,
  name: nameSchema,
  manufacturer: labelSchema.nullable(),
  category: labelSchema.nullable(),
  unit: unitSchema,
  unitCost: unitCostSchema,
  ingredients: textSchema,
  notes: textSchema,
});

const appointmentSchema = z.object({
  recordType: z.literal('appointment'),
  ...commonFields,
  clientId: idSchema,
  procedureIds: idListSchema,
  start: instantSchema,
  durationMin: z.int().min(1).max(1440),
  price: moneySchema,
  note: textSchema,
  status: z.enum(['scheduled', 'completed', 'cancelled', 'no_show']),
  seriesId: idSchema.nullish(),
  remindedAt: instantSchema.nullish(),
});

const visitReportSchema = z.object({
  recordType: z.literal('visitReport'),
  ...commonFields,
  appointmentId: idSchema.nullable(),
  clientId: idSchema,
  date: instantSchema,
  procedureIds: idListSchema,
  amountPaid: moneySchema,
  paymentMethod: paymentMethodSchema,
  notes: textSchema,
  incomeDate: calendarDateSchema.nullish(),
  isIncomeRetained: z.boolean().optional(),
});

const productUsageSchema = z.object({
  recordType: z.literal('productUsage'),
  ...commonFields,
  reportId: idSchema,
  productId: idSchema,
  quantity: createDecimalSchema(4).positive(),
  batch: labelSchema.nullable(),
  unit: unitSchema.nullish(),
  unitCost: unitCostSchema.optional(),
});

const photoSchema = z.object({
  recordType: z.literal('photo'),
  ...commonFields,
  reportId: idSchema,
  clientId: idSchema,
  kind: z.enum(['before', 'after', 'other']),
  zone: labelSchema.nullable(),
  takenAt: instantSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  remotePath: serverFieldSchema,
});

const transactionSchema = z.object({
  recordType: z.literal('transaction'),
  ...commonFields,
  type: z.enum(['income', 'expense']),
  amount: moneySchema.positive(),
  date: calendarDateSchema,
  category: labelSchema,
  method: paymentMethodSchema,
  note: textSchema,
  reportId: idSchema.nullable(),
});

const timeOffSchema = z.object({
  recordType: z.literal('timeOff'),
  ...commonFields,
  start: instantSchema,
  end: instantSchema,
  note: textSchema.optional(),
});

export const recordSchema = z
  .discriminatedUnion('recordType', [
    settingsSchema.meta({ id: 'Settings' }),
    clientSchema.meta({ id: 'Client' }),
    procedureSchema.meta({ id: 'Procedure' }),
    productSchema.meta({ id: 'Product' }),
    appointmentSchema.meta({ id: 'Appointment' }),
    visitReportSchema.meta({ id: 'VisitReport' }),
    productUsageSchema.meta({ id: 'ProductUsage' }),
    photoSchema.meta({ id: 'Photo' }),
    transactionSchema.meta({ id: 'Transaction' }),
    timeOffSchema.meta({ id: 'TimeOff' }),
  ])
  .meta({ id: 'SyncRecord' });

export type PushedRecord = z.infer<typeof recordSchema>;
