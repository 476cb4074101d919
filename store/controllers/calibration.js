import { createStore } from "zustand/vanilla";

import {
  CALIBRATION_CLICK_COUNT,
  createPenCalibrator,
} from "../../detector/penCalibrator";

// Both hands are on the pen, so silence ends the run. It must be long enough to hear an eleventh click.
const COMPLETE_SILENCE_MS = 2000;
const INCOMPLETE_SILENCE_MS = 8000;

/**
 * Runs Learn my pen. `step` is "instructions", "starting", "listening", "confirm", "saved", "failed" (with
 * `failure`, from the calibrator) or "stopped" (with `failure`, the microphone's stop reason).
 */
export function createCalibration({
  stores,
  microphone,
  haptics,
  announcer,
  i18n,
}) {
  const store = createStore(() => ({
    step: "instructions",
    clickCount: 0,
    failure: null,
    penProfile: null,
  }));
  let calibrator = null;
  let stopRun = null;
  let silenceTimeout;

  function finishCalibration() {
    stopRun();
    const { penProfile, failure } = calibrator.buildProfile();
    if (penProfile) {
      store.setState({ step: "confirm", penProfile });
      haptics.playReached();
      announcer.announceText(
        i18n.t("calibration.confirmQuestion", {
          clickCount: CALIBRATION_CLICK_COUNT,
        }),
      );
    } else {
      store.setState({ step: "failed", failure });
      haptics.playWarning();
      announcer.announceText(i18n.t(`calibration.failure.${failure}.title`));
    }
  }

  function handleDetectorEvent(event) {
    if (event.type === "ready") {
      store.setState({ step: "listening" });
      announcer.announceText(i18n.t("counter.status.listening"));
    } else if (event.type === "click") {
      const clickCount = store.getState().clickCount + 1;
      store.setState({ clickCount });
      clearTimeout(silenceTimeout);
      silenceTimeout = setTimeout(
        finishCalibration,
        clickCount < CALIBRATION_CLICK_COUNT
          ? INCOMPLETE_SILENCE_MS
          : COMPLETE_SILENCE_MS,
      );
    }
  }

  function handleStop(reason) {
    clearTimeout(silenceTimeout);
    if (reason === "requested") return;
    store.setState({ step: "stopped", failure: reason });
    announcer.announceText(i18n.t(`microphoneProblem.${reason}.title`));
  }

  return {
    store,
    finishCalibration,
    cancelCalibration: () => stopRun?.(),

    startCalibration() {
      store.setState({ step: "starting", clickCount: 0 });
      stopRun = microphone.startRun({
        createDetector(sampleRate) {
          calibrator = createPenCalibrator({ sampleRate });
          return calibrator;
        },
        onEvent: handleDetectorEvent,
        onStop: handleStop,
      });
    },

    saveProfile() {
      stores.settings.setState({ penProfile: store.getState().penProfile });
      store.setState({ step: "saved" });
      announcer.announceText(i18n.t("calibration.savedTitle"));
    },
  };
}
