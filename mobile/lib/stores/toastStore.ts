import { create } from 'zustand';
import type { IconName } from '../../components/ui/Icon';

const TOAST_DURATION_MS = 5_000;

interface ToastOptions {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface Toast extends ToastOptions {
  id: number;
  /** A deadline instead of a duration, because Android pauses timers in the background. */
  expirationTime: number;
}

/** Oldest first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** The number of floating buttons on the focused screen. */
export const useFloatingButtonCount = create<number>(() => 0);

let lastToastId = 0;

/** Replaces the visible toasts, except those with an action: each undo stays available for its full duration. */
export function showToast(options: ToastOptions): void {
  lastToastId += 1;
  const toast = { ...options, id: lastToastId, expirationTime: Date.now() + TOAST_DURATION_MS };
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter(({ action }) => action), toast] }));
}

export function dismissToast(toastId: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== toastId) }));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}

export function showErrorToast(message: string): void {
  showToast({ message, icon: 'alert-circle-outline', isError: true });
}

/** Reports a failed local write to the user and to the console. */
export function reportSaveFailure(error: unknown): void {
  console.error('Local write failed', error);
  showErrorToast('Couldn’t save. Check that this phone has free space, then try again.');
}

export function showUndoToast(
  message: string,
  undoChange: () => Promise<unknown>,
  icon: IconName = 'trash-outline',
): void {
  showToast({ message, icon, action: { label: 'Undo', onPress: () => void undoChange().catch(reportSaveFailure) } });
}
