import type { ContactPhone } from '../adapters/contacts';
import type { ClientDetails } from './buildClient';
import { formatHeaderLabel, splitValues, type TableColumns } from './tableColumns';

/** Google puts "Phone 1 - Label" (formerly "Phone 1 - Type") before "Phone 1 - Value". */
const PHONE_LABEL_HEADER_PATTERN = /^phone.*(label|type)$/i;

function containsWords(text: string, words: string): boolean {
  return words !== '' && ` ${text.toLowerCase().replaceAll(',', ' ')} `.includes(` ${words.toLowerCase()} `);
}

/** Beside only a first or only a last name, a "Name" column can hold the other part: "Name, Surname", "Vorname, Name". */
function readName(cells: string[], { readText }: TableColumns): string {
  const name = readText(cells, 'name');
  const firstName = readText(cells, 'firstName');
  const middleName = readText(cells, 'middleName');
  const lastName = readText(cells, 'lastName');
  const hasBothParts = firstName !== '' && lastName !== '';
  if (name !== '' && (hasBothParts || containsWords(name, firstName || lastName))) return name;
  const parts = firstName ? [firstName, middleName, lastName || name] : [name, middleName, lastName];
  return parts.filter(Boolean).join(' ');
}

function readPhones(cells: string[], columns: TableColumns): ContactPhone[] {
  return columns.listColumns('phone').flatMap(({ index, header }) => {
    const text = cells[index];
    if (!text) return [];
    const hasLabelColumn = PHONE_LABEL_HEADER_PATTERN.test(columns.all[index - 1]?.header ?? '');
    const label = hasLabelColumn ? (cells[index - 1] ?? '') : formatHeaderLabel(header);
    // Google marks the preferred number's label with "* ". An apostrophe keeps a leading zero in a spreadsheet.
    return splitValues(text).map((number) => ({
      number: number.replace(/^'/, ''),
      label: label.replace(/^\* /, ''),
      isPreferred: label.startsWith('* '),
    }));
  });
}

export function readClientCells(cells: string[], columns: TableColumns): ClientDetails {
  return {
    name: readName(cells, columns),
    phones: readPhones(cells, columns),
    // Their columns are among the extra ones.
    emails: [],
    addresses: [],
    birthday: columns.readText(cells, 'birthDate'),
    skinType: columns.readText(cells, 'skinType'),
    allergies: columns.readText(cells, 'allergies'),
    contraindications: columns.readText(cells, 'contraindications'),
    photoConsentAt: columns.readText(cells, 'photoConsentAt'),
    notes: columns.readText(cells, 'notes'),
    extraLines: columns.readExtraLines(cells),
  };
}
