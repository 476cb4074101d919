export const START_TIME = "2027-01-08T08:00:00.000Z";
export const START_TIME_MS = Date.parse(START_TIME);
export const MINUTE_MS = 60 * 1000;

/** Runs each test of the calling file on Jest's fake timers, from `startTime`. */
export function installFakeClock(startTime = START_TIME) {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(startTime) });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Moves the clock and fires no timer, as in a suspended app or after a change in the phone's settings. */
export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Cancels the timers of a killed app. Jest's own function also rewinds the clock. */
export function cancelTimers() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}
