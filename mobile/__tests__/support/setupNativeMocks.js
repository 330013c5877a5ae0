/* global afterAll, afterEach, jest */
const nodeTimers = require('node:timers');
require('react-native-gesture-handler/jestSetup');

// React Native sets this at startup. Without it, React Navigation updates its listeners one effect late, and an
// editor asks to discard the changes that it has just saved.
globalThis.navigator = { product: 'ReactNative' };

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The worklets plugin cannot process the package's CommonJS build.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The test renderer has no layout, so lists get a phone-sized viewport and rows a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

// On Android, importing the date picker requires its native modules.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' }];
  const calendars = [{ uses24hourClock: true, firstWeekday: 2 }];
  return {
    ...jest.requireActual('expo-localization'),
    getLocales: () => locales,
    useLocales: () => locales,
    useCalendars: () => calendars,
  };
});

// Registered before the library's own cleanup, which first yields to timers that would render outside act().
afterEach(() => require('@testing-library/react-native').cleanup());

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// The query cache's garbage collection timers would keep the worker alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => nodeTimers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => nodeTimers.setInterval(callback, delayMs).unref(),
  clearTimeout: nodeTimers.clearTimeout,
  clearInterval: nodeTimers.clearInterval,
});

// BarChart starts an animation from a timer and cancels neither on unmount, which would also keep the worker alive.
const timers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...timerArguments) => {
  const timer = startTimer(...timerArguments);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(nodeTimers.clearTimeout));
