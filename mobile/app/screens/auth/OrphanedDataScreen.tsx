import type { ReactNode } from 'react';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/ui/Button';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import type { OrphanedDataActions } from '../../../lib/auth/authService';
import { requestConfirmation } from '../../../lib/stores/confirmationStore';

export function OrphanedDataScreen({ adoptData, eraseData }: OrphanedDataActions): ReactNode {
  const [restorePractice, isRestoring] = useAsyncHandler(adoptData);
  const [confirmErasure, isErasing] = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Erase it from this phone?',
      message: 'These clients, visits and photos have no backup. This can’t be undone.',
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (isConfirmed) await eraseData();
  });

  return (
    <AuthLayout
      title="Restore your practice?"
      message="This phone still holds your earlier practice, whose backup was deleted or lost. You can back it up again, or erase it."
    >
      <Button
        label="Restore from this phone"
        icon="cloud-upload-outline"
        isLoading={isRestoring}
        isDisabled={isErasing}
        onPress={restorePractice}
      />
      <Button
        label="Erase it"
        variant="secondary"
        isLoading={isErasing}
        isDisabled={isRestoring}
        onPress={confirmErasure}
      />
    </AuthLayout>
  );
}
