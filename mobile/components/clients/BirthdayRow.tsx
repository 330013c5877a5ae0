import type { ReactNode } from 'react';
import type { Birthday } from '../../lib/domain/birthdays';
import { buildBirthdayMessage, describeBirthday } from '../../lib/domain/clientLabels';
import type { ClientSummary } from '../../lib/repositories/clientSummaries';
import { IconButton } from '../ui/IconButton';
import { RowWithActions } from '../ui/RowWithActions';
import { ClientRow } from './ClientRow';
import type { ClientListActions } from './clientListActions';

interface BirthdayRowProps {
  client: ClientSummary;
  birthday: Birthday;
  actions: ClientListActions;
}

export function BirthdayRow({ client, birthday, actions }: BirthdayRowProps): ReactNode {
  const { name, phone } = client;
  const messageButton = phone ? (
    <IconButton
      icon="gift-outline"
      label={`Send birthday wishes to ${name}`}
      onPress={() => actions.composeMessage({ title: 'Birthday wishes', phone, message: buildBirthdayMessage(name) })}
    />
  ) : null;
  return (
    <RowWithActions actions={messageButton}>
      <ClientRow client={client} subtitle={describeBirthday(birthday)} isChevronHidden onOpen={actions.openClient} />
    </RowWithActions>
  );
}
