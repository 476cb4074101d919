import { createStore } from "zustand/vanilla";

import { createConfiguredDetector } from "./listening";

const INITIAL_STATE = {
  status: "starting",
  clickCount: 0,
  isNoisy: false,
  isTooQuiet: false,
};

/**
 * Runs the detector for Test microphone, apart from the count and from storage. `status` is "starting",
 * "listening" or the microphone's stop reason.
 */
export function createMicrophoneTest({
  stores,
  microphone,
  haptics,
  announcer,
  i18n,
}) {
  const store = createStore(() => INITIAL_STATE);
  let stopRun = null;

  function handleDetectorEvent(event) {
    if (event.type === "ready") {
      store.setState({ status: "listening" });
    } else if (event.type === "click") {
      const clickCount = store.getState().clickCount + 1;
      store.setState({ clickCount });
      haptics.playTick();
      announcer.announceAfterPause(() =>
        i18n.t("common.clickCount", { count: clickCount }),
      );
    } else if (event.warning === "lowSignalLevel") {
      store.setState({ isTooQuiet: true });
      announcer.announceText(i18n.t("microphoneTest.tooQuiet"));
    }
  }

  function handleLevel({ isNoisy }) {
    if (isNoisy !== store.getState().isNoisy) store.setState({ isNoisy });
  }

  function startTest() {
    stopRun?.();
    const unsubscribeFromLevel = microphone.subscribeToLevel(handleLevel);
    store.setState(INITIAL_STATE);
    stopRun = microphone.startRun({
      createDetector: (sampleRate) =>
        createConfiguredDetector(stores.settings.getState(), sampleRate),
      onFirstFrame: haptics.playTick,
      onEvent: handleDetectorEvent,
      onStop(reason) {
        unsubscribeFromLevel();
        if (reason === "requested") return;
        store.setState({ status: reason });
        announcer.announceText(i18n.t(`microphoneProblem.${reason}.title`));
      },
    });
  }

  return { store, startTest, stopTest: () => stopRun?.() };
}
