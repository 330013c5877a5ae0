import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormatters, useSettings } from '../../contexts/SettingsContext';
import { useAccountSetup } from '../../hooks/useAccountSetup';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDatabaseAction } from '../../hooks/useDatabaseAction';
import { parseTimeOfDay } from '../../lib/domain/dates';
import { updateSettings } from '../../lib/repositories/settings';
import { requestConfirmation } from '../../lib/stores/confirmationStore';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { CurrencyPickerSheet } from './CurrencyPickerSheet';
import { SlotLengthSheet } from './SlotLengthSheet';

export function PracticeSection(): ReactNode {
  const navigation = useNavigation();
  const { currency, workStart, workEnd, slotMinutes } = useSettings();
  const { formatTimeRange } = useFormatters();
  const isDownloading = useAccountSetup().data?.stage === 'downloading';
  const saveSettings = useDatabaseAction(updateSettings);
  const [openSheet, setOpenSheet] = useState<'currency' | 'slotLength' | null>(null);

  const [changeCurrency] = useAsyncHandler(async (nextCurrency: string) => {
    if (nextCurrency === currency) return;
    const isConfirmed = await requestConfirmation({
      title: `Change to ${nextCurrency}?`,
      message: `Amounts are relabelled, not converted: 100 ${currency} becomes 100 ${nextCurrency}, in past visits too.`,
      confirmLabel: 'Change currency',
    });
    if (isConfirmed) await saveSettings({ currency: nextCurrency });
  });

  if (isDownloading) return <Skeleton isCompact />;
  const workingHours = formatTimeRange(parseTimeOfDay(workStart), parseTimeOfDay(workEnd));
  return (
    <>
      <SectionHeader title="Practice" />
      <RowGroup>
        <Row
          icon="cash-outline"
          title="Currency"
          value={currency}
          hasChevron
          onPress={() => setOpenSheet('currency')}
        />
        <Row
          icon="time-outline"
          title="Working hours"
          value={workingHours}
          hasChevron
          onPress={() => navigation.navigate('WorkingHours')}
        />
        <Row icon="sunny-outline" title="Time off" hasChevron onPress={() => navigation.navigate('TimeOff')} />
        <Row
          icon="grid-outline"
          title="Slot length"
          value={`${slotMinutes} min`}
          hasChevron
          onPress={() => setOpenSheet('slotLength')}
        />
        <Row
          icon="chatbubble-outline"
          title="Reminder message"
          hasChevron
          onPress={() => navigation.navigate('ReminderTemplate')}
        />
      </RowGroup>
      {openSheet === 'currency' && (
        <CurrencyPickerSheet currencyCode={currency} onSelect={changeCurrency} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'slotLength' && (
        <SlotLengthSheet slotMinutes={slotMinutes} onSave={saveSettings} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
