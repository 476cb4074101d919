import FFT from "fft.js";

import { MIN_POWER } from "../math";

// About the length of a click: 256 samples at 44.1 and 48 kHz.
const WINDOW_S = 0.0053;
// Wide bands, because the fine structure of the spectrum changes from one click to the next.
const BAND_EDGES_HZ = [
  200, 1000, 2000, 3000, 4200, 5800, 7800, 10000, 13000, 16000, 20000,
];

// The first band above the high-pass filter's cutoff.
const FIRST_CLICK_BAND = 2;
// The window is centred just after the peak sample, where a click has most of its energy.
const PEAK_DELAY_S = 0.0005;
// The noise window ends this long before the onset, clear of the click's first samples.
const NOISE_GAP_S = 0.0027;
// Noise can fall while a click sounds, so subtracting it must leave something.
const MIN_SIGNAL_SHARE = 0.25;

function sumClickBands(bandPowers) {
  return bandPowers
    .slice(FIRST_CLICK_BAND)
    .reduce((sum, power) => sum + power, 0);
}

/** Measures a candidate's power, and that of the noise before it, in each band below the Nyquist frequency. */
export function createBandAnalyzer(sampleRate) {
  const windowLength = 2 ** Math.round(Math.log2(WINDOW_S * sampleRate));
  const edgeBins = BAND_EDGES_HZ.filter(
    (edgeHz) => edgeHz <= sampleRate / 2,
  ).map((edgeHz) => Math.round((edgeHz * windowLength) / sampleRate));
  const hannWindow = Float64Array.from(
    { length: windowLength },
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / windowLength),
  );
  // A one-sided spectrum, and the Hann window's mean square of 3/8.
  const powerScale = 2 / (0.375 * windowLength * windowLength);
  const fft = new FFT(windowLength);
  const input = new Array(windowLength).fill(0);
  const spectrum = fft.createComplexArray();

  function measureBandPowers(samples, startIndex) {
    for (let index = 0; index < windowLength; index++) {
      input[index] = samples[startIndex + index] * hannWindow[index];
    }
    fft.realTransform(spectrum, input);

    return edgeBins.slice(1).map((endBin, bandIndex) => {
      let sum = 0;
      for (let bin = edgeBins[bandIndex]; bin < endBin; bin++) {
        const real = spectrum[2 * bin];
        const imaginary = spectrum[2 * bin + 1];
        sum += real * real + imaginary * imaginary;
      }
      return powerScale * sum + MIN_POWER;
    });
  }

  function measureSpectrum(samples, onsetIndex, peakIndex) {
    const startIndex =
      peakIndex + Math.round(PEAK_DELAY_S * sampleRate) - windowLength / 2;
    const noiseStartIndex =
      onsetIndex - Math.round(NOISE_GAP_S * sampleRate) - windowLength;
    const bandPowers = measureBandPowers(samples, startIndex);
    const noiseBandPowers = measureBandPowers(samples, noiseStartIndex);
    const totalPower = sumClickBands(bandPowers);
    const signalPower = Math.max(
      totalPower - sumClickBands(noiseBandPowers),
      MIN_SIGNAL_SHARE * totalPower,
    );
    return { bandPowers, noiseBandPowers, totalPower, signalPower };
  }

  return { measureSpectrum };
}
