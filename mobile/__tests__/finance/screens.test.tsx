import { screen, userEvent } from '@testing-library/react-native';
import { convertToCalendarDate } from '../../lib/domain/dates';
import { deleteRecords } from '../../lib/repositories/deletion';
import { DEVICE_TIME, installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { changeAppState, pressControl } from '../support/screenActions';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

installDeviceClock();

const TODAY = convertToCalendarDate(DEVICE_TIME);

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a loss is a negative profit', async () => {
  await insertRecord(database, 'transaction', { type: 'income', amount: 20, date: TODAY });
  await insertRecord(database, 'transaction', { type: 'expense', amount: 120, date: TODAY });

  await renderScreen(database, 'Finance');

  expect(await screen.findByLabelText('Profit: −€100.00')).toBeOnTheScreen();
});

test('retained income offers deletion instead of the editor', async () => {
  const { clientId } = await insertCompletedVisit(database, { incomeDate: TODAY });
  await deleteRecords(database, 'client', [clientId], { isIncomeRetained: true });
  await renderScreen(database, 'Finance');

  await pressControl(/Services/);
  await pressControl('Delete payment');

  expect(await screen.findByLabelText('Income: €0.00')).toBeOnTheScreen();
});

test('the current month advances while the app stays open', async () => {
  await renderScreen(database, 'Finance');
  await screen.findByText('March 2027');

  jest.setSystemTime(new Date(2027, 3, 1, 8));
  await changeAppState('active');

  expect(await screen.findByText('April 2027')).toBeOnTheScreen();
});

test('the PDF omits client names by default', async () => {
  await insertCompletedVisit(database, { amountPaid: 130, incomeDate: TODAY });
  const { adapters } = await renderScreen(database, 'Finance');

  await pressControl('Export');
  await pressControl('Share PDF');

  const [, markup] = adapters.sharing.sharePdf.mock.calls[0];
  expect(markup).toContain('+€130.00');
  expect(markup).not.toContain('Anna');
});

test.each([
  ['0', 'Enter more than 0'],
  ['1.005', 'Use at most 2 decimal places'],
  ['10000000000', 'Enter less than 10,000,000,000'],
])('the amount "%s" shows "%s"', async (amountText, expectedMessage) => {
  await renderScreen(database, 'TransactionEditor', {});

  await userEvent.paste(await screen.findByLabelText('Amount'), amountText);
  await pressControl('Save transaction');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});
