import type { ReactNode } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { TextButton } from '../ui/TextButton';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  /** When the current code was sent; null when it is no longer usable, which removes the delay. */
  codeSentTime: number | null;
  onPress(): void;
}

/** The delay gives the email time to arrive: a new code invalidates the previous one. */
export function ResendButton({ codeSentTime, onPress }: ResendButtonProps): ReactNode {
  const elapsedMs = Math.max(0, useCurrentTime(1000).getTime() - (codeSentTime ?? 0));
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(elapsedMs / 1000);
  const isDelayed = remainingSeconds > 0;
  return (
    <TextButton
      label={isDelayed ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      isDisabled={isDelayed}
      onPress={onPress}
    />
  );
}
