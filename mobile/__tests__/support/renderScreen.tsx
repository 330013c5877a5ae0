import { render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AccountRouter } from '../../app/AccountRouter';
import { AppProviders } from '../../app/AppProviders';
import { AuthContext } from '../../contexts/AuthContext';
import { SessionProvider } from '../../contexts/SessionProvider';
import { createSettings, findSettings } from '../../lib/repositories/settings';
import { buildFields } from './recordFields';
import { createTestAdapters } from './testAdapters';

const TAB_NAMES = ['Calendar', 'Clients', 'Library', 'Finance'];

function buildNavigationState(name, params) {
  if (TAB_NAMES.includes(name)) return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
  return {
    index: 1,
    routes: [
      { name: 'Tabs', state: { routes: [{ name: 'Library' }] } },
      { name, params },
    ],
  };
}

/** Renders the signed-in app on a real database, with sync idle. */
export function renderAccount(database, initialState = undefined, adapters = createTestAdapters()) {
  const authService = { signOut: jest.fn(async () => {}), deleteAccount: jest.fn(async () => {}) };
  const session = {
    accountId: database.accountId,
    email: 'owner@example.com',
    database,
    api: { downloadPhoto: jest.fn(async () => new Uint8Array()) },
    photoFiles: adapters.openPhotoFiles(),
    syncEngine: {
      statusStore: createStore(() => ({ isSyncing: false, progress: null, failure: null })),
      requestSync: jest.fn(async () => {}),
      startSchedule: () => () => {},
    },
  };

  render(
    <AppProviders adapters={adapters}>
      <AuthContext value={authService}>
        <SessionProvider session={session}>
          <AccountRouter initialState={initialState} />
        </SessionProvider>
      </AuthContext>
    </AppProviders>,
  );
  return { adapters, session, authService };
}

/** Like `renderAccount`, at a route of an account that has its settings. */
export async function renderScreen(database, routeName, params = undefined, adapters = undefined) {
  if (!(await findSettings(database))) await createSettings(database, buildFields('settings'));

  const account = renderAccount(database, buildNavigationState(routeName, params), adapters);
  await screen.findAllByRole('button');
  return account;
}
