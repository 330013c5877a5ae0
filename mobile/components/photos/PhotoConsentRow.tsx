import type { ReactNode } from 'react';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDatabaseAction } from '../../hooks/useDatabaseAction';
import { formatFullDate } from '../../lib/domain/dates';
import { setPhotoConsent } from '../../lib/repositories/photos';
import { requestConfirmation } from '../../lib/stores/confirmationStore';
import type { Client } from '../../types/records';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';

/** Renders nothing without a recorded consent. */
export function PhotoConsentRow({ client }: { client: Client }): ReactNode {
  const saveConsent = useDatabaseAction(setPhotoConsent);
  const [withdrawConsent] = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw consent?',
      message: 'You’ll be asked again before the next share. Images you already shared stay where you sent them.',
      confirmLabel: 'Yes, withdraw',
      isDestructive: true,
    });
    if (isConfirmed) await saveConsent(client.id, false);
  });

  if (client.photoConsentAt === null) return null;
  return (
    <Row
      icon="shield-checkmark-outline"
      title="Photo sharing"
      subtitle={`Agreed on ${formatFullDate(new Date(client.photoConsentAt))}`}
      trailing={
        <TextButton label="Withdraw" accessibilityLabel="Withdraw consent" color="danger" onPress={withdrawConsent} />
      }
    />
  );
}
