import { format } from 'date-fns';
import { getFirstName } from './clientLabels';

export const DEFAULT_REMINDER_TEMPLATE =
  'Hi {first name}, a reminder of your appointment on {date} at {time}. If you can’t make it, please let me know.';

export const REMINDER_PLACEHOLDERS = ['{first name}', '{full name}', '{date}', '{time}', '{procedures}'];

const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;

interface ReminderDetails {
  clientName: string;
  start: Date;
  procedureNames: string[];
}

export function findUnknownPlaceholder(template: string): string | undefined {
  return template
    .match(PLACEHOLDER_PATTERN)
    ?.find((placeholder) => !REMINDER_PLACEHOLDERS.includes(placeholder.toLowerCase()));
}

/** An empty `template` means the default one. Placeholders ignore case, and inserted values are not scanned again. */
export function fillReminderTemplate(
  template: string,
  { clientName, start, procedureNames }: ReminderDetails,
  formatTime: (date: Date) => string,
): string {
  const values: Record<string, string> = {
    '{first name}': getFirstName(clientName),
    '{full name}': clientName,
    '{date}': format(start, 'EEEE, d MMMM'),
    '{time}': formatTime(start),
    '{procedures}': procedureNames.join(', '),
  };
  const text = template || DEFAULT_REMINDER_TEMPLATE;
  return text.replace(PLACEHOLDER_PATTERN, (placeholder) => values[placeholder.toLowerCase()] ?? placeholder);
}

/** Inserts at `cursorIndex`, after a space unless one precedes it. The returned cursor follows the placeholder. */
export function insertPlaceholder(
  template: string,
  cursorIndex: number,
  placeholder: string,
): { text: string; cursorIndex: number } {
  const precedingText = template.slice(0, cursorIndex);
  const prefix = precedingText + (/\S$/.test(precedingText) ? ' ' : '') + placeholder;
  return { text: prefix + template.slice(cursorIndex), cursorIndex: prefix.length };
}
