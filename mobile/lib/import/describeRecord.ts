import { formatFullDate, parseCalendarDate } from '../domain/dates';
import { joinDetails } from '../domain/labels';
import type { Formatters } from '../domain/locale';
import { buildExcerpt } from './cellText';
import type { ImportRecord } from './importTypes';

/** The values that the user checks in the preview, as the app will show them. */
export function describeRecord({ recordType, fields }: ImportRecord, formatters: Formatters): string {
  switch (recordType) {
    case 'client':
      return joinDetails(
        fields.phone,
        fields.birthDate && formatFullDate(parseCalendarDate(fields.birthDate)),
        fields.allergies && `Allergies: ${buildExcerpt(fields.allergies)}`,
      );
    case 'procedure':
      return joinDetails(`${fields.durationMin} min`, formatters.formatMoney(fields.price));
    case 'product':
      return joinDetails(
        fields.unitCost !== null && `${formatters.formatUnitCost(fields.unitCost)} per ${fields.unit}`,
        fields.manufacturer,
        fields.category,
      );
  }
}
