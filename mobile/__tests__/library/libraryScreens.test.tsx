import { fireEvent, screen } from '@testing-library/react-native';
import { findRecord } from '../../lib/database/recordRows';
import { deleteRecords } from '../../lib/repositories/deletion';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

installDeviceClock();

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('the empty state adds the first procedure', async () => {
  await renderScreen(database, 'Library');

  fireEvent.press(await screen.findByRole('button', { name: 'Add your first procedure' }));
  fireEvent.changeText(await screen.findByLabelText('Procedure name'), 'Peel');
  fireEvent.changeText(screen.getByLabelText('Default price'), '14,99');
  fireEvent.press(screen.getByRole('button', { name: 'Save procedure' }));

  expect(await screen.findByRole('button', { name: /Peel/ })).toHaveTextContent(/60 min€14\.99/);
});

test('the product search matches an ingredient', async () => {
  await insertRecord(database, 'product', { name: 'Numbing cream', ingredients: 'Lidocaine' });
  await insertRecord(database, 'product', { name: 'Clarifying gel' });
  await renderScreen(database, 'Library');

  fireEvent.press(await screen.findByRole('radio', { name: 'Products' }));
  fireEvent.changeText(await screen.findByLabelText('Search products'), 'lidocaine');

  expect(await screen.findByText('Numbing cream')).toBeOnTheScreen();
  expect(screen.queryByText('Clarifying gel')).not.toBeOnTheScreen();
});

test('the first of three procedures shows 33.34 of a 100.00 payment', async () => {
  const { id: procedureId } = await insertRecord(database, 'procedure');
  await insertCompletedVisit(database, {
    amountPaid: 100,
    procedureIds: [procedureId, database.createId(), database.createId()],
  });

  await renderScreen(database, 'ProcedureEditor', { procedureId });

  expect(await screen.findByLabelText('Income: €33.34')).toBeOnTheScreen();
});

test('a deleted typical product survives an edit of the procedure', async () => {
  const product = await insertRecord(database, 'product', { name: 'Gel' });
  const { id: procedureId } = await insertRecord(database, 'procedure', { productIds: [product.id] });
  await deleteRecords(database, 'product', [product.id]);
  await renderScreen(database, 'ProcedureEditor', { procedureId });
  await screen.findByText('(deleted) Gel');

  fireEvent.changeText(screen.getByLabelText('Default price'), '95');
  fireEvent.press(screen.getByRole('button', { name: 'Save procedure' }));
  await screen.findByText('€95.00');

  expect(await findRecord(database, 'procedure', procedureId)).toMatchObject({ productIds: [product.id] });
});

test.each(['ProductEditor', 'ProductBatches'])('a batch in %s opens the clients who received it', async (routeName) => {
  const { id: productId } = await insertRecord(database, 'product', { unit: 'ampoule' });
  const report = await insertCompletedVisit(database, { date: new Date(2027, 2, 17, 10).toISOString() });
  await insertRecord(database, 'productUsage', { reportId: report.id, productId, quantity: 2, batch: 'GL-2291' });
  await renderScreen(database, routeName, { productId });

  fireEvent.press(await screen.findByRole('button', { name: /Batch GL-2291/ }));

  expect(await screen.findByRole('button', { name: /Anna Petrova/ })).toHaveTextContent(/17 Mar 2027 · 2 ampoules/);
});
