import { randomUUID } from 'node:crypto';
import { createFormatters } from '../../lib/domain/locale';
import { DEFAULT_SETTINGS } from '../../lib/repositories/settings';

export const formatters = createFormatters(
  { languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.', uses24HourClock: true, weekStartsOn: 1 },
  'EUR',
);

/** A local time in March 2027. The 17th is a Wednesday. */
export function buildTime(timeOfDay, dayOfMonth = 17) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return new Date(2027, 2, dayOfMonth, hours, minutes);
}

export function buildInstant(timeOfDay, dayOfMonth = 17) {
  return buildTime(timeOfDay, dayOfMonth).toISOString();
}

/** 09:00 to 18:00 on every day, in 30-minute slots. */
export function buildSettings(overrides = {}) {
  return { ...DEFAULT_SETTINGS, currency: 'EUR', ...overrides };
}

export function buildWeekdayHours(weekday, overrides = {}) {
  return { weekday, isDayOff: false, workStart: '09:00', workEnd: '18:00', ...overrides };
}

export function buildAppointment(timeOfDay, durationMin, overrides = {}) {
  const defaults = { id: randomUUID(), clientName: 'Anna Petrova', status: 'scheduled', price: 80 };
  return { ...defaults, start: buildInstant(timeOfDay), durationMin, ...overrides };
}
