import type { ReactNode } from 'react';
import { answerConfirmation, useConfirmation } from '../../lib/stores/confirmationStore';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Renders the dialog of `requestConfirmation`. */
export function ConfirmationHost(): ReactNode {
  const request = useConfirmation((state) => state.request);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <Dialog title={title} message={message} onDismiss={() => answerConfirmation(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => answerConfirmation(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answerConfirmation(false)} />
    </Dialog>
  );
}
