import { z } from 'zod';
import type { Booking } from '../domain/booking';
import { parseCalendarDate, setTimeOfDay } from '../domain/dates';
import { MAX_APPOINTMENT_DURATION_MIN, PROCEDURE_DURATION_RANGE } from '../domain/limits';
import { amountSchema, createMinutesSchema, nameSchema, phoneSchema, textSchema } from './fieldSchemas';

function createCountSchema(min: number, max: number): z.ZodType<number, string> {
  const isInRange = (count: number): boolean => Number.isInteger(count) && count >= min && count <= max;
  return z.string().transform(Number).refine(isInRange, `Enter ${min} to ${max}`);
}

// The form keeps the text of hidden inputs, so both variants of a union have every field.
const clientSchema = z
  .discriminatedUnion('isNew', [
    z.object({
      isNew: z.literal(false),
      id: z.string().min(1, 'Choose a client, or add a new one'),
      name: z.string(),
      phone: z.string(),
    }),
    z.object({ isNew: z.literal(true), id: z.string(), name: nameSchema, phone: phoneSchema }),
  ])
  .transform((client) => (client.isNew ? { name: client.name, phone: client.phone } : { id: client.id }));

const recurrenceSchema = z
  .discriminatedUnion('isEnabled', [
    z.object({ isEnabled: z.literal(false), intervalWeeks: z.string(), occurrenceCount: z.string() }),
    z.object({
      isEnabled: z.literal(true),
      intervalWeeks: createCountSchema(1, 52),
      occurrenceCount: createCountSchema(2, 52),
    }),
  ])
  .transform((recurrence) => (recurrence.isEnabled ? recurrence : null));

export const appointmentFormSchema = z.object({
  start: z
    .object({ date: z.string(), time: z.string() })
    .transform(({ date, time }) => setTimeOfDay(parseCalendarDate(date), time)),
  durationMin: createMinutesSchema({ min: PROCEDURE_DURATION_RANGE.min, max: MAX_APPOINTMENT_DURATION_MIN }),
  recurrence: recurrenceSchema,
  client: clientSchema,
  procedureIds: z.array(z.string()).min(1, 'Choose at least one procedure'),
  price: amountSchema,
  note: textSchema,
}) satisfies z.ZodType<Booking>;

export type AppointmentFormValues = z.input<typeof appointmentFormSchema>;
