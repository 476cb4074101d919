import { getProfileDistanceDb } from "./classification/levelGate";
import { createClickDetector } from "./clickDetector";
import { DETECTOR_CONFIGS } from "./config";
import { getDeviation, getMedian, toDecibels } from "./math";

export const CALIBRATION_CLICK_COUNT = 10;

// Closer to the noise than this, the profile would describe the room as much as the pen.
const MIN_SIGNAL_TO_NOISE_DB = 10;
// Clicks of one pen at one distance vary less than this in level and in spectrum, apart from a few odd ones.
const MAX_LEVEL_DEVIATION_DB = 6;
const MAX_SPECTRUM_DEVIATION_DB = 6;

function summarizeClicks(clicks) {
  return {
    levelDbfs: getMedian(clicks.map(({ peakDbfs }) => peakDbfs)),
    bandLevelsDb: clicks[0].spectrum.bandPowers.map((_, band) =>
      getMedian(
        clicks.map(
          ({ spectrum, envelope }) =>
            toDecibels(spectrum.bandPowers[band]) - envelope.levelDb,
        ),
      ),
    ),
  };
}

function isCloseToNoise(clicks) {
  const marginsDb = clicks.map(({ envelope }) => envelope.signalToNoiseDb);
  return getMedian(marginsDb) < MIN_SIGNAL_TO_NOISE_DB;
}

function areClicksConsistent(clicks, penProfile) {
  return (
    getDeviation(clicks.map(({ peakDbfs }) => peakDbfs)) <=
      MAX_LEVEL_DEVIATION_DB &&
    getMedian(clicks.map((click) => getProfileDistanceDb(click, penProfile))) <=
      MAX_SPECTRUM_DEVIATION_DB
  );
}

/** A detector without the `minPeakDbfs` gate, which builds a pen profile from the clicks that it counts. */
export function createPenCalibrator({ sampleRate }) {
  const clicks = [];
  const detector = createClickDetector({
    config: { ...DETECTOR_CONFIGS.normal, minPeakDbfs: -Infinity },
    sampleRate,
    onClick(click) {
      if (clicks.length <= CALIBRATION_CLICK_COUNT) clicks.push(click);
    },
  });
  let hasNoiseWarning = false;

  function processFrame(samples) {
    const events = detector.processFrame(samples);
    hasNoiseWarning ||= events.some(
      ({ warning }) => warning === "highNoiseLevel",
    );
    return events;
  }

  function getCountFailure() {
    if (hasNoiseWarning) return "highNoiseLevel";
    return clicks.length < CALIBRATION_CLICK_COUNT
      ? "tooFewClicks"
      : "tooManyClicks";
  }

  function buildProfile() {
    if (clicks.length !== CALIBRATION_CLICK_COUNT)
      return { failure: getCountFailure() };
    if (isCloseToNoise(clicks)) return { failure: "highNoiseLevel" };
    const penProfile = summarizeClicks(clicks);
    return areClicksConsistent(clicks, penProfile)
      ? { penProfile }
      : { failure: "inconsistentClicks" };
  }

  return { ...detector, processFrame, buildProfile };
}
