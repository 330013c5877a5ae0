import { z } from 'zod';
import { SLOT_MINUTES_RANGE } from '../domain/limits';
import { createMinutesSchema, TIME_RANGE_ERROR } from './fieldSchemas';

export const firstRunFormSchema = z
  .object({ currency: z.string(), workStart: z.string(), workEnd: z.string() })
  .refine(({ workStart, workEnd }) => workStart < workEnd, { path: ['workEnd'], error: TIME_RANGE_ERROR });

export const slotLengthFormSchema = z.object({ slotMinutes: createMinutesSchema(SLOT_MINUTES_RANGE) });
