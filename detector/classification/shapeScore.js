import { clamp } from "../math";

// Each term gives `weight` points per decibel between `min` and `max`. The limits keep one extreme feature from
// outweighing the others.

// A click starts within a hop or two; a consonant or a rustle builds up.
const RISE = { weight: 0.35, min: -Infinity, max: 35 };
// Most clicks are over after 10 ms; a consonant is not.
const EARLY_DECAY = { weight: 0.55, min: -Infinity, max: 16 };
// Even a long click is over after 25 ms; crockery and music ring on.
const LATE_DECAY = { weight: 0.75, min: -Infinity, max: 20 };
// A beep out of silence has an ideal rise, which must not make up for no decay at all.
const MIN_DECAY_DB = 7;
const DECAY_SHORTFALL = { weight: -2, min: 0, max: MIN_DECAY_DB };
// A vowel follows a consonant, mostly below the high-pass filter.
const WIDEBAND_DECAY = { weight: 0.6, min: -25, max: 9 };
// A knock or a footstep brings its own low-frequency tail.
const THUD = { weight: -1.6, min: -5, max: 7 };
// A sound that stops abruptly ends in a click of its own.
const MAX_BACKGROUND_DROP_DB = 20;
const EXCESS_BACKGROUND_DROP = { weight: -1.5, min: 0, max: 20 };
// One crackle of a rustle is no louder than those before it.
export const FULL_ISOLATION_DB = 12;
const ISOLATION = { weight: 1.3, min: -15, max: FULL_ISOLATION_DB };
// Stray sounds are most common just above the gate, so a candidate there needs a clearer shape.
const GATE_MARGIN = { weight: 1.2, min: 0, max: 12 };

// Steady noise, such as a fan's, limits every measured rise and decay but makes no click-like sounds. A candidate
// gets back points for each decibel by which its isolation from such noise is less than this.
const UNLIMITED_ISOLATION_DB = 16;
const STEADY_NOISE_CREDIT = { weight: 1, min: 0, max: 7 };
// The loudest hop of steady noise stays this close to the noise floor.
const MAX_STEADY_SPREAD_DB = 4;

// Gives an ideal click 24 points, and puts the boundary between clicks and other sounds at 0.
const TRANSIENT_OFFSET = -25.5;
// Few sounds other than clicks reach this transient score.
export const CLEAR_TRANSIENT_SCORE = 10;

export function scoreTerm({ weight, min, max }, valueDb) {
  return weight * clamp(valueDb, min, max);
}

/** Scores the candidate's own rise and decay. */
export function scoreTransient({ envelope }) {
  const decayDb = Math.max(envelope.earlyDecayDb, envelope.lateDecayDb);
  return (
    TRANSIENT_OFFSET +
    scoreTerm(RISE, envelope.riseDb) +
    scoreTerm(EARLY_DECAY, envelope.earlyDecayDb) +
    scoreTerm(LATE_DECAY, envelope.lateDecayDb) +
    scoreTerm(DECAY_SHORTFALL, MIN_DECAY_DB - decayDb) +
    scoreTerm(
      EXCESS_BACKGROUND_DROP,
      envelope.backgroundDropDb - MAX_BACKGROUND_DROP_DB,
    ) +
    scoreTerm(WIDEBAND_DECAY, envelope.widebandDecayDb) +
    scoreTerm(THUD, envelope.thudDb)
  );
}

/** The transient score without the penalties for a low-frequency tail, which a table or a haptic can add to a click. */
export function scoreSharpness(candidate) {
  const { widebandDecayDb, thudDb } = candidate.envelope;
  return (
    scoreTransient(candidate) +
    scoreTerm(WIDEBAND_DECAY, Infinity) -
    scoreTerm(WIDEBAND_DECAY, widebandDecayDb) +
    scoreTerm(THUD, -Infinity) -
    scoreTerm(THUD, thudDb)
  );
}

/** Returns 0 for a candidate well above both recent noise and the gate, and less for any other. */
export function scoreProminence({ isolationDb, gateMarginDb }) {
  return (
    scoreTerm(ISOLATION, isolationDb) -
    scoreTerm(ISOLATION, Infinity) +
    scoreTerm(GATE_MARGIN, gateMarginDb) -
    scoreTerm(GATE_MARGIN, Infinity)
  );
}

export function scoreSteadyNoise({ envelope }, isolationDb) {
  const isSteady =
    envelope.signalToNoiseDb - isolationDb < MAX_STEADY_SPREAD_DB;
  return isSteady
    ? scoreTerm(STEADY_NOISE_CREDIT, UNLIMITED_ISOLATION_DB - isolationDb)
    : 0;
}
