import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
  // A sheet presents itself in the next animation frame.
  await waitFor(() => new Promise(requestAnimationFrame));
}

/** The test renderer has no layout, so this gives the photo area a phone-sized one. */
export async function layOutPhotoArea() {
  const layout = { x: 0, y: 0, width: 360, height: 440 };
  fireEvent(await screen.findByTestId('measured-area'), 'layout', { nativeEvent: { layout } });
}

export function changeAppState(appState) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}
