import { SESSION_TIMEOUT_MS } from "../../constants/limits";
import { clearWarningsAtZero, getCount } from "../../counter/counter";
import { isCaptureActive } from "../../counter/counterState";
import { createClickDetector } from "../../detector/clickDetector";
import { DETECTOR_CONFIGS } from "../../detector/config";
import { applySessionExpiry, updateCounter } from "../updateCounter";

// A stop this soon after a click probably cut into dialling.
const INTERRUPTED_DIALLING_MS = 2000;

const STATUS_BY_STOP_REASON = {
  requested: "paused",
  interrupted: "paused",
  denied: "denied",
  unavailable: "unavailable",
};

export function createConfiguredDetector(
  { sensitivity, penProfile },
  sampleRate,
) {
  return createClickDetector({
    config: DETECTOR_CONFIGS[sensitivity],
    sampleRate,
    penProfile,
  });
}

/** Connects the microphone to the count, and keeps the capture status. */
export function createListeningController({
  services,
  stores,
  microphone,
  haptics,
  announcer,
  counterActions,
}) {
  let stopRun = null;
  let inactivityTimeout;
  let lastClickMs = -Infinity;

  const getStatus = () => stores.capture.getState().status;
  const setStatus = (status) => stores.capture.setState({ status });

  function restoreInactiveStatus() {
    setStatus(stores.counter.getState().session ? "paused" : "idle");
  }

  function reportUnexpectedStop(reason) {
    const wasDialling = Date.now() - lastClickMs <= INTERRUPTED_DIALLING_MS;
    if (wasDialling) counterActions.reportWarning("interrupted");
    haptics.playWarning();
    announcer.announceStop(reason);
  }

  function pauseListening() {
    stopRun?.();
  }

  /** Stops for a cause other than the microphone or a tap on this phone: expiry, or another device. */
  function endListening() {
    if (!isCaptureActive(getStatus())) return;
    pauseListening();
    reportUnexpectedStop("ended");
  }

  function handleStop(reason) {
    stopRun = null;
    clearTimeout(inactivityTimeout);
    setStatus(STATUS_BY_STOP_REASON[reason]);
    if (reason !== "requested") reportUnexpectedStop(reason);
  }

  function handleClick() {
    lastClickMs = Date.now();
    // Expiry ends listening. The click must then not open a new session at 1.
    applySessionExpiry(stores);
    if (isCaptureActive(getStatus())) counterActions.countClick();
  }

  function handleDetectorEvent(event) {
    if (event.type === "click") {
      handleClick();
    } else if (event.type === "warning") {
      counterActions.reportWarning(event.warning);
      haptics.playWarning();
    } else {
      setStatus("listening");
      announcer.announceListening();
    }
  }

  function startListening() {
    if (isCaptureActive(getStatus())) return;
    updateCounter(stores, clearWarningsAtZero);
    lastClickMs = -Infinity;
    stores.capture.setState({
      status: "starting",
      countAtStart: getCount(stores.counter.getState()),
      isWatchListening: false,
    });
    stopRun = microphone.startRun({
      createDetector: (sampleRate) =>
        createConfiguredDetector(stores.settings.getState(), sampleRate),
      // A probe: if the detector hears this tick in its warm-up, it refuses ticks for the run.
      onFirstFrame: haptics.playTick,
      onEvent: handleDetectorEvent,
      onStop: handleStop,
    });
    // An open session's expiry ends listening. This covers a run that never opens one.
    inactivityTimeout = setTimeout(() => {
      if (!stores.counter.getState().session) endListening();
    }, SESSION_TIMEOUT_MS);
  }

  function handleCounterChange({ session, lastResetAt }, previous) {
    const hasSessionClosed =
      previous.session !== null && session?.id !== previous.session.id;
    if (!hasSessionClosed) return;
    if (lastResetAt === previous.lastResetAt) endListening();
    else pauseListening();
    if (getStatus() !== "denied") restoreInactiveStatus();
  }

  async function refreshPermission() {
    const permission = await services.audioFrameSource.getPermissionStatus();
    // Not from "idle": Android also reports "denied" once a one-time grant lapses, and Start can ask again.
    if (permission === "denied" && getStatus() === "paused")
      setStatus("denied");
    if (permission === "granted" && getStatus() === "denied")
      restoreInactiveStatus();
  }

  return {
    startListening,
    pauseListening,
    restoreInactiveStatus,

    setWatchListening(isWatchListening) {
      if (isWatchListening) endListening();
      stores.capture.setState({ isWatchListening });
    },

    connect() {
      const unsubscribe = stores.counter.subscribe(handleCounterChange);
      const subscription = services.appState.addEventListener(
        "change",
        (state) => {
          if (state === "active") refreshPermission();
        },
      );
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
