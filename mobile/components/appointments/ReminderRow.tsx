import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { useContactLinks, type MessageChannel } from '../../hooks/useContactLinks';
import { useReminder } from '../../hooks/useReminders';
import { joinDetails } from '../../lib/domain/labels';
import type { AppointmentSummary } from '../../lib/domain/schedule';
import { sizes, spacing } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Row } from '../ui/Row';

interface ReminderRowProps {
  appointment: AppointmentSummary;
  procedureNames: string;
  onPress(): void;
  onAddPhone(): void;
}

export function ReminderRow({ appointment, procedureNames, onPress, onAddPhone }: ReminderRowProps): ReactNode {
  const { clientName, clientPhone, start, remindedAt } = appointment;
  const { formatTime } = useFormatters();
  const { openMessage } = useContactLinks();
  const { message, markReminded } = useReminder(appointment, clientName);

  async function sendReminder(channel: MessageChannel, phone: string): Promise<void> {
    if (await openMessage(channel, phone, message)) markReminded();
  }

  return (
    <View style={styles.container}>
      <Row
        leading={<Avatar name={clientName} />}
        title={clientName}
        subtitle={joinDetails(formatTime(new Date(start)), procedureNames)}
        trailing={remindedAt !== null && <Badge label="Reminded" color="success" icon="checkmark-circle" />}
        onPress={onPress}
      />
      <ChipGroup style={styles.actions}>
        {clientPhone ? (
          <>
            <Chip
              icon="chatbubble-outline"
              label="SMS"
              accessibilityLabel={`Remind ${clientName} by SMS`}
              onPress={() => sendReminder('sms', clientPhone)}
            />
            <Chip
              icon="logo-whatsapp"
              label="WhatsApp"
              accessibilityLabel={`Remind ${clientName} by WhatsApp`}
              onPress={() => sendReminder('whatsApp', clientPhone)}
            />
          </>
        ) : (
          <Chip
            icon="call-outline"
            label="Add a phone number"
            accessibilityLabel={`Add a phone number for ${clientName}`}
            onPress={onAddPhone}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  actions: { marginLeft: sizes.touchTarget + spacing.md, marginTop: -spacing.sm },
});
