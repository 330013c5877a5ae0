import { z } from 'zod';
import type { PaymentMethod, PhotoKind, ProductUnit } from '../../types/records';
import type { DraftUsage } from '../domain/reportDraft';
import { amountSchema, createOptionalDecimalSchema, optionalLabelSchema, textSchema } from './fieldSchemas';

export const reportFormSchema = z.object({
  date: z.string(),
  procedureIds: z.array(z.string()),
  amountPaid: amountSchema,
  paymentMethod: z.custom<PaymentMethod>(),
  notes: textSchema,
  usages: z.array(z.custom<DraftUsage>()),
});

export type ReportFormInput = z.input<typeof reportFormSchema>;
export type ReportFormOutput = z.output<typeof reportFormSchema>;

export const usageFormSchema = z.object({
  quantity: createOptionalDecimalSchema({ maxFractionDigitCount: 4, isZeroAllowed: false }),
  unit: z.custom<ProductUnit>(),
  batch: optionalLabelSchema,
});

export const photoFormSchema = z.object({
  kind: z.custom<PhotoKind>(),
  zone: optionalLabelSchema,
  takenAt: z.string(),
});

export type PhotoFormOutput = z.output<typeof photoFormSchema>;
