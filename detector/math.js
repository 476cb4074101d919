// -120 dB, below the quantization noise of 16-bit audio. Keeps levels finite.
export const MIN_POWER = 1e-12;

export function toDecibels(power) {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

export function toPower(decibels) {
  return 10 ** (decibels / 10);
}

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function getMedian(values) {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function getMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

export function getMax(values) {
  return Math.max(...values);
}

/** Mean absolute deviation from the median. A common offset does not change it. */
export function getDeviation(values) {
  const median = getMedian(values);
  return getMean(values.map((value) => Math.abs(value - median)));
}
