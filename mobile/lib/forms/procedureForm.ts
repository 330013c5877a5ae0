import { z } from 'zod';
import type { Procedure } from '../../types/records';
import { PROCEDURE_DURATION_RANGE } from '../domain/limits';
import type { Formatters } from '../domain/locale';
import { DAYS_PER_UNIT, MAX_REPEAT_INTERVAL_DAYS, splitInterval } from '../domain/repeatInterval';
import { amountSchema, createMinutesSchema, nameSchema, textSchema } from './fieldSchemas';

export const procedureFormSchema = z
  .object({
    name: nameSchema,
    durationMin: createMinutesSchema(PROCEDURE_DURATION_RANGE),
    price: amountSchema,
    description: textSchema,
    productIds: z.array(z.string()),
    repeatCount: z
      .string()
      .trim()
      .regex(/^(0*[1-9]\d*)?$/, 'Enter a whole number above 0, or leave this empty'),
    repeatUnit: z.enum(['day', 'week', 'month']),
    aftercare: textSchema,
  })
  .transform(({ repeatCount, repeatUnit, ...fields }) => ({
    ...fields,
    repeatIntervalDays: repeatCount === '' ? null : Number(repeatCount) * DAYS_PER_UNIT[repeatUnit],
  }))
  .refine(({ repeatIntervalDays }) => (repeatIntervalDays ?? 0) <= MAX_REPEAT_INTERVAL_DAYS, {
    path: ['repeatCount'],
    error: 'Enter at most 10 years',
  });

export type ProcedureFormInput = z.input<typeof procedureFormSchema>;
export type ProcedureFormOutput = z.output<typeof procedureFormSchema>;

export const EMPTY_PROCEDURE_INPUT: ProcedureFormInput = {
  name: '',
  durationMin: '60',
  price: '',
  description: '',
  productIds: [],
  repeatCount: '',
  repeatUnit: 'week',
  aftercare: '',
};

export function buildProcedureInput(procedure: Procedure, formatters: Formatters): ProcedureFormInput {
  const interval = procedure.repeatIntervalDays === null ? null : splitInterval(procedure.repeatIntervalDays);
  return {
    name: procedure.name,
    durationMin: String(procedure.durationMin),
    price: formatters.formatAmountInput(procedure.price),
    description: procedure.description,
    productIds: procedure.productIds,
    repeatCount: String(interval?.count ?? ''),
    repeatUnit: interval?.unit ?? EMPTY_PROCEDURE_INPUT.repeatUnit,
    aftercare: procedure.aftercare,
  };
}
