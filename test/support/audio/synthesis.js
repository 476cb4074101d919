export const SAMPLE_RATE = 48000;

const ROOM_NOISE_DBFS = -75;
// A sound is rendered for this many time constants, by when it is 70 dB down.
const DECAY_LENGTH_FACTOR = 8;

/** Resonances and amplitude time constant of the default synthetic pen. */
export const PEN_MECHANISM = {
  frequenciesHz: [3100, 4700, 6400, 8900],
  decayS: 0.0015,
};

export function toGain(decibels) {
  return 10 ** (decibels / 20);
}

/** Returns a seeded generator of uniform values in [min, max). */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return function drawUniform(min = -1, max = 1) {
    state = (Math.imul(state, 1103515245) + 12345) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}

/** Samples getValue(timeS) over durationS. */
export function renderSignal(durationS, getValue, sampleRate = SAMPLE_RATE) {
  const samples = new Float32Array(Math.round(durationS * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getValue(index / sampleRate);
  }
  return samples;
}

export function scaleToPeak(samples, peakDbfs) {
  const peak = samples.reduce((max, value) => Math.max(max, value, -value), 0);
  const gain = toGain(peakDbfs) / peak;
  return samples.map((value) => value * gain);
}

/** Adds sound to output at timeS, in place, and returns output. */
export function mixSound(output, sound, timeS, sampleRate = SAMPLE_RATE) {
  const startIndex = Math.round(timeS * sampleRate);
  const length = Math.min(sound.length, output.length - startIndex);
  for (let index = 0; index < length; index++) {
    output[startIndex + index] += sound[index];
  }
  return output;
}

export function renderNoise({
  durationS,
  rmsDbfs = ROOM_NOISE_DBFS,
  sampleRate = SAMPLE_RATE,
  seed = 1,
}) {
  const drawUniform = createRandom(seed);
  const amplitude = toGain(rmsDbfs) * Math.sqrt(3);
  return renderSignal(durationS, () => amplitude * drawUniform(), sampleRate);
}

/** Renders one impact: damped resonances plus a noise burst. */
export function renderClick({
  peakDbfs = -18,
  mechanism = PEN_MECHANISM,
  sampleRate = SAMPLE_RATE,
  seed = 1,
} = {}) {
  const drawUniform = createRandom(seed);
  const angularFrequencies = mechanism.frequenciesHz
    .map((frequencyHz) => 2 * Math.PI * frequencyHz * drawUniform(0.98, 1.02))
    .filter((angularFrequency) => angularFrequency < Math.PI * sampleRate);

  function getValue(timeS) {
    const excitation = angularFrequencies.reduce(
      (sum, angularFrequency) => sum + Math.sin(angularFrequency * timeS),
      drawUniform(),
    );
    return excitation * Math.exp(-timeS / mechanism.decayS);
  }

  const durationS = DECAY_LENGTH_FACTOR * mechanism.decayS;
  return scaleToPeak(renderSignal(durationS, getValue, sampleRate), peakDbfs);
}

export function createClickTimes({ clickCount, intervalS = 0.14, startS = 1 }) {
  return Array.from(
    { length: clickCount },
    (_, index) => startS + index * intervalS,
  );
}

/** Renders clicks over quiet room noise. */
export function renderClickTrain({
  clickTimesS,
  durationS = clickTimesS.at(-1) + 0.5,
  peakDbfs = -18,
  mechanism = PEN_MECHANISM,
  noiseDbfs = ROOM_NOISE_DBFS,
  sampleRate = SAMPLE_RATE,
  seed = 1,
}) {
  const output = renderNoise({
    durationS,
    rmsDbfs: noiseDbfs,
    sampleRate,
    seed,
  });
  clickTimesS.forEach((timeS, index) => {
    const clickSeed = seed * 1000 + index;
    const click = renderClick({
      peakDbfs,
      mechanism,
      sampleRate,
      seed: clickSeed,
    });
    mixSound(output, click, timeS, sampleRate);
  });
  return output;
}
