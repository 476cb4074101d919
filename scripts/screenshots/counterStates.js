import { createSampleData } from "../../dev/sampleData";
import { buildSession } from "../../test/support/storedData";

function openCounter(preview, { count, warnings = [], settings }) {
  const sampleData = createSampleData();
  const counter = {
    ...sampleData.counter,
    session: buildSession({ count, warnings }),
  };
  return preview.openApp({ ...sampleData, counter, settings });
}

async function startListening(preview) {
  await preview.pressButtons("common.start");
  await preview.page.getByTestId("levelBars").waitFor();
}

async function openListening(preview, options) {
  await openCounter(preview, options);
  await startListening(preview);
}

async function startWithFault(preview, controlLabel) {
  await openCounter(preview, { count: 3 });
  await preview.pressPreviewControl(controlLabel);
  await preview.pressButtons("common.start");
}

export const COUNTER_STATES = {
  firstRun: (preview) =>
    preview.openApp({ settings: { disclaimerAcceptedAt: null } }),
  counterReady: (preview) => preview.openApp(),
  counterLastCount: (preview) => preview.openApp(createSampleData()),
  counterStarting: (preview) => startWithFault(preview, "Slow microphone"),
  async counterListening(preview) {
    await openListening(preview, { count: 0 });
    await preview.pressPreviewControl("Dial ten times");
    await preview.page
      .getByLabel(preview.t("common.progress", { clickCount: 10, target: 18 }))
      .waitFor();
  },
  counterContinuing: (preview) => openListening(preview, { count: 11 }),
  counterPaused: (preview) => openCounter(preview, { count: 4 }),
  counterReached: (preview) => openListening(preview, { count: 18 }),
  counterOver: (preview) => openListening(preview, { count: 20 }),
  counterLargest: (preview) =>
    preview.openApp({
      counter: { target: 999, session: buildSession({ count: 999 }) },
    }),
  counterDenied: (preview) => startWithFault(preview, "Deny permission"),
  counterUnavailable: (preview) => startWithFault(preview, "Busy microphone"),
  counterWarningRate: (preview) =>
    openListening(preview, { count: 9, warnings: ["highClickRate"] }),
  counterWarningNoise: (preview) =>
    openListening(preview, { count: 14, warnings: ["highNoiseLevel"] }),
  counterWarningLevel: (preview) =>
    openListening(preview, { count: 2, warnings: ["lowSignalLevel"] }),
  counterWarningInterrupted: (preview) =>
    openCounter(preview, { count: 6, warnings: ["interrupted"] }),
  counterWarningConflict: (preview) =>
    openCounter(preview, { count: 18, warnings: ["syncConflict"] }),
  async counterWatchListening(preview) {
    await openCounter(preview, { count: 5 });
    await preview.pressPreviewControl("Wrist microphone on");
  },
  async counterReset(preview) {
    await openCounter(preview, { count: 18 });
    await preview.pressButtons("reset.action");
  },
  async counterResetHistoryOff(preview) {
    await openCounter(preview, { count: 18, settings: { keepHistory: false } });
    await preview.pressButtons("reset.action");
  },
  async counterSaveFailed(preview) {
    await openCounter(preview, { count: 3 });
    await preview.pressPreviewControl("Full storage");
    await preview.pressButtons("counter.increment");
  },
  unreadableData: (preview) =>
    preview.openApp({ changedValues: [["pentally.presets", "{"]] }),
  async errorScreen(preview) {
    await preview.page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.startsWith("pentally.history"))
          throw new Error(`Cannot read key "${key}"`);
        return getItem.call(this, key);
      };
    });
    await preview.openApp();
  },
};
