import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useReminder } from '../../hooks/useReminders';
import { formatDateAndTime } from '../../lib/domain/schedule';
import type { Appointment, Client } from '../../types/records';
import { MessageSheet } from '../clients/MessageSheet';
import { Row } from '../ui/Row';

interface SendReminderRowProps {
  appointment: Appointment;
  client: Client;
  onAddPhone(): void;
}

export function SendReminderRow({ appointment, client, onAddPhone }: SendReminderRowProps): ReactNode {
  const formatters = useFormatters();
  const { message, markReminded } = useReminder(appointment, client.name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { remindedAt } = appointment;
  const remindedText = remindedAt ? `Reminded ${formatDateAndTime(new Date(remindedAt), formatters)}` : undefined;
  return (
    <>
      <Row
        icon="chatbubble-outline"
        title="Send reminder"
        subtitle={client.phone ? remindedText : 'Add a phone number first'}
        hasChevron
        onPress={client.phone ? () => setIsSheetOpen(true) : onAddPhone}
      />
      {isSheetOpen && client.phone !== null && (
        <MessageSheet
          title="Send reminder"
          phone={client.phone}
          message={message}
          onOpened={markReminded}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
