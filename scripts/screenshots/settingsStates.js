import { CALIBRATION_CLICK_COUNT } from "../../detector/penCalibrator";
import { createSampleData } from "../../dev/sampleData";

async function openSettings(preview, ...rowKeys) {
  await preview.openApp(createSampleData());
  await preview.pressButtons("settings.title", ...rowKeys);
}

async function openMicrophoneTest(preview) {
  await openSettings(preview, "microphoneTest.title");
  await preview.waitForText(preview.t("microphoneTest.quiet"));
}

async function openMicrophoneTestWithFault(preview, controlLabel) {
  await openSettings(preview);
  await preview.pressPreviewControl(controlLabel);
  await preview.pressButtons("microphoneTest.title");
}

async function startCalibration(preview) {
  await openSettings(preview, "calibration.title", "common.start");
  await preview.page
    .getByRole("button", {
      name: preview.t("calibration.finish"),
      disabled: false,
    })
    .waitFor();
}

async function dialCalibrationClicks(preview) {
  await startCalibration(preview);
  await preview.pressPreviewControl("Dial ten times");
  const confirmButton = preview.page.getByLabel(
    preview.t("calibration.confirm", { clickCount: CALIBRATION_CLICK_COUNT }),
  );
  await confirmButton.waitFor();
  return confirmButton;
}

export const SETTINGS_STATES = {
  settings: (preview) => openSettings(preview),
  async settingsHistoryOff(preview) {
    await openSettings(preview);
    await preview.page.getByLabel(preview.t("settings.keepHistory")).click();
  },
  language: (preview) => openSettings(preview, "settings.language"),
  tips: (preview) => openSettings(preview, "tips.title"),
  async tipsCompanions(preview) {
    await openSettings(preview, "tips.title");
    await preview.page
      .getByText(preview.t("tips.actionButton.body"))
      .scrollIntoViewIfNeeded();
  },
  about: (preview) => openSettings(preview, "about.row"),
  notice: (preview) => openSettings(preview, "about.row", "about.notice"),
  licenses: (preview) => openSettings(preview, "about.row", "about.licenses"),

  microphoneTestWaiting: openMicrophoneTest,
  async microphoneTestHeard(preview) {
    await openMicrophoneTest(preview);
    await preview.pressPreviewControl("Dial ten times");
    await preview.page.waitForTimeout(2500);
  },
  async microphoneTestNoisy(preview) {
    await openMicrophoneTest(preview);
    await preview.pressPreviewControl("Dial in noise");
    await preview.waitForText(preview.t("microphoneTest.noisy"));
  },
  microphoneTestDenied: (preview) =>
    openMicrophoneTestWithFault(preview, "Deny permission"),
  microphoneTestUnavailable: (preview) =>
    openMicrophoneTestWithFault(preview, "Busy microphone"),

  calibrationInstructions: (preview) =>
    openSettings(preview, "calibration.title"),
  async calibrationListening(preview) {
    await startCalibration(preview);
    await preview.pressPreviewControl("Dial once");
  },
  calibrationConfirm: dialCalibrationClicks,
  async calibrationSaved(preview) {
    const confirmButton = await dialCalibrationClicks(preview);
    await confirmButton.click();
  },
  async calibrationFailed(preview) {
    await startCalibration(preview);
    await preview.pressButtons("calibration.finish");
  },
};
