import { createContext, useMemo, type ReactNode } from 'react';
import { useDeviceLocale } from './DeviceLocaleContext';
import { createFormatters, type Formatters } from '../lib/domain/locale';
import type { PracticeSettings } from '../types/records';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<PracticeSettings | null>(null);
const FormattersContext = createContext<Formatters | null>(null);

export function SettingsProvider({
  settings,
  children,
}: {
  settings: PracticeSettings;
  children: ReactNode;
}): ReactNode {
  const locale = useDeviceLocale();
  const formatters = useMemo(() => createFormatters(locale, settings.currency), [locale, settings.currency]);
  return (
    <SettingsContext value={settings}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SettingsContext>
  );
}

export function useSettings(): PracticeSettings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Money and time formatters for the account's currency and the phone's locale. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
