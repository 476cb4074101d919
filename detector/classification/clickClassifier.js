import { WARM_UP_S } from "../config";
import {
  CLOSE_MISMATCH,
  compareSounds,
  createClickMemory,
  isCloseMatch,
  NEUTRAL_MISMATCH,
} from "./clickMemory";
import { createLevelGate } from "./levelGate";
import {
  CLEAR_TRANSIENT_SCORE,
  scoreProminence,
  scoreSharpness,
  scoreSteadyNoise,
  scoreTransient,
} from "./shapeScore";

// Clicks 30 ms apart both count, and each onset can be off by one hop.
const MIN_INTERVAL_S = 0.025;
// Inside `refractoryMs` a candidate is more likely part of the last click's reverberation.
const REFRACTORY_PENALTY = 14;
// Inside `refractoryMs`, a candidate this much weaker than the last click is its echo. An echo follows every click,
// so the limit depends on whether the click before had one.
const ECHO_DROP_DB = { expected: 5, unknown: 7.5, unexpected: 12 };
// Longer than a change of grip. After such a pause the next sound is less likely to be the pen.
const PAUSE_S = 1.2;
const PAUSE_PENALTY = 9;
// How far under the gate a click that matches the earlier ones still counts.
const GATE_TOLERANCE_DB = 6;
// The phone's speaker is close to its microphone, so a spoken consonant can score a little above 0.
const MIN_SCORE_DURING_SPEECH = 8;
// A rejected sound this recent shows that the room makes stray sounds. Longer than a pause in speech.
const STRAY_WINDOW_S = 3;
// A false first click becomes the reference that admits more, so among stray sounds it needs this score.
const MIN_FIRST_SCORE_AMONG_STRAYS = 6;
// Without stray sounds, a clear transient during dialling is more likely a weak click than anything else.
// It counts, and its low score raises a warning.
const MIN_SCORE_WITHOUT_STRAYS = -5;
// This many similar sharp sounds, faster than a clock ticks, are a pen that is not being counted.
const SERIES_LENGTH = 3;
const SERIES_WINDOW_S = 1.8;
// Lets a series continue across a few other sounds.
const SERIES_CAPACITY = 6;
// A click rises from near the noise floor. A pulse of a voice rises from the voice, by a smaller share of its level.
const MIN_SERIES_RISE_SHARE = 0.6;
// A click is about as loud as the clicks before it. A vowel starts far below its consonant in this band.
const MIN_SERIES_ISOLATION_DB = -7;

function canJoinSeries(
  { envelope },
  { transientScore, sharpnessScore, isolationDb },
) {
  if (isolationDb <= MIN_SERIES_ISOLATION_DB) return false;
  if (transientScore > 0) return true;
  return (
    sharpnessScore > 0 &&
    envelope.riseDb > MIN_SERIES_RISE_SHARE * envelope.signalToNoiseDb
  );
}

/**
 * Decides what each candidate is. A decision's `outcome` is "click", or the reason why it is none: "warmUp",
 * "bounce", "echo", "belowGate", "lowScore" or "ownOutput".
 */
