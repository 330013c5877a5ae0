/** Wednesday 17 March 2027, 08:30 in the local zone. */
export const DEVICE_TIME = new Date(2027, 2, 17, 8, 30);

const REAL_TIMER_APIS = [
  ...['setTimeout', 'setInterval', 'setImmediate', 'clearTimeout', 'clearInterval', 'clearImmediate'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
];

/** In each test of the calling file, `Date` starts at `DEVICE_TIME` and keeps running. Timers stay real. */
export function installDeviceClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: DEVICE_TIME, advanceTimers: true, doNotFake: REAL_TIMER_APIS });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}
