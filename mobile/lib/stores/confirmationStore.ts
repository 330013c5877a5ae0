import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().request?.resolve(isConfirmed);
  useConfirmation.setState({ request: null });
}

/** Shows a dialog and resolves with the user's answer. It cancels a confirmation that is still open. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
