import {
  createRandom,
  mixSound,
  renderClick,
  renderSignal,
  SAMPLE_RATE,
  scaleToPeak,
  toGain,
} from "./synthesis";

const TWO_PI = 2 * Math.PI;
const SYLLABLE_S = 0.22;
const CONSONANT_S = 0.06;
const HARMONIC_COUNT = 24;
const MOTOR_HZ = 170;

/** Resonances of a phone's case against a hard table. */
const RATTLE_MECHANISM = { frequenciesHz: [900, 1700, 2500], decayS: 0.003 };

export function renderTone({ durationS, frequencyHz, peakDbfs }) {
  const gain = toGain(peakDbfs);
  return renderSignal(
    durationS,
    (timeS) => gain * Math.sin(TWO_PI * frequencyHz * timeS),
  );
}

/** A haptic pulse or a fingertip, heard through the phone's case. */
export function renderThump({ peakDbfs }) {
  const thump = renderSignal(
    0.1,
    (timeS) => Math.sin(TWO_PI * MOTOR_HZ * timeS) * Math.exp(-timeS / 0.012),
  );
  return scaleToPeak(thump, peakDbfs);
}

/** 50 ms of a vibration motor, with the harmonics of a case that chatters. */
export function renderBuzz({ peakDbfs }) {
  const buzz = renderSignal(0.05, (timeS) =>
    Math.tanh(20 * Math.sin(TWO_PI * MOTOR_HZ * timeS)),
  );
  return scaleToPeak(buzz, peakDbfs);
}

/** A phone that jumps on a hard table: as sharp as a click, with another spectrum. */
export function renderRattle({ peakDbfs, seed = 1 }) {
  return renderClick({ peakDbfs, mechanism: RATTLE_MECHANISM, seed });
}

/** A struck glass: a sharp onset that rings on. */
export function renderChime({ peakDbfs }) {
  return renderClick({
    peakDbfs,
    mechanism: { frequenciesHz: [2600, 5300], decayS: 0.08 },
  });
}

/** A knock on a door: a sharp onset with a loud low-frequency tail. */
export function renderKnock({ peakDbfs }) {
  const body = renderSignal(
    0.2,
    (timeS) => Math.sin(TWO_PI * 350 * timeS) * Math.exp(-timeS / 0.03),
  );
  return scaleToPeak(
    mixSound(body, renderRattle({ peakDbfs: -6 }), 0),
    peakDbfs,
  );
}

/** Speech-like sound: syllables of a hissed consonant and a voiced vowel, at varying pitch and level. */
export function renderSpeech({ durationS, peakDbfs, seed = 1 }) {
  const drawUniform = createRandom(seed);
  const output = new Float32Array(Math.round(durationS * SAMPLE_RATE));
  const getFade = (timeS, lengthS) => Math.sin((Math.PI * timeS) / lengthS);

  function renderVowel(pitchHz) {
    const vowelS = SYLLABLE_S - CONSONANT_S;
    const period = renderSignal(1 / pitchHz, (timeS) => {
      let sum = 0;
      for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
        sum += Math.sin(TWO_PI * harmonic * pitchHz * timeS) / harmonic;
      }
      return sum;
    });
    return renderSignal(
      vowelS,
      (timeS) =>
        period[Math.round(timeS * SAMPLE_RATE) % period.length] *
        getFade(timeS, vowelS),
    );
  }

  for (let startS = 0; startS + SYLLABLE_S <= durationS; startS += SYLLABLE_S) {
    const hissGain = drawUniform(0.05, 0.4);
    const consonant = renderSignal(
      CONSONANT_S,
      (timeS) => hissGain * drawUniform() * getFade(timeS, CONSONANT_S),
    );
    mixSound(output, consonant, startS);
    mixSound(output, renderVowel(drawUniform(100, 220)), startS + CONSONANT_S);
  }
  return scaleToPeak(output, peakDbfs);
}
