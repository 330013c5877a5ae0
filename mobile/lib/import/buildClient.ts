import type { SkinType } from '../../types/records';
import type { ContactDetails, ContactPhone } from '../adapters/contacts';
import { findAllergyMention } from './allergyMentions';
import { parseBirthday, type DateOrder } from './birthDates';
import { buildExcerpt, isMissingValue, parseLabel, parseName, parseText } from './cellText';
import type { RecordResult } from './importTypes';
import { formatPhoneLine, isValidPhone, selectMainPhone } from './phones';

/** A contact, with the text of the fields that only a spreadsheet has. */
export interface ClientDetails extends ContactDetails {
  skinType?: string;
  allergies?: string;
  contraindications?: string;
  photoConsentAt?: string;
  extraLines?: string[];
}

/** Collects the values that fit no field. */
interface Remarks {
  noteLines: string[];
  warnings: string[];
}

const SKIN_TYPE_PATTERNS: [SkinType, RegExp][] = [
  ['normal', /^(normale?|нормальная)( skin)?$/i],
  ['dry', /^(dry|trocken|sèche|seca|сухая)( skin)?$/i],
  ['oily', /^(oily|fettig|grasse|grasa|жирная)( skin)?$/i],
  ['combination', /^(combination|combined|combo|mixed|mischhaut|mixt[ae]|комбинированная)( skin)?$/i],
  ['sensitive', /^(sensitive|empfindlich|sensible|чувствительная)( skin)?$/i],
];

/** A cell that says only that there is nothing. "Unknown" and "?" are kept, because they call for a question. */
const NO_HEALTH_WARNING_PATTERN =
  /^([-–—]+|no|nil|none( known)?|nkd?a|#?n\/?a|nan|null|no (known )?(allergies|contraindications)|keine|нет)\.?$/i;

/** Any text in a health field shows the client's red warning. */
function readHealthText(text: string, fieldLabel: string): string {
  return NO_HEALTH_WARNING_PATTERN.test(text) ? '' : parseText([text], fieldLabel);
}

function appendValueToNotes(fieldLabel: string, text: string, remarks: Remarks): void {
  if (isMissingValue(text)) return;
  remarks.noteLines.push(`${fieldLabel}: ${text}`);
  remarks.warnings.push(`${fieldLabel} “${buildExcerpt(text)}” isn’t recognised, so it goes to the notes`);
}

function readPhone(phones: ContactPhone[], remarks: Remarks): string | null {
  const mainPhone = selectMainPhone(phones);
  for (const phone of phones) {
    if (!isValidPhone(phone)) appendValueToNotes('Phone', phone.number, remarks);
    else if (phone.number !== mainPhone?.number) remarks.noteLines.push(formatPhoneLine(phone));
  }
  return parseLabel(mainPhone?.number ?? '', 'Phone');
}

function readBirthDate(text: string, dateOrder: DateOrder | null, today: Date, remarks: Remarks): string | null {
  if (isMissingValue(text)) return null;
  const birthday = parseBirthday(text, dateOrder, today);
  if (birthday && 'birthDate' in birthday) return birthday.birthDate;
  if (birthday) remarks.noteLines.push(`Birthday: ${birthday.dayAndMonth}`);
  else appendValueToNotes('Birth date', text, remarks);
  return null;
}

function readSkinType(text: string, remarks: Remarks): SkinType | null {
  const skinType = SKIN_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  if (skinType === null) appendValueToNotes('Skin type', text, remarks);
  return skinType;
}

/** Consent is never inferred: only the exact instant that the export writes counts. */
function readPhotoConsent(text: string, remarks: Remarks): { photoConsentAt?: string } {
  if (/^2\d{3}-/.test(text) && new Date(text).toJSON() === text) return { photoConsentAt: text };
  appendValueToNotes('Photo consent', text, remarks);
  return {};
}

/** Throws `ImportError` if `details` cannot become a valid client. */
export function buildClient(details: ClientDetails, dateOrder: DateOrder | null, today: Date): RecordResult {
  const { skinType = '', allergies = '', contraindications = '', photoConsentAt = '', extraLines = [] } = details;
  const remarks: Remarks = { noteLines: [], warnings: [] };
  const profile = {
    name: parseName(details.name),
    phone: readPhone(details.phones, remarks),
    birthDate: readBirthDate(details.birthday, dateOrder, today, remarks),
    skinType: readSkinType(skinType, remarks),
    allergies: readHealthText(allergies, 'Allergies'),
    contraindications: readHealthText(contraindications, 'Contraindications'),
    ...readPhotoConsent(photoConsentAt, remarks),
  };

  const freeText = parseText([details.notes, ...extraLines], 'Notes');
  const emailLines = details.emails.filter(Boolean).map((email) => `Email: ${email}`);
  const addressLines = details.addresses.filter(Boolean).map((address) => `Address: ${address}`);
  const notes = parseText([freeText, ...remarks.noteLines, ...emailLines, ...addressLines], 'Notes');
  const mention = findAllergyMention(freeText);

  return {
    record: { recordType: 'client', fields: { ...profile, notes } },
    warnings: remarks.warnings,
    allergyMention: mention && !profile.allergies.includes(mention) ? mention : undefined,
  };
}
