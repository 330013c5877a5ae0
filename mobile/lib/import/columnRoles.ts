import type { ImportType } from './importTypes';

const CLIENT_ROLE_LABELS = {
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  phone: 'Phone',
  birthDate: 'Birth date',
  skinType: 'Skin type',
  allergies: 'Allergies',
  contraindications: 'Contraindications',
  photoConsentAt: 'Photo consent',
  notes: 'Notes',
  extra: 'Add to notes',
  ignored: 'Don’t import',
};

const PROCEDURE_ROLE_LABELS = {
  name: 'Name',
  durationMin: 'Duration',
  price: 'Price',
  products: 'Products used',
  repeatIntervalDays: 'Repeat interval',
  aftercare: 'Aftercare',
  notes: 'Description',
  extra: 'Add to description',
  ignored: 'Don’t import',
};

const PRODUCT_ROLE_LABELS = {
  name: 'Name',
  manufacturer: 'Manufacturer',
  category: 'Category',
  unit: 'Unit',
  price: 'Unit cost',
  ingredients: 'Active ingredients',
  notes: 'Notes',
  extra: 'Add to notes',
  ignored: 'Don’t import',
};

/** What a column is imported as. An `extra` column is appended to the notes, with its header as a label. */
export type ColumnRole =
  keyof typeof CLIENT_ROLE_LABELS | keyof typeof PROCEDURE_ROLE_LABELS | keyof typeof PRODUCT_ROLE_LABELS;

/** The roles that each record type offers, in display order. */
export const ROLE_LABELS: Record<ImportType, Record<string, string>> = {
  client: CLIENT_ROLE_LABELS,
  procedure: PROCEDURE_ROLE_LABELS,
  product: PRODUCT_ROLE_LABELS,
};

const NAME_ROLES: ColumnRole[] = ['name', 'firstName', 'lastName'];
const REPEATABLE_ROLES: ColumnRole[] = [
  'phone',
  'allergies',
  'contraindications',
  'ingredients',
  'notes',
  'extra',
  'ignored',
];

export function hasNameColumn(columnRoles: ColumnRole[]): boolean {
  return columnRoles.some((role) => NAME_ROLES.includes(role));
}

export function isFieldRole(role: ColumnRole): boolean {
  return role !== 'extra' && role !== 'ignored';
}

/** If only one column can have `role`, the column that had it becomes `extra`. */
export function assignRole(columnRoles: ColumnRole[], columnIndex: number, role: ColumnRole): ColumnRole[] {
  return columnRoles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && !isRepeatableRole(role) ? 'extra' : currentRole;
  });
}

export function isRepeatableRole(role: ColumnRole): boolean {
  return REPEATABLE_ROLES.includes(role);
}
