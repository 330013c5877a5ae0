import { z } from 'zod';
import type { Client } from '../../types/records';
import { convertToCalendarDate } from '../domain/dates';
import { nameSchema, phoneSchema, textSchema } from './fieldSchemas';

export const MIN_BIRTH_DATE = '1900-01-01';

export const clientFormSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  birthDate: z
    .string()
    .refine(
      (birthDate) => birthDate >= MIN_BIRTH_DATE && birthDate <= convertToCalendarDate(new Date()),
      'Choose a date between 1900 and today',
    )
    .nullable(),
  skinType: z
    .enum(['unset', 'normal', 'dry', 'oily', 'combination', 'sensitive'])
    .transform((skinType) => (skinType === 'unset' ? null : skinType)),
  allergies: textSchema,
  contraindications: textSchema,
  notes: textSchema,
});

export type ClientFormInput = z.input<typeof clientFormSchema>;
export type ClientFormOutput = z.output<typeof clientFormSchema>;

export function buildClientInput(client: Client | null): ClientFormInput {
  return {
    name: client?.name ?? '',
    phone: client?.phone ?? '',
    birthDate: client?.birthDate ?? null,
    skinType: client?.skinType ?? 'unset',
    allergies: client?.allergies ?? '',
    contraindications: client?.contraindications ?? '',
    notes: client?.notes ?? '',
  };
}
