import { screen } from '@testing-library/react-native';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { createTestDatabase } from '../support/testDatabase';

installDeviceClock();

test.each(['Calendar', 'Clients', 'Library', 'Finance'])('the %s tab has the Settings button', async (tabName) => {
  await renderScreen(await createTestDatabase(), tabName);

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('the Clients and Finance tabs mount behind the calendar', async () => {
  await renderScreen(await createTestDatabase(), 'Calendar');

  expect(await screen.findByText('No clients yet', { includeHiddenElements: true })).not.toBeVisible();
  expect(await screen.findByText('Profit', { includeHiddenElements: true })).not.toBeVisible();
});
