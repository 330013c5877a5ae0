import type { Day } from 'date-fns';
import { useCalendars, useLocales, Weekday } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';
import { getDecimalSeparator, type DeviceLocale } from '../lib/domain/locale';
import { useRequiredContext } from './useRequiredContext';

const DeviceLocaleContext = createContext<DeviceLocale | null>(null);

export function DeviceLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const [locale] = useLocales();
  const [calendar] = useCalendars();
  const deviceLocale = useMemo<DeviceLocale>(
    () => ({
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      decimalSeparator: getDecimalSeparator(locale),
      uses24HourClock: calendar.uses24hourClock ?? true,
      weekStartsOn: ((calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day,
    }),
    [locale, calendar],
  );
  return <DeviceLocaleContext value={deviceLocale}>{children}</DeviceLocaleContext>;
}

export function useDeviceLocale(): DeviceLocale {
  return useRequiredContext(DeviceLocaleContext, 'DeviceLocaleContext');
}
