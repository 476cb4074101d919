const SIGNAL_TIMEOUT_MS = 1000;
const CHECK_INTERVAL_MS = 250;

const isNonZero = (sample) => sample !== 0;

/**
 * Calls `onSignalLost` after one second of no frames or of exact zeros, which is what a silenced microphone
 * delivers. It counts timer ticks, not clock time, so a stalled JavaScript thread is not a lost signal.
 */
export function startSignalWatchdog(onSignalLost) {
  let timeWithoutFramesMs = 0;
  let zeroDurationMs = 0;

  const interval = setInterval(() => {
    timeWithoutFramesMs += CHECK_INTERVAL_MS;
    if (timeWithoutFramesMs >= SIGNAL_TIMEOUT_MS) onSignalLost();
  }, CHECK_INTERVAL_MS);

  return {
    checkFrame({ samples, sampleRate }) {
      timeWithoutFramesMs = 0;
      const frameDurationMs = (1000 * samples.length) / sampleRate;
      zeroDurationMs = samples.some(isNonZero)
        ? 0
        : zeroDurationMs + frameDurationMs;
      if (zeroDurationMs >= SIGNAL_TIMEOUT_MS) onSignalLost();
    },
    stop: () => clearInterval(interval),
  };
}
