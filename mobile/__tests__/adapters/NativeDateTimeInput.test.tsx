import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppProviders } from '../../app/AppProviders';
import { DateField } from '../../components/ui/DateField';
import { createTestAdapters } from '../support/testAdapters';

const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});

const confirmDate = Platform.select({
  async ios(date) {
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  android: (date) => openAndroidPicker.mock.lastCall[0].onValueChange({}, date),
});

test('a date that is picked late in the evening stays on its local day', async () => {
  const onChange = jest.fn();
  render(
    <AppProviders adapters={createTestAdapters()}>
      <DateField label="Date" value="2027-03-01" onChange={onChange} />
    </AppProviders>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Date' }));
  await confirmDate(new Date(2027, 2, 17, 23, 30));

  expect(onChange.mock.calls).toEqual([['2027-03-17']]);
});
