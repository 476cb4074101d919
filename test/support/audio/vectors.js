import { mixSound, renderClick, renderNoise } from "./synthesis";

/** Renders a recipe of test/fixtures/detector/vectors.json. DetectorVector.swift renders the same samples. */
export function renderVector({ sampleRate, durationS, noiseDbfs, sounds }) {
  const samples = renderNoise({ durationS, rmsDbfs: noiseDbfs, sampleRate });
  let seed = 1;
  for (const { timesS, peakDbfs, ...mechanism } of sounds) {
    for (const timeS of timesS) {
      seed += 1;
      mixSound(
        samples,
        renderClick({ peakDbfs, mechanism, sampleRate, seed }),
        timeS,
        sampleRate,
      );
    }
  }
  return samples;
}
