import type { ReactNode } from 'react';
import { useContactLinks, type MessageChannel } from '../../hooks/useContactLinks';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface MessageSheetProps {
  title: string;
  phone: string;
  /** The prefilled text; the user can edit it in the messaging app. */
  message?: string;
  /** Called once the messaging app has opened. Whether the message was sent is unknown. */
  onOpened?(): void;
  onClose(): void;
}

export function MessageSheet({ title, phone, message = '', onOpened, onClose }: MessageSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { openMessage } = useContactLinks();

  async function openChannel(channel: MessageChannel): Promise<void> {
    if (!(await openMessage(channel, phone, message))) return;
    onOpened?.();
    sheet.closeSheet();
  }

  return (
    <Sheet controller={sheet} title={title}>
      <Text color="secondaryText">To {phone}</Text>
      {message !== '' && (
        <Card>
          <Text>{message}</Text>
        </Card>
      )}
      <FieldRow>
        <Button label="SMS" icon="chatbubble-outline" variant="secondary" onPress={() => openChannel('sms')} />
        <Button label="WhatsApp" icon="logo-whatsapp" variant="secondary" onPress={() => openChannel('whatsApp')} />
      </FieldRow>
    </Sheet>
  );
}
