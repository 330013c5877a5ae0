import { PortalProvider } from '@gorhom/portal';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../app/AppProviders';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { createTestAdapters } from '../support/testAdapters';

function renderSheet({ hasUnsavedChanges }) {
  const controller = { isClosing: false, closeSheet: jest.fn(), onClosed: jest.fn() };
  render(
    <AppProviders adapters={createTestAdapters()}>
      <PortalProvider>
        <Sheet controller={controller} title="Editor" hasUnsavedChanges={hasUnsavedChanges}>
          <TextField label="Name" />
        </Sheet>
      </PortalProvider>
    </AppProviders>,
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
