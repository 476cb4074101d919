import { startSignalWatchdog } from "./signalWatchdog";

// The system tells other apps about a closed stream with a delay.
const CAPTURE_RELEASE_MS = 1000;

/**
 * Owns the one audio stream and feeds it to the active run's detector.
 *
 * A run is `{ createDetector(sampleRate), onFirstFrame?, onEvent(detectorEvent), onStop(reason) }`, where `reason`
 * is "requested", "interrupted", "denied" or "unavailable".
 */
export function createMicrophone({ audioFrameSource, appState, keepAwake }) {
  const levelListeners = new Set();
  let activeRun = null;
  let lastStopMs = -Infinity;
  // Each call to audioFrameSource waits for the one before it, so quick taps cannot open two streams.
  let sourceQueue = Promise.resolve();

  function stopRun(run, reason) {
    if (run === null || run !== activeRun) return;
    activeRun = null;
    run.watchdog?.stop();
    if (run.hasOpenedStream) {
      lastStopMs = Date.now();
      keepAwake.deactivate();
      sourceQueue = sourceQueue.then(() => audioFrameSource.stop());
    }
    run.onStop(reason);
  }

  function handleFrame(run, frame) {
    run.watchdog?.checkFrame(frame);
    if (run !== activeRun) return;

    const isFirstFrame = run.detector === null;
    run.detector ??= run.createDetector(frame.sampleRate);
    for (const event of run.detector.processFrame(frame.samples)) {
      if (run === activeRun) run.onEvent(event);
    }
    if (isFirstFrame) run.onFirstFrame?.();

    const level = run.detector.getLevel();
    for (const listener of levelListeners) listener(level);
  }

  async function obtainPermission() {
    const status = await audioFrameSource.getPermissionStatus();
    return status === "granted" ? status : audioFrameSource.requestPermission();
  }

  async function openStream(run) {
    if (run !== activeRun) return;
    if ((await obtainPermission()) !== "granted") stopRun(run, "denied");
    if (run !== activeRun) return;

    run.hasOpenedStream = true;
    keepAwake.activate();
    await audioFrameSource.start((frame) => handleFrame(run, frame));
    if (run === activeRun) {
      run.watchdog = startSignalWatchdog(() => stopRun(run, "unavailable"));
    }
  }

  function handleInterruption() {
    // Android reports AppState "background" while the permission dialog is open, before any stream.
    if (activeRun?.hasOpenedStream) stopRun(activeRun, "interrupted");
  }

  return {
    /** Ends any other run, and returns a function that ends this one. */
    startRun(handlers) {
      stopRun(activeRun, "requested");
      const run = {
        ...handlers,
        detector: null,
        watchdog: null,
        hasOpenedStream: false,
      };
      activeRun = run;
      sourceQueue = sourceQueue
        .then(() => openStream(run))
        .catch(() => stopRun(run, "unavailable"));
      return () => stopRun(run, "requested");
    },

    /** Tells the detector that the app is about to make a sound. Returns false if it must not. */
    requestOutput: (kind) => activeRun?.detector?.requestOutput(kind) ?? true,

    waitUntilSettled: () => sourceQueue,

    hasRecentCapture: () =>
      activeRun !== null || Date.now() - lastStopMs < CAPTURE_RELEASE_MS,

    subscribeToLevel(listener) {
      levelListeners.add(listener);
      return () => levelListeners.delete(listener);
    },

    connect() {
      const unsubscribe = audioFrameSource.onInterrupted(handleInterruption);
      const subscription = appState.addEventListener("change", (state) => {
        if (state === "background") handleInterruption();
      });
      return () => {
        unsubscribe();
        subscription.remove();
        stopRun(activeRun, "requested");
      };
    },
  };
}
