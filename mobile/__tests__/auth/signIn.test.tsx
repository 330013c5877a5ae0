import { render, screen, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../app/AppProviders';
import { OrphanedDataScreen } from '../../app/screens/auth/OrphanedDataScreen';
import { SignInFlow } from '../../app/screens/auth/SignInFlow';
import { AuthContext } from '../../contexts/AuthContext';
import { ApiError } from '../../lib/api/apiError';
import { createTestAdapters } from '../support/testAdapters';

const authService = { requestCode: jest.fn(async () => {}), signIn: jest.fn(async () => {}) };

async function submitEmail(email) {
  render(
    <AppProviders adapters={createTestAdapters()}>
      <AuthContext value={authService}>
        <SignInFlow expiredEmail={null} />
      </AuthContext>
    </AppProviders>,
  );
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('a malformed address sends no request', async () => {
  await submitEmail('anna@');

  expect(await screen.findByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
  expect(authService.requestCode).not.toHaveBeenCalled();
});

test('an autofilled code signs in with the normalized address', async () => {
  await submitEmail(' Anna@Example.com ');

  await userEvent.paste(await screen.findByLabelText('Six-digit code'), '482913');

  expect(authService.signIn.mock.calls).toEqual([['anna@example.com', '482913']]);
});

test.each([
  [new ApiError('expired_code', 'expired'), /That code has expired/],
  [new ApiError('rate_limited', 'rate limited', 7200), /Try again in 2 hours/],
])('%s is explained', async (error, expectedMessage) => {
  authService.signIn.mockRejectedValueOnce(error);
  await submitEmail('anna@example.com');

  await userEvent.paste(await screen.findByLabelText('Six-digit code'), '482913');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test('orphaned data is erased only after a confirmation', async () => {
  const eraseData = jest.fn(async () => {});
  render(
    <AppProviders adapters={createTestAdapters()}>
      <OrphanedDataScreen adoptData={jest.fn()} eraseData={eraseData} />
    </AppProviders>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Erase it' }));
  expect(eraseData).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Erase everything' }));
  expect(eraseData).toHaveBeenCalledTimes(1);
});
