import { MIN_POWER } from "../math";

const CUTOFF_HZ = 2000;
// Enough samples to estimate a hop's unfiltered power, at a fraction of the cost of all of them.
const WIDEBAND_SAMPLE_COUNT = 12;

/**
 * Measures consecutive hops of `hopLength` samples:
 * - `power`, `peakPower` and `peakOffset`, after a second-order Butterworth high-pass filter;
 * - `treblePower`, of the filtered signal's first difference, in which a click stands out from a voice;
 * - `widebandPower`, the variance of the unfiltered signal, which shows voices and thuds.
 */
export function createHopMeter(sampleRate, hopLength) {
  const k = Math.tan((Math.PI * CUTOFF_HZ) / sampleRate);
  const gain = 1 / (1 + Math.SQRT2 * k + k * k);
  const filter = {
    a1: 2 * (k * k - 1) * gain,
    a2: (1 - Math.SQRT2 * k + k * k) * gain,
    // The digit is the delay in samples.
    input1: 0,
    slope1: 0,
    output1: 0,
    output2: 0,
  };
  const widebandStride = Math.floor(hopLength / WIDEBAND_SAMPLE_COUNT);

  function measureWidebandPower(samples, startIndex) {
    let sum = 0;
    let squareSum = 0;
    for (let step = 0; step < WIDEBAND_SAMPLE_COUNT; step++) {
      const sample = samples[startIndex + step * widebandStride];
      sum += sample;
      squareSum += sample * sample;
    }
    const mean = sum / WIDEBAND_SAMPLE_COUNT;
    return squareSum / WIDEBAND_SAMPLE_COUNT - mean * mean;
  }

  /** Returns null, and keeps the filter's state, if a sample is not finite. */
  function measureHop(samples, startIndex) {
    // This loop is a third of the detector's CPU time without a JIT, so it uses
    // only locals, and the filter's gain is applied after it.
    const { a1, a2 } = filter;
    let { input1, slope1, output1, output2 } = filter;
    const endIndex = startIndex + hopLength;
    let squareSum = 0;
    let lagSum = 0;
    let maxSquare = 0;
    let peakIndex = startIndex;
    for (let index = startIndex; index < endIndex; index++) {
      const input = samples[index];
      const slope = input - input1;
      const output = slope - slope1 - a1 * output1 - a2 * output2;
      const square = output * output;
      if (maxSquare < square) {
        maxSquare = square;
        peakIndex = index;
      }
      squareSum += square;
      lagSum += output * output1;
      input1 = input;
      slope1 = slope;
      output2 = output1;
      output1 = output;
    }
    if (!Number.isFinite(squareSum)) return null;

    // The sum of (output - output1)^2, expanded so that the loop needs one product for it.
    const trebleSum =
      2 * (squareSum - lagSum) +
      filter.output1 * filter.output1 -
      output1 * output1;
    filter.input1 = input1;
    filter.slope1 = slope1;
    filter.output1 = output1;
    filter.output2 = output2;
    return {
      power: (gain * gain * squareSum) / hopLength + MIN_POWER,
      treblePower: (gain * gain * trebleSum) / hopLength + MIN_POWER,
      widebandPower: measureWidebandPower(samples, startIndex) + MIN_POWER,
      peakPower: gain * gain * maxSquare,
      peakOffset: peakIndex - startIndex,
    };
  }

  return { measureHop };
}
