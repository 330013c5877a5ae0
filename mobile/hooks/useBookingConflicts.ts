import { useFormatters, useSettings } from '../contexts/SettingsContext';
import type { BookingTime } from '../lib/domain/booking';
import { formatConflict } from '../lib/domain/conflicts';
import { formatShortDate } from '../lib/domain/dates';
import { checkBooking, type Occurrence } from '../lib/repositories/schedule';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';

const MAX_LISTED_CONFLICT_COUNT = 5;

/** Empty while `bookingTime` is undefined. */
export function useOccurrences(bookingTime: BookingTime | undefined, excludedId?: string): Occurrence[] {
  const settings = useSettings();
  const { data: occurrences } = useDatabaseQuery({
    queryKey: ['occurrences', bookingTime, settings, excludedId],
    tables: ['appointments', 'clients', 'timeOff'],
    runQuery: async (database) => (bookingTime ? checkBooking(database, bookingTime, settings, excludedId) : []),
    keepsPreviousData: true,
  });
  return occurrences ?? [];
}

interface ConflictCheck {
  bookingTime: BookingTime;
  excludedId?: string;
  /** The verb of the dialog's button, such as "Book". */
  actionLabel: string;
}

/** The returned function resolves with true when the time has no conflict, or the user accepts its conflicts. */
export function useConflictConfirmation(): (check: ConflictCheck) => Promise<boolean> {
  const settings = useSettings();
  const formatters = useFormatters();
  const listOccurrences = useDatabaseAction(checkBooking);

  return async ({ bookingTime, excludedId, actionLabel }) => {
    const occurrences = await listOccurrences(bookingTime, settings, excludedId);
    const lines = occurrences.flatMap(({ start, conflicts }) => {
      const datePrefix = bookingTime.recurrence ? `${formatShortDate(start)}: ` : '';
      return conflicts.map((conflict) => datePrefix + formatConflict(conflict, formatters));
    });
    if (lines.length === 0) return true;

    const listedLines = lines.slice(0, MAX_LISTED_CONFLICT_COUNT);
    if (lines.length > listedLines.length) listedLines.push(`and ${lines.length - listedLines.length} more`);
    return requestConfirmation({
      title: bookingTime.recurrence ? 'Some dates aren’t free' : 'This time isn’t free',
      message: listedLines.join('\n'),
      confirmLabel: `${actionLabel} anyway`,
      cancelLabel: 'Go back',
    });
  };
}
