import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { calculateAge } from '../../lib/domain/birthdays';
import { SKIN_TYPE_LABELS } from '../../lib/domain/clientLabels';
import { joinDetails } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import type { Client } from '../../types/records';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import type { MessageDraft } from './clientListActions';
import { ContactButtons } from './ContactButtons';
import { MessageSheet } from './MessageSheet';

/** A longer name gets a line of its own, because the buttons leave it too little width. */
const MAX_INLINE_NAME_LENGTH = 22;

export function ClientIdentity({ client }: { client: Client }): ReactNode {
  const { name, phone, birthDate, skinType } = client;
  const today = useStartOfToday();
  const [messageDraft, setMessageDraft] = useState<MessageDraft | null>(null);
  const details = joinDetails(
    birthDate && String(calculateAge(birthDate, today)),
    skinType && `${SKIN_TYPE_LABELS[skinType]} skin`,
  );

  const isNameInline = name.length <= MAX_INLINE_NAME_LENGTH;
  const heading = (
    <Text role="heading" variant="heading">
      {name}
    </Text>
  );

  return (
    <>
      {!isNameInline && heading}
      <View style={styles.identity}>
        <Avatar name={name} isLarge />
        <View style={styles.texts}>
          {isNameInline && heading}
          {details !== '' && (
            <Text variant="caption" color="secondaryText">
              {details}
            </Text>
          )}
          <Text selectable variant="caption" color="secondaryText">
            {phone || 'No phone number'}
          </Text>
        </View>
        <ContactButtons name={name} phone={phone} onComposeMessage={setMessageDraft} />
        {messageDraft && <MessageSheet {...messageDraft} onClose={() => setMessageDraft(null)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, marginLeft: spacing.xs },
});
