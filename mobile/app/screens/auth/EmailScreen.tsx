import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { SignInFailureBanner } from '../../../components/auth/SignInFailureBanner';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Text } from '../../../components/ui/Text';
import { useAuthService } from '../../../contexts/AuthContext';
import { useSignInRequest } from '../../../hooks/useSignInRequest';
import { emailFormSchema } from '../../../lib/forms/emailForm';

const SESSION_EXPIRED_MESSAGE = { title: 'Please sign in again.', text: 'Your work is still on this phone.' };

interface EmailScreenProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailScreen({ initialEmail, isSessionExpired, onCodeSent }: EmailScreenProps): ReactNode {
  const authService = useAuthService();
  const { runRequest, isRunning, failure, retryRequest, clearFailure } = useSignInRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(({ email }) =>
    runRequest(async () => {
      await authService.requestCode(email);
      onCodeSent(email);
    }),
  );

  return (
    <AuthLayout
      title="Your whole practice, in your pocket."
      message="Appointments, client records, results and money. Private to you, and it works offline."
    >
      {isSessionExpired && <Banner color="info" icon="information-circle" messages={[SESSION_EXPIRED_MESSAGE]} />}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={clearFailure}
        onSubmitEditing={() => submitEmail()}
      />
      {failure && <SignInFailureBanner failure={failure} onRetry={retryRequest} />}
      <Button label="Send code" isLoading={isRunning} onPress={submitEmail} />
      <Text variant="caption" color="secondaryText" isCentered>
        We’ll email you a six-digit code. No password needed.
      </Text>
    </AuthLayout>
  );
}
