import { registerRootComponent } from "expo";
import { AppState, Linking } from "react-native";

import { App } from "../App";
import { CALIBRATION_CLICK_COUNT } from "../detector/penCalibrator";
import { speech } from "../services/speech";
import { systemSettings } from "../services/systemSettings";
import { createLinkedCompanion } from "../test/fakes/companion";
import { createFakeServices } from "../test/fakes/services";
import { createPreviewFrameSource } from "./audio/previewFrameSource";
import { renderDialling } from "./audio/simulatedPen";
import { simulatedRoom } from "./audio/simulatedRoom";
import { webMicrophone } from "./audio/webMicrophone";
import { mountControls } from "./controls";
import { previewStorage } from "./previewStorage";

const DIALLING_DELAY_MS = 1200;

// A browser has no haptics, splash screen, screen-reader state or companions.
const standIns = createFakeServices();
let diallingTimeout;

/** Dials to the target on Counter, and ten clicks on the other screens that listen. */
function scheduleDialling() {
  clearTimeout(diallingTimeout);
  diallingTimeout = setTimeout(async () => {
    const { count, target, listeningDevice } =
      await standIns.sharedStore.read();
    const clickCount =
      listeningDevice === "phone"
        ? Math.max(target - count, 0)
        : CALIBRATION_CLICK_COUNT;
    audioFrameSource.queueSound(renderDialling({ clickCount }));
  }, DIALLING_DELAY_MS);
}

function createAudioFrameSource() {
  switch (new URLSearchParams(location.search).get("audio")) {
    case "simulated":
      return createPreviewFrameSource(simulatedRoom, scheduleDialling);
    case "quiet":
      return createPreviewFrameSource(simulatedRoom);
    default:
      return createPreviewFrameSource(webMicrophone);
  }
}

const audioFrameSource = createAudioFrameSource();

const services = {
  ...standIns,
  appState: AppState,
  audioFrameSource,
  linking: Linking,
  speech,
  storage: previewStorage,
  systemSettings: {
    ...systemSettings,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
        .hour12,
    open: () =>
      alert(
        "A phone opens its settings here. In a browser, allow the microphone beside the address.",
      ),
  },
};

function PreviewApp() {
  return <App services={services} />;
}

mountControls({
  ...services,
  watch: createLinkedCompanion(services.sharedStore, {
    deviceId: crypto.randomUUID(),
  }),
});
registerRootComponent(PreviewApp);
