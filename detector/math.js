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

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMedian(values) {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
