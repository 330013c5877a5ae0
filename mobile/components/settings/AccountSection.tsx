import { useState, type ReactNode } from 'react';
import { useAuthService } from '../../contexts/AuthContext';
import { useSession } from '../../contexts/SessionContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { describeLocalOnlyData } from '../../lib/domain/backup';
import { getBackupStatus } from '../../lib/repositories/backupStatus';
import { requestConfirmation, type ConfirmationOptions } from '../../lib/stores/confirmationStore';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { DeleteAccountDialog } from './DeleteAccountDialog';

function buildSignOutConfirmation(localOnlyData: string | null): ConfirmationOptions {
  if (localOnlyData === null) {
    return {
      title: 'Sign out?',
      message: 'Everything is backed up. You’ll need an emailed code to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Not everything is backed up',
    message: `Only on this phone: ${localOnlyData}. All of it stays here until you sign in to this account again.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function AccountSection(): ReactNode {
  const session = useSession();
  const authService = useAuthService();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const [confirmSignOut] = useAsyncHandler(async () => {
    const localOnlyData = describeLocalOnlyData(await getBackupStatus(session.database));
    if (await requestConfirmation(buildSignOutConfirmation(localOnlyData))) await authService.signOut();
  });

  return (
    <>
      <SectionHeader title={session.email} />
      <RowGroup>
        <Row icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
        <Row
          icon="trash-outline"
          title="Delete account"
          titleColor="danger"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowGroup>
      {isDeleteDialogOpen && (
        <DeleteAccountDialog
          deleteAccount={() => authService.deleteAccount(session)}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
