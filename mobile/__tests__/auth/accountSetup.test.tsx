import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateSyncMetadata } from '../../lib/database/syncMetadata';
import { findSettings } from '../../lib/repositories/settings';
import { installDeviceClock } from '../support/deviceClock';
import { renderAccount } from '../support/renderScreen';
import { createTestDatabase } from '../support/testDatabase';

installDeviceClock();

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test('a failed first sync can be retried', async () => {
  const { syncEngine } = renderAccount(database).session;
  await screen.findByText('Opening your practice');
  await act(async () => syncEngine.statusStore.setState({ failure: 'storage' }));
  syncEngine.requestSync.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(syncEngine.requestSync).toHaveBeenCalledTimes(1);
});

test('the first run saves the currency of the device locale', async () => {
  await updateSyncMetadata(database, { lastSyncTime: Date.now() });
  renderAccount(database);

  fireEvent.press(await screen.findByRole('button', { name: 'Get started' }));
  await screen.findByRole('tab', { name: 'Calendar' });

  expect(await act(() => findSettings(database))).toMatchObject({ currency: 'GBP' });
});
