import type { ReactNode } from 'react';
import { useContactLinks } from '../../hooks/useContactLinks';
import { IconButton } from '../ui/IconButton';
import type { MessageDraft } from './clientListActions';

interface ContactButtonsProps {
  name: string;
  phone: string | null;
  onComposeMessage(draft: MessageDraft): void;
}

/** Renders nothing without a phone number. */
export function ContactButtons({ name, phone, onComposeMessage }: ContactButtonsProps): ReactNode {
  const { openCall } = useContactLinks();
  if (!phone) return null;

  const title = `Message ${name}`;
  return (
    <>
      <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => openCall(phone)} />
      <IconButton
        icon="chatbubble-outline"
        label={title}
        onPress={() => onComposeMessage({ title, phone, message: '' })}
      />
    </>
  );
}
