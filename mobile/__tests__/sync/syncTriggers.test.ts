import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { configureReachabilityProbe, registerSyncTriggers } from '../../lib/sync/syncTriggers';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) } }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const stopSchedule = jest.fn();
const syncEngine = { startSchedule: jest.fn(() => stopSchedule), requestSync: jest.fn() };
let unregisterTriggers;

function emitEvent(emitter, event) {
  emitter.addEventListener.mock.lastCall.at(-1)(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  unregisterTriggers = registerSyncTriggers(syncEngine);
});

test('entering the background stops the schedule and syncs once', () => {
  emitEvent(AppState, 'background');

  expect(stopSchedule).toHaveBeenCalledTimes(1);
  expect(syncEngine.requestSync).toHaveBeenCalledTimes(1);
});

test.each([
  ['background', 2],
  ['inactive', 1],
])('after returning from the %s state, the schedule has started %i times', (appState, expectedCount) => {
  emitEvent(AppState, appState);
  emitEvent(AppState, 'active');

  expect(syncEngine.startSchedule).toHaveBeenCalledTimes(expectedCount);
});

test.each(['isConnected', 'isInternetReachable'])('losing and regaining %s each start a sync', (propertyName) => {
  emitEvent(NetInfo, { [propertyName]: false });
  emitEvent(NetInfo, { [propertyName]: true });

  expect(syncEngine.requestSync).toHaveBeenCalledTimes(2);
});

test('unknown reachability starts no sync', () => {
  emitEvent(NetInfo, { isConnected: true, isInternetReachable: null });

  expect(syncEngine.requestSync).not.toHaveBeenCalled();
});

test('unregistering stops the schedule and removes both listeners', () => {
  unregisterTriggers();

  expect(stopSchedule).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
});

test('the reachability probe contacts the app’s own server', () => {
  configureReachabilityProbe('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall).toMatchObject([{ reachabilityUrl: 'https://api.example.com/health' }]);
});
