import { act, screen, userEvent } from '@testing-library/react-native';
import { findRecord } from '../../lib/database/recordRows';
import { renderScreen } from '../support/renderScreen';
import { pressControl } from '../support/screenActions';
import { createTestDatabase, insertRecord } from '../support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('sign-out names the changes and drafts that are not backed up', async () => {
  const client = await insertRecord(database, 'client');
  await database.writeTable('reportDrafts', `INSERT INTO reportDrafts VALUES ('draft', ?, NULL, '{}', '')`, [
    client.id,
  ]);
  const { authService } = await renderScreen(database, 'Settings');

  await pressControl('Sign out');

  expect(await screen.findByText(/2 changes and 1 unfinished report/)).toBeOnTheScreen();
  expect(authService.signOut).not.toHaveBeenCalled();
});

test('account deletion is disabled until the word is typed', async () => {
  await renderScreen(database, 'Settings');

  await pressControl('Delete account');
  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a slot length of 121 names the limits', async () => {
  await renderScreen(database, 'Settings');

  await pressControl(/Slot length/);
  await userEvent.paste(await screen.findByLabelText('Minutes'), '121');
  await pressControl('Save');

  expect(await screen.findByRole('alert', { name: 'Enter 5 to 120 minutes' })).toBeOnTheScreen();
});

test('a first download shows its progress', async () => {
  const { session } = await renderScreen(database, 'Backup');

  act(() =>
    session.syncEngine.statusStore.setState({
      progress: { direction: 'download', completedCount: 300, totalCount: null },
    }),
  );

  expect(await screen.findByText('300 items so far')).toBeOnTheScreen();
});

test('a rejected record shows the field by its label', async () => {
  await insertRecord(database, 'client');
  await database.writeTable(
    'clients',
    `UPDATE clients SET syncState = 'error', syncError = 'birthDate: Invalid ISO date'`,
  );

  await renderScreen(database, 'Backup');

  expect(await screen.findByText('The birth date couldn’t be accepted. Tap to correct it.')).toBeOnTheScreen();
});

test.each([
  ['client', `UPDATE clients SET syncState = 'error', syncError = 'id: invalid'`, { syncState: 'pending' }],
  [
    'photo',
    `UPDATE photos SET syncState = 'synced', localUri = 'a.jpg', queueState = 'failed'`,
    { uploadState: 'local' },
  ],
])('Retry queues a failed %s again', async (recordType, failureSql, expectedState) => {
  const { id } = await insertRecord(database, recordType);
  await database.writeTable(`${recordType}s`, failureSql);
  await renderScreen(database, 'Backup');

  await pressControl('Retry all');

  expect(await findRecord(database, recordType, id)).toMatchObject(expectedState);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderScreen(database, 'Settings');

  await pressControl(/Appearance/);

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});
