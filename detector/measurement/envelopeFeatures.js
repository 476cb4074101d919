import { getMax, getMean, getMedian, toDecibels } from "../math";
import { PEAK_HOPS } from "./envelope";

// Ranges of hops, [start, end), counted from the onset.
export const HISTORY_RANGE = [-250, -2];
export const BACKGROUND_RANGE = [-13, -1];
const PRECEDING_RANGE = [-8, -1];
const PEAK_RANGE = [-1, PEAK_HOPS];
const EARLY_TAIL_RANGE = [3, 7];
const LATE_TAIL_RANGE = [8, 17];
export const WIDEBAND_TAIL_RANGE = [5, 17];
const CONTOUR_RANGE = [2, 14];

// Steady noise rarely doubles its power over the tail, so twice its power is not the candidate's.
const STEADY_NOISE_FACTOR = 2;
// A voice rarely gains 10 dB within 30 ms, so power beyond that came with the candidate.
const VOICE_GROWTH_FACTOR = 10;

/** The mean power of the loudest two adjacent hops, which does not depend on where a hop boundary falls. */
function measureLevelPower(envelope) {
  const powers = envelope.getPowers(PEAK_RANGE);
  let maxSum = 0;
  for (let index = 1; index < powers.length; index++) {
    maxSum = Math.max(maxSum, powers[index - 1] + powers[index]);
  }
  return maxSum / 2;
}

/** The tail's power in steps of two hops. */
function measureContour(envelope) {
  const powers = envelope.getPowers(CONTOUR_RANGE);
  const contourPowers = [];
  for (let index = 0; index < powers.length; index += 2) {
    contourPowers.push((powers[index] + powers[index + 1]) / 2);
  }
  return contourPowers;
}

/** The level at the current onset over the loudest hop of the 16 ms before it. */
export function measureRiseDb(envelope) {
  return toDecibels(
    measureLevelPower(envelope) / getMax(envelope.getPowers(PRECEDING_RANGE)),
  );
}

/** Describes how the sound at the current onset rises and decays. */
export function measureEnvelopeFeatures({ highPass, treble, wideband }) {
  const levelPower = measureLevelPower(highPass);
  const levelDb = toDecibels(levelPower);
  const trebleLevelDb = toDecibels(measureLevelPower(treble));

  function measureDecayDb(range) {
    const decayDb = levelDb - toDecibels(getMedian(highPass.getPowers(range)));
    const trebleDecayDb =
      trebleLevelDb - toDecibels(getMedian(treble.getPowers(range)));
    return (decayDb + trebleDecayDb) / 2;
  }

  const tailPower = getMean(wideband.getPowers(WIDEBAND_TAIL_RANGE));
  const backgroundPowers = wideband.getPowers(BACKGROUND_RANGE);
  const backgroundPower = getMean(backgroundPowers);
  const steadyPower = Math.min(backgroundPower, wideband.getNoiseFloor());

  return {
    levelPower,
    levelDb,
    signalToNoiseDb: levelDb - toDecibels(highPass.getNoiseFloor()),
    riseDb: measureRiseDb(highPass),
    earlyDecayDb: measureDecayDb(EARLY_TAIL_RANGE),
    lateDecayDb: measureDecayDb(LATE_TAIL_RANGE),
    widebandDecayDb:
      levelDb - toDecibels(tailPower - STEADY_NOISE_FACTOR * steadyPower),
    thudDb:
      toDecibels(tailPower - VOICE_GROWTH_FACTOR * backgroundPower) - levelDb,
    backgroundDropDb:
      toDecibels(getMedian(backgroundPowers)) - toDecibels(tailPower),
    contourPowers: measureContour(highPass),
    noisePower: getMedian(highPass.getPowers(PRECEDING_RANGE)),
    historyPowers: highPass.getPowers(HISTORY_RANGE),
  };
}
