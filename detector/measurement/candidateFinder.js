import { HOP_S } from "../config";
import { getMax, toDecibels } from "../math";
import { createBandAnalyzer } from "./bandAnalyzer";
import {
  createEnvelope,
  LOOKAHEAD_HOPS,
  ONSET_GAP_HOPS,
  PEAK_HOPS,
} from "./envelope";
import {
  BACKGROUND_RANGE,
  measureEnvelopeFeatures,
  measureRiseDb,
  WIDEBAND_TAIL_RANGE,
} from "./envelopeFeatures";
import { createHopMeter } from "./hopMeter";
import { createSlidingWindow } from "./slidingWindow";

// The lookahead, and the noise window before the onset. No older audio is needed.
const RETAINED_HOPS = LOOKAHEAD_HOPS + 8;
// The start of the stream is itself an onset, and has no background to measure.
const FIRST_ONSET_HOP = -BACKGROUND_RANGE[0];
// A low voice or a motor is a train of pulses, each no louder than the last. Describing one every 100 ms shows
// its level, and describing all of them would exceed the CPU budget.
const PULSE_TRAIN_RISE_DB = 4;
const PULSE_TRAIN_STEP_HOPS = 50;
// After a step in the DC offset the signal stays this flat, in power relative to the step. No sound does.
const FLAT_TAIL_RATIO = 1e-5;

/** Finds the onsets in a stream of samples, and describes each as a candidate for a click. */
export function createCandidateFinder({ sampleRate, thresholdFactor }) {
  const hopLength = Math.round(HOP_S * sampleRate);
  const meter = createHopMeter(sampleRate, hopLength);
  const analyzer = createBandAnalyzer(sampleRate);
  const highPass = createEnvelope();
  const treble = createEnvelope();
  const wideband = createEnvelope();
  const peakPowers = createSlidingWindow(LOOKAHEAD_HOPS, 0);
  const peakOffsets = createSlidingWindow(LOOKAHEAD_HOPS, 0);
  const buffer = new Float32Array(2 * RETAINED_HOPS * hopLength);
  let bufferedCount = RETAINED_HOPS * hopLength;
  let hopCount = 0;
  let lastOnsetHop = 0;

  const toSeconds = (hopIndex) => (hopIndex * hopLength) / sampleRate;

  function describeCandidate(onsetHop, peakDelay) {
    const onsetIndex = bufferedCount - LOOKAHEAD_HOPS * hopLength;
    const peakIndex =
      onsetIndex +
      peakDelay * hopLength +
      peakOffsets.getLatest(LOOKAHEAD_HOPS)[peakDelay];
    return {
      onsetHop,
      timeS: toSeconds(onsetHop),
      peakDbfs: toDecibels(
        getMax(peakPowers.getLatest(LOOKAHEAD_HOPS).slice(0, PEAK_HOPS)),
      ),
      spectrum: analyzer.measureSpectrum(buffer, onsetIndex, peakIndex),
      envelope: measureEnvelopeFeatures({ highPass, treble, wideband }),
    };
  }

  function isOffsetStep() {
    const precedingIndex = bufferedCount - (LOOKAHEAD_HOPS + 1) * hopLength;
    const step = buffer[bufferedCount - 1] - buffer[precedingIndex];
    return (
      getMax(wideband.getPowers(WIDEBAND_TAIL_RANGE)) <
      FLAT_TAIL_RATIO * step * step
    );
  }

  function findCandidate() {
    const onsetHop = hopCount - LOOKAHEAD_HOPS;
    if (onsetHop < FIRST_ONSET_HOP || onsetHop - lastOnsetHop < ONSET_GAP_HOPS)
      return null;
    const peakDelay =
      highPass.findPeakDelay(thresholdFactor) ??
      treble.findPeakDelay(thresholdFactor);
    if (peakDelay === null || isOffsetStep()) return null;
    const isPulseTrain =
      Math.max(measureRiseDb(highPass), measureRiseDb(treble)) <
      PULSE_TRAIN_RISE_DB;
    if (isPulseTrain && onsetHop - lastOnsetHop < PULSE_TRAIN_STEP_HOPS)
      return null;
    lastOnsetHop = onsetHop;
    return describeCandidate(onsetHop, peakDelay);
  }

  /** Repeats the previous sample over each non-finite one. Zeros would make a step, which sounds like a click. */
  function measureRepairedHop(startIndex) {
    for (let index = startIndex; index < bufferedCount; index++) {
      if (!Number.isFinite(buffer[index])) buffer[index] = buffer[index - 1];
    }
    return meter.measureHop(buffer, startIndex);
  }

  function recordHop() {
    const startIndex = bufferedCount - hopLength;
    const hop =
      meter.measureHop(buffer, startIndex) ?? measureRepairedHop(startIndex);
    highPass.appendPower(hop.power);
    treble.appendPower(hop.treblePower);
    wideband.appendPower(hop.widebandPower);
    peakPowers.appendValue(hop.peakPower);
    peakOffsets.appendValue(hop.peakOffset);
    hopCount += 1;
  }

  /** Calls `onHop(timeS, candidate)` for each hop that `samples` completes. `candidate` is usually null. */
  function processSamples(samples, onHop) {
    let readIndex = 0;
    while (readIndex < samples.length) {
      if (bufferedCount === buffer.length) {
        bufferedCount = RETAINED_HOPS * hopLength;
        buffer.copyWithin(0, bufferedCount);
      }
      const count = Math.min(
        hopLength - (bufferedCount % hopLength),
        samples.length - readIndex,
      );
      buffer.set(samples.subarray(readIndex, readIndex + count), bufferedCount);
      readIndex += count;
      bufferedCount += count;
      if (bufferedCount % hopLength === 0) {
        recordHop();
        onHop(toSeconds(hopCount), findCandidate());
      }
    }
  }

  return {
    processSamples,
    getTimeS: () => toSeconds(hopCount),
    getNoiseFloor: highPass.getNoiseFloor,
    getRecentPeakDbfs: () =>
      toDecibels(getMax(peakPowers.getLatest(LOOKAHEAD_HOPS))),
  };
}
