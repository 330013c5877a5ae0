import { PortalProvider } from '@gorhom/portal';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../app/AppProviders';
import { SearchField } from '../../components/ui/SearchField';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { createTestAdapters } from '../support/testAdapters';

const adapters = createTestAdapters();

function SheetProviders({ children }) {
  return (
    <AppProviders adapters={adapters}>
      <PortalProvider>{children}</PortalProvider>
    </AppProviders>
  );
}

function createController() {
  return { isClosing: false, closeSheet: jest.fn(), onClosed: jest.fn() };
}

function renderSheet({ hasUnsavedChanges }) {
  const controller = createController();
  render(
    <Sheet controller={controller} title="Editor" hasUnsavedChanges={hasUnsavedChanges}>
      <TextField label="Name" />
    </Sheet>,
    { wrapper: SheetProviders },
  );
  return controller;
}

test('Close closes a sheet without changes', async () => {
  const controller = renderSheet({ hasUnsavedChanges: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(controller.closeSheet).toHaveBeenCalledTimes(1);
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('with unsaved changes, answering %s closes the sheet %i times', async (answer, expectedCallCount) => {
  const controller = renderSheet({ hasUnsavedChanges: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  await userEvent.press(await screen.findByRole('button', { name: answer }));

  expect(controller.closeSheet).toHaveBeenCalledTimes(expectedCallCount);
});

test('a sheet keeps its input when the sheet below it unmounts', async () => {
  const [lowerSheet, upperSheet] = ['Lower', 'Upper'].map((title) => (
    <Sheet key={title} controller={createController()} title={title}>
      <SearchField placeholder={`${title} search`} onChangeQuery={jest.fn()} />
    </Sheet>
  ));
  render([lowerSheet, upperSheet], { wrapper: SheetProviders });
  fireEvent.changeText(await screen.findByLabelText('Upper search'), 'Anna');

  screen.rerender([upperSheet]);

  expect(await screen.findByLabelText('Upper search')).toHaveDisplayValue('Anna');
});
