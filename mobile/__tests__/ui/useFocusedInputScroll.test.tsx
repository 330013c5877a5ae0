import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useFocusedInputScroll } from '../../components/ui/useFocusedInputScroll';

jest.useFakeTimers();

/** The viewport ends at 400 and is scrolled by 100. Returns the scroll view's `scrollTo` mock. */
function openKeyboard({ inputBottom, isInputInside = true }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = { scrollTop: 100, contains: () => isInputInside, getBoundingClientRect: () => ({ bottom: 400 }) };
  const scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollViewRef = renderHook(useFocusedInputScroll).result.current;
  scrollViewRef.current = { getNativeScrollRef: () => viewport, scrollTo };

  const [, handleKeyboardShow] = addListener.mock.lastCall;
  handleKeyboardShow();
  jest.runAllTimers();
  return scrollTo;
}

test('a clipped input scrolls into view with a margin of 32', () => {
  expect(openKeyboard({ inputBottom: 600 })).toHaveBeenCalledWith({ y: 332 });
});

test('a visible input does not scroll', () => {
  expect(openKeyboard({ inputBottom: 200 })).not.toHaveBeenCalled();
});

test('an input in another sheet does not scroll', () => {
  expect(openKeyboard({ inputBottom: 600, isInputInside: false })).not.toHaveBeenCalled();
});