export function createClickClassifier({ config, penProfile }) {
  const gate = createLevelGate({ minPeakDbfs: config.minPeakDbfs, penProfile });
  const memory = createClickMemory();
  const warmUpClicks = [];
  let lastClick = null;
  let echoDropDb = ECHO_DROP_DB.unknown;
  let hasHeardEcho = false;
  let lastStrayS = -Infinity;
  let sharpRejections = [];

  /** How much weaker the candidate is than both the last click and the typical click. */
  function measureDropDb(candidate, match) {
    return Math.min(
      lastClick.peakDbfs - candidate.peakDbfs,
      -match.levelOffsetDb,
    );
  }

  function collectEvidence(candidate) {
    const intervalS = lastClick ? candidate.timeS - lastClick.timeS : Infinity;
    const isInRefractory = intervalS < config.refractoryMs / 1000;
    const isAfterPause = lastClick !== null && intervalS > PAUSE_S;
    const match = memory.compareCandidate(candidate);
    const isolationDb = memory.measureIsolationDb(candidate);
    const gateMarginDb = candidate.peakDbfs - gate.gateDbfs;
    const transientScore = scoreTransient(candidate);
    const score =
      transientScore +
      scoreProminence({ isolationDb, gateMarginDb }) +
      scoreSteadyNoise(candidate, isolationDb) +
      (match ? match.score : gate.scoreProfileMatch(candidate)) -
      (isInRefractory ? REFRACTORY_PENALTY : 0) -
      (isAfterPause ? PAUSE_PENALTY : 0);
    const dropDb = isInRefractory ? measureDropDb(candidate, match) : 0;
    const penLevelDb = candidate.envelope.levelDb - (match?.levelOffsetDb ?? 0);
    return {
      score,
      transientScore,
      sharpnessScore: scoreSharpness(candidate),
      match,
      penLevelDb,
      isolationDb,
      gateMarginDb,
      dropDb,
      intervalS,
      isInRefractory,
      isAfterPause,
    };
  }

  /** Until a click has been counted, the pen is known only from dialling in the warm-up. */
  function isKnownPenSound(candidate, match) {
    return match
      ? match.mismatch < CLOSE_MISMATCH
      : isCloseMatch(candidate, warmUpClicks);
  }

  function getMinScore({ timeS }, { transientScore, match, isAfterPause }) {
    const hasStrays = timeS - lastStrayS < STRAY_WINDOW_S;
    if (!match) return hasStrays ? MIN_FIRST_SCORE_AMONG_STRAYS : 0;
    const isLikelyClick =
      !hasStrays && !isAfterPause && transientScore > CLEAR_TRANSIENT_SCORE;
    return isLikelyClick ? MIN_SCORE_WITHOUT_STRAYS : 0;
  }

  function decideOutcome(candidate, evidence, outputs) {
    const { score, match, gateMarginDb, dropDb, intervalS } = evidence;
    if (candidate.timeS < WARM_UP_S) return "warmUp";
    if (intervalS < MIN_INTERVAL_S) return "bounce";
    if (dropDb > echoDropDb) return "echo";
    if (gateMarginDb < (match ? -GATE_TOLERANCE_DB : 0)) return "belowGate";
    if (score <= getMinScore(candidate, evidence)) return "lowScore";
    const canBeOutput =
      outputs.isDuringImpact ||
      (outputs.isDuringSpeech && score < MIN_SCORE_DURING_SPEECH);
    return canBeOutput && !isKnownPenSound(candidate, match)
      ? "ownOutput"
      : "click";
  }

  function recordClick(candidate) {
    memory.addClick(candidate);
    if (lastClick)
      echoDropDb = hasHeardEcho
        ? ECHO_DROP_DB.expected
        : ECHO_DROP_DB.unexpected;
    lastClick = candidate;
    hasHeardEcho = false;
    sharpRejections = [];
  }

  function recordWarmUpSound(candidate, { isDuringHaptic }) {
    memory.addWarmUpSound(candidate);
    if (!isDuringHaptic) warmUpClicks.push(candidate);
  }

  /** Returns whether the sharp but rejected `candidate` completes a series. */
  function extendRejectedSeries(candidate) {
    const similarSounds = sharpRejections.filter(
      (earlier) =>
        candidate.timeS - earlier.timeS < SERIES_WINDOW_S &&
        compareSounds(candidate, [earlier]).mismatch < NEUTRAL_MISMATCH,
    );
    sharpRejections = [...sharpRejections, candidate].slice(-SERIES_CAPACITY);
    return similarSounds.length + 1 >= SERIES_LENGTH;
  }

  /** `outputs` says which of the app's own outputs may be sounding. */
  function classifyCandidate(candidate, outputs) {
    const evidence = collectEvidence(candidate);
    const outcome = decideOutcome(candidate, evidence, outputs);
    if (outcome === "click") recordClick(candidate);
    if (outcome === "echo") hasHeardEcho = true;
    if (outcome === "warmUp" && evidence.transientScore > CLEAR_TRANSIENT_SCORE)
      recordWarmUpSound(candidate, outputs);

    const isRejected = outcome === "belowGate" || outcome === "lowScore";
    if (isRejected) lastStrayS = candidate.timeS;
    const isUncountedSeries =
      isRejected &&
      canJoinSeries(candidate, evidence) &&
      extendRejectedSeries(candidate);
    // The memory may hold another sound than the pen's. Adding the series ends that lock-out.
    const isLockedOut =
      isUncountedSeries &&
      evidence.transientScore > 0 &&
      outcome === "lowScore" &&
      lastClick !== null;
    if (isLockedOut) memory.addClick(candidate);
    return { candidate, evidence, outputs, outcome, isUncountedSeries };
  }

  return { classifyCandidate };
}
