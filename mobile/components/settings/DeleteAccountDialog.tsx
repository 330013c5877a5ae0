import { useState, type ReactNode } from 'react';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { hasErrorCode } from '../../lib/api/apiError';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAccountDialogProps {
  deleteAccount(): Promise<void>;
  onClose(): void;
}

function describeDeletionFailure(error: unknown): string {
  if (hasErrorCode(error, 'unreachable'))
    return 'You’re offline, so your account wasn’t deleted. Connect and try again.';
  return 'We couldn’t confirm that your account was deleted. Try again shortly.';
}

export function DeleteAccountDialog({ deleteAccount, onClose }: DeleteAccountDialogProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [confirmDeletion, isDeleting] = useAsyncHandler(deleteAccount, (error) =>
    setFailureMessage(describeDeletionFailure(error)),
  );

  return (
    <Dialog
      title="Delete your account?"
      message="Every client, visit, photo and payment is erased from this phone and from your backup. This can’t be undone."
      onDismiss={() => !isDeleting && onClose()}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {failureMessage !== null && !isDeleting && (
        <Banner color="danger" icon="alert-circle" messages={[{ text: failureMessage }]} />
      )}
      <Button
        label="Delete everything"
        variant="danger"
        isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isDeleting} onPress={onClose} />
    </Dialog>
  );
}
