import { useState, type ReactNode } from 'react';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';

export function SignInFlow({ expiredEmail }: { expiredEmail: string | null }): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: expiredEmail ?? '', isCodeSent: false });

  if (isCodeSent) return <CodeScreen email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailScreen
      initialEmail={email}
      isSessionExpired={expiredEmail !== null}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
