import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { requireHttpsUrl } from '../../lib/config';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// The package extends a native class on import, which the preset does not provide.
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://api.example.com' } } },
}));

const [Root] = registerRootComponent.mock.lastCall;

test('the production entry renders sign-in with the native adapters', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test.each(['http://api.example.com', null])('the API URL %s is refused', (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
