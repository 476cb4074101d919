import { createClickDetector } from "./clickDetector";
import { DETECTOR_CONFIGS } from "./config";

export const CALIBRATION_CLICK_COUNT = 10;

export function createPenCalibrator({ sampleRate }) {
  const config = { ...DETECTOR_CONFIGS.normal, minPeakDbfs: -Infinity };
  const detector = createClickDetector({ config, sampleRate });
  let clickCount = 0;
  let levelDbfs = -Infinity;

  function processFrame(samples) {
    const events = detector.processFrame(samples);
    clickCount += events.filter(({ type }) => type === "click").length;
    levelDbfs = Math.max(levelDbfs, detector.getLevel().peakDbfs);
    return events;
  }

  function buildProfile() {
    if (clickCount < CALIBRATION_CLICK_COUNT)
      return { failure: "tooFewClicks" };
    if (clickCount > CALIBRATION_CLICK_COUNT)
      return { failure: "tooManyClicks" };
    return { penProfile: { levelDbfs, bandLevelsDb: [] } };
  }

  return { ...detector, processFrame, buildProfile };
}
