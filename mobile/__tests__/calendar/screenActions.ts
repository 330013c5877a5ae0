import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** A result can render a component that starts another query. */
const MAX_QUERY_CHAIN_LENGTH = 3;

/** Lets pending queries deliver their results, which they do from a timer. */
export async function flushQueries() {
  for (let round = 0; round < MAX_QUERY_CHAIN_LENGTH; round += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

/** Finds the control by its label or text. A query by role and name takes seconds among the calendar's slots. */
export async function pressControl(name) {
  const control = await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name));
  fireEvent.press(control);
  await flushQueries();
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  await flushQueries();
}

/** Answers the platform's date or time picker. */
export async function pickDateTime(label, value) {
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => onValueChange({}, value));
    return pressControl(label);
  }
  await pressControl(label);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, value);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]));
}
