import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '../../app/AppProviders';
import { runExternalActivity } from '../../lib/adapters/externalActivity';
import { useAppLock } from '../../lib/stores/appLockStore';
import { confirmDiscard } from '../../lib/stores/confirmationStore';
import { updatePreferences } from '../../lib/stores/preferencesStore';
import { changeAppState } from '../support/screenActions';
import { createTestAdapters } from '../support/testAdapters';

/** The first prompt has `isFirstPromptPassed` as its result, and later prompts are cancelled. */
async function renderLockedApp({ isFirstPromptPassed = true, hasPasscode = true } = {}) {
  updatePreferences({ isAppLockEnabled: true });
  useAppLock.setState({ isAuthenticated: false });
  const adapters = createTestAdapters();
  const { deviceAuthentication } = adapters;
  deviceAuthentication.isAvailable.mockResolvedValue(hasPasscode);
  deviceAuthentication.authenticateUser.mockResolvedValue(false).mockResolvedValueOnce(isFirstPromptPassed);
  render(
    <AppProviders adapters={adapters}>
      <Text>Client details</Text>
    </AppProviders>,
  );
  await act(async () => {});
  return deviceAuthentication;
}

async function cycleAppState() {
  await changeAppState('background');
  await changeAppState('active');
}

const queryContent = () => screen.queryByText('Client details');

test('a cancelled prompt at launch keeps the content hidden', async () => {
  await renderLockedApp({ isFirstPromptPassed: false });

  expect(queryContent()).toBeNull();
});

test('Unlock prompts again', async () => {
  const authentication = await renderLockedApp({ isFirstPromptPassed: false });
  authentication.authenticateUser.mockResolvedValue(true);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(queryContent()).toBeOnTheScreen();
});

test('leaving the app locks it', async () => {
  await renderLockedApp();

  await cycleAppState();

  expect(queryContent()).toBeNull();
});

test('returning from the camera does not lock it', async () => {
  await renderLockedApp();

  await runExternalActivity(cycleAppState);

  expect(queryContent()).toBeOnTheScreen();
});

test('being destroyed behind the camera locks it', async () => {
  await renderLockedApp();
  await runExternalActivity(() => changeAppState('background'));

  await screen.unmountAsync();

  expect(useAppLock.getState().isAuthenticated).toBe(false);
});

test('a phone whose passcode was removed is not locked out', async () => {
  await renderLockedApp({ isFirstPromptPassed: false, hasPasscode: false });

  expect(queryContent()).toBeOnTheScreen();
});

test('the app switcher is covered', async () => {
  const authentication = await renderLockedApp();

  expect(authentication.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test('an open dialog is removed while the app is locked', async () => {
  await renderLockedApp();
  act(() => void confirmDiscard());

  await changeAppState('background');

  expect(screen.queryByText('Discard changes?', { includeHiddenElements: true })).toBeNull();
});
