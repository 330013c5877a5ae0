import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../app/App';
import { startApp } from '../../app/startApp';
import { isExternalActivityRunning, runExternalActivity } from '../../lib/adapters/externalActivity';
import { createTestAdapters } from '../support/testAdapters';

// Android mounts the app again, in the same process, when it recreates the Activity.

let runtime;

async function remountApp() {
  screen.rerender(<App key="recreated" {...runtime} />);
  await screen.findByRole('button', { name: 'Send code' });
}

beforeEach(async () => {
  runtime = startApp('https://api.example.com', { ...createTestAdapters(), deviceStorage: AsyncStorage });
  render(<App {...runtime} />, { wrapper: View });
  await screen.findByRole('button', { name: 'Send code' });
});

test('a remount does not restore the session again', async () => {
  const getValue = jest.spyOn(runtime.adapters.tokenStorage, 'getValue');

  await remountApp();

  expect(getValue).not.toHaveBeenCalled();
});

test('after a remount, a picker that never settles no longer suspends the app lock', async () => {
  void runExternalActivity(() => new Promise(() => {}));

  await remountApp();

  expect(isExternalActivityRunning()).toBe(false);
});
