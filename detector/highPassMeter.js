const CUTOFF_HZ = 2000;

/** Measures audio through a second-order Butterworth high-pass filter. */
export function createHighPassMeter(sampleRate) {
  const k = Math.tan((Math.PI * CUTOFF_HZ) / sampleRate);
  const gain = 1 / (1 + Math.SQRT2 * k + k * k);
  const feedback = {
    a1: 2 * (k * k - 1) * gain,
    a2: (1 - Math.SQRT2 * k + k * k) * gain,
  };
  const state = { w1: 0, w2: 0 };

  /**
   * Filters samples[startIndex, endIndex), continuing from the previous call.
   * Returns the mean and the largest squared output, or null if a sample is
   * not finite.
   */
  function measureSamples(samples, startIndex, endIndex) {
    // This loop is half of the detector's CPU time without a JIT, so it uses
    // only locals, and the filter's gain is applied after it.
    const { a1, a2 } = feedback;
    let { w1, w2 } = state;
    let sum = 0;
    let max = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const w0 = samples[index] - a1 * w1 - a2 * w2;
      const output = w0 - w1 - w1 + w2;
      const square = output * output;
      sum += square;
      if (square > max) max = square;
      w2 = w1;
      w1 = w0;
    }

    const isValid = Number.isFinite(sum);
    state.w1 = isValid ? w1 : 0;
    state.w2 = isValid ? w2 : 0;
    if (!isValid) return null;
    return {
      meanPower: (gain * gain * sum) / (endIndex - startIndex),
      peakPower: gain * gain * max,
    };
  }

  return { measureSamples };
}
