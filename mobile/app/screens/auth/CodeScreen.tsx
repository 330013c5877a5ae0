import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { CODE_LENGTH, CodeInput } from '../../../components/auth/CodeInput';
import { ResendButton } from '../../../components/auth/ResendButton';
import { SignInFailureBanner } from '../../../components/auth/SignInFailureBanner';
import { Button } from '../../../components/ui/Button';
import { TextButton } from '../../../components/ui/TextButton';
import { useAuthService } from '../../../contexts/AuthContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useSignInRequest } from '../../../hooks/useSignInRequest';
import { showToast } from '../../../lib/stores/toastStore';

interface CodeScreenProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeScreen({ email, onChangeEmail }: CodeScreenProps): ReactNode {
  const authService = useAuthService();
  const { runRequest, isRunning, failure, retryRequest, clearFailure } = useSignInRequest();
  const [code, setCode] = useState('');
  const [codeSentTime, setCodeSentTime] = useState(() => Date.now());
  const isCodeRefused = failure?.isRetryable === false;
  useBackHandler(onChangeEmail);

  function verifyCode(completeCode: string): void {
    runRequest(() => authService.signIn(email, completeCode));
  }

  function changeCode(digits: string): void {
    // Digits that follow a complete code start a new one, so a refused code need not be deleted first.
    const isReplacement = code.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(code);
    const nextCode = (isReplacement ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
    setCode(nextCode);
    clearFailure();
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode(): void {
    runRequest(async () => {
      await authService.requestCode(email);
      setCode('');
      setCodeSentTime(Date.now());
      showToast({ message: 'A new code is on its way', icon: 'mail-outline' });
    });
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`Enter the six-digit code we sent to ${email}. It works for 10 minutes.`}
    >
      <CodeInput code={code} hasError={isCodeRefused} onChangeDigits={changeCode} />
      {failure && <SignInFailureBanner failure={failure} onRetry={retryRequest} />}
      <Button
        label="Sign in"
        isLoading={isRunning}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <TextButton label="Change email" onPress={onChangeEmail} />
        <ResendButton codeSentTime={isCodeRefused ? null : codeSentTime} onPress={resendCode} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
