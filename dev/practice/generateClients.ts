import { faker } from '@faker-js/faker/locale/en';
import { addDays, subYears } from 'date-fns';
import { convertToCalendarDate } from '../../mobile/lib/domain/dates';
import type { RecordFields } from '../../mobile/types/records';
import { buildRecord, type ApiRecord } from './recordFactory';

/** The first clients are the same for every seed, so that documentation and screenshots can name them. */
const FIXED_CLIENTS: Partial<RecordFields<'client'>>[] = [
  {
    name: 'Anna Petrova',
    skinType: 'sensitive',
    allergies: 'Lidocaine\nSalicylic acid',
    contraindications: 'Prone to cold sores',
    notes: 'Prefers fragrance-free products.',
  },
  { name: 'Elena Novak' },
  { name: 'Julia Okafor' },
  { name: 'Sofia Rossi' },
  { name: 'Zoë Hart' },
  { name: 'Úrsula Vidal', phone: null },
];

const ALLERGIES = ['Latex', 'Nickel', 'Fragrance', 'Aspirin', 'Almond oil'];
const CONTRAINDICATIONS = ['Rosacea: no steam', 'Takes blood thinners', 'Keloid scarring'];
const NOTES = ['Prefers mornings.', 'Referred by her sister.', 'Likes a quiet room.', 'Getting married in the summer.'];

function pickOptionalValue(values: string[], probability: number): string {
  return faker.datatype.boolean(probability) ? faker.helpers.arrayElement(values) : '';
}

/** 555-0100 to 555-0199 are reserved for fiction in every North American area code. */
function buildPhoneNumber(clientIndex: number): string {
  return `+1 ${202 + Math.floor(clientIndex / 100)} 555 01${String((clientIndex + 42) % 100).padStart(2, '0')}`;
}

export function generateClients(clientCount: number, currentTime: Date): ApiRecord<'client'>[] {
  return Array.from({ length: clientCount }, (_, index) => {
    const nextBirthday = addDays(currentTime, (index * 37 + 4) % 365);
    // The first clients get the portraits, which show young women.
    const maxAge = index < FIXED_CLIENTS.length ? 35 : 62;
    return buildRecord('client', {
      name: `${faker.person.firstName('female')} ${faker.person.lastName()}`,
      phone: buildPhoneNumber(index),
      birthDate: convertToCalendarDate(subYears(nextBirthday, faker.number.int({ min: 23, max: maxAge }))),
      skinType: faker.helpers.arrayElement(['normal', 'dry', 'oily', 'combination', 'sensitive'] as const),
      allergies: pickOptionalValue(ALLERGIES, 0.12),
      contraindications: pickOptionalValue(CONTRAINDICATIONS, 0.06),
      notes: pickOptionalValue(NOTES, 0.3),
      ...FIXED_CLIENTS[index],
    });
  });
}
