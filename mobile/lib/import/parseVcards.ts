import VCard from 'vcf';
import { mapInChunks } from '../../utils/chunks';
import type { ContactDetails, ContactPhone } from '../adapters/contacts';
import { buildExcerpt, normalizeLineBreaks } from './cellText';
import { assertRowCount } from './importLimits';
import type { ContactRow, ContactSource, SkippedRow } from './importTypes';

/** The library assigns a property's parameters to the property itself. */
type Property = VCard.Property & { type?: string | string[]; encoding?: string; pref?: string };

const CARD_START_PATTERN = /^[ \t\ufeff]*BEGIN:VCARD[ \t]*$/im;
const CARD_BODY_PATTERN = /^[^]*\nEND:VCARD/i;
/** In version 2.1, "=" at the end of a line continues a quoted-printable value. The library does not unfold it. */
const SOFT_WRAPPED_PATTERN = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(?:.*=\n)+/gim;

export function isVcardText(text: string): boolean {
  return CARD_START_PATTERN.test(text.slice(0, 1000));
}

function listProperties(card: VCard, name: string): Property[] {
  return [card.data[name] ?? []].flat();
}

/** Throws `URIError` if quoted-printable bytes are not UTF-8. */
function decodeValue(property: Property): string {
  const value = property.valueOf() ?? '';
  if (!/quoted-printable/i.test(`${property.encoding} ${property.type}`)) return value;
  const decodedValue = value.replace(/(?:=[\da-f]{2})+/gi, (bytes) => decodeURIComponent(bytes.replaceAll('=', '%')));
  return normalizeLineBreaks(decodedValue);
}

function unescapeText(text: string): string {
  return text.replace(/\\([n,;:"\\])/gi, (_, character: string) => character.replace(/n/i, '\n')).trim();
}

function readText(property: Property): string {
  return unescapeText(decodeValue(property));
}

/** Splits a structured value at its unescaped semicolons. */
function readComponents(property: Property): string[] {
  const components = `${decodeValue(property)};`.match(/(?:\\.|[^;])*;/g) ?? [];
  return components.map((component) => unescapeText(component.slice(0, -1)));
}

function readName(card: VCard): string {
  const formattedName = listProperties(card, 'fn').map(readText).find(Boolean);
  if (formattedName) return formattedName;
  const [lastName, firstName, middleName, prefix, suffix] = listProperties(card, 'n').flatMap(readComponents);
  return [prefix, firstName, middleName, lastName, suffix].filter(Boolean).join(' ');
}

function readPhone(property: Property): ContactPhone {
  const types = [property.type ?? []].flat().map((type) => type.replaceAll('"', ''));
  return {
    number: readText(property).replace(/^tel:/i, ''),
    label: types.filter((type) => type !== 'pref' && type !== 'voice').join(' '),
    isPreferred: types.includes('pref') || property.pref === '1',
  };
}

function readContact(card: VCard): ContactDetails {
  return {
    name: readName(card),
    phones: listProperties(card, 'tel').map(readPhone),
    emails: listProperties(card, 'email').map(readText),
    addresses: listProperties(card, 'adr').map((address) => readComponents(address).filter(Boolean).join(', ')),
    birthday: listProperties(card, 'bday').map(readText)[0] ?? '',
    notes: [...new Set(listProperties(card, 'note').map(readText))].join('\n'),
  };
}

/** `cardText` is what follows a BEGIN line. */
function parseCard(cardText: string, index: number): ContactRow | SkippedRow {
  const rowNumber = index + 1;
  const body = CARD_BODY_PATTERN.exec(cardText)?.[0] ?? '';
  const unfoldedBody = body.replace(SOFT_WRAPPED_PATTERN, (lines) => lines.replaceAll('=\n', ''));
  try {
    const card = new VCard().parse(`BEGIN:VCARD${unfoldedBody}`.replace(/\n+/g, VCard.EOL));
    return { rowNumber, contact: readContact(card) };
  } catch (error) {
    const reason =
      error instanceof URIError
        ? 'Not saved as UTF-8. Export it again as vCard 3.0 or 4.0'
        : 'Incomplete or damaged. Export it again';
    return { rowNumber, excerpt: buildExcerpt(/^(?:FN|TEL[^:]*):(.*)/im.exec(cardText)?.[1] ?? ''), reason };
  }
}

/** `text` has "\n" line breaks. Each card is parsed alone, so that a damaged one does not fail the file. */
export async function parseVcards(text: string): Promise<ContactSource> {
  const cardTexts = text
    .replace(/^(END:VCARD)(?=.*BEGIN:VCARD)/gim, '$1\n')
    .split(CARD_START_PATTERN)
    .slice(1);
  assertRowCount(cardTexts.length, 'contact');
  return { kind: 'contacts', rows: await mapInChunks(cardTexts, parseCard) };
}
