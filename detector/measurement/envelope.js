import { getMedian, MIN_POWER } from "../math";
import { createSlidingWindow } from "./slidingWindow";

// An onset is judged 36 ms later. With one frame of buffering, the event follows the click within 60 ms.
export const LOOKAHEAD_HOPS = 18;
// A click reaches its peak within 18 ms of its onset, even if it has two parts.
export const PEAK_HOPS = 9;
// The onset is the hop that comes within 6 dB of the peak after this many hops below that level.
export const ONSET_GAP_HOPS = 3;
const ONSET_POWER_RATIO = 0.25;

const NOISE_FLOOR_HOPS = 500;
// A 1 s median changes slowly, and sorting it on every hop would exceed the CPU budget.
const NOISE_FLOOR_UPDATE_HOPS = 100;

/** The last second of one kind of hop power, with its noise floor. */
export function createEnvelope() {
  const powers = createSlidingWindow(NOISE_FLOOR_HOPS, MIN_POWER);
  let hopCount = 0;
  let noiseFloor = MIN_POWER;

  function appendPower(power) {
    powers.appendValue(power);
    hopCount += 1;
    // The offset puts the first update before the first onset is judged.
    if (hopCount % NOISE_FLOOR_UPDATE_HOPS === LOOKAHEAD_HOPS) {
      noiseFloor = getMedian(
        powers.getLatest(Math.min(hopCount, NOISE_FLOOR_HOPS)),
      );
    }
  }

  /**
   * If a sound above `thresholdFactor` times the noise floor began LOOKAHEAD_HOPS ago, returns the number of hops
   * from its onset to its peak. Otherwise returns null.
   */
  function findPeakDelay(thresholdFactor) {
    const { values, endIndex } = powers;
    const onsetIndex = endIndex - LOOKAHEAD_HOPS;
    const onsetPower = values[onsetIndex];
    const minPeakPower = thresholdFactor * noiseFloor;
    if (onsetPower < ONSET_POWER_RATIO * minPeakPower) return null;

    let precedingPower = 0;
    for (let index = onsetIndex - ONSET_GAP_HOPS; index < onsetIndex; index++) {
      if (values[index] > precedingPower) precedingPower = values[index];
    }
    if (onsetPower <= precedingPower) return null;

    let peakIndex = onsetIndex;
    for (let index = onsetIndex + 1; index < onsetIndex + PEAK_HOPS; index++) {
      if (values[index] > values[peakIndex]) peakIndex = index;
    }
    const crossingPower = ONSET_POWER_RATIO * values[peakIndex];
    const isOnset =
      precedingPower < crossingPower && onsetPower >= crossingPower;
    return isOnset && values[peakIndex] >= minPeakPower
      ? peakIndex - onsetIndex
      : null;
  }

  /** Returns the powers of hops [start, end), counted from the hop LOOKAHEAD_HOPS ago. */
  function getPowers([start, end]) {
    const onsetIndex = powers.endIndex - LOOKAHEAD_HOPS;
    return powers.values.slice(onsetIndex + start, onsetIndex + end);
  }

  return {
    appendPower,
    findPeakDelay,
    getPowers,
    getNoiseFloor: () => noiseFloor,
  };
}
