import { LINE_MERGED_FIELDS, rebaseLineEdit } from './lineEdits';
import type { FieldValues } from './timestampRules';

/** The entries of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends FieldValues>(
  values: Values,
  initialValues: FieldValues,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([fieldName, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(initialValues[fieldName]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** The changes that a form makes to `storedValues`, which sync may have updated since the form read `initialValues`. */
export function computeFormChanges(
  values: FieldValues,
  initialValues: FieldValues,
  storedValues: FieldValues,
): FieldValues {
  const changes = pickChangedFields(values, initialValues);
  for (const fieldName of LINE_MERGED_FIELDS.filter((name) => name in changes)) {
    changes[fieldName] = rebaseLineEdit(
      String(initialValues[fieldName]),
      String(values[fieldName]),
      String(storedValues[fieldName]),
    );
  }
  return changes;
}
