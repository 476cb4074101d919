import {
  CLOSE_MISMATCH,
  compareSounds,
  KNOWN_PEN_CLICK_COUNT,
} from "./classification/clickMemory";

// How long after its request an output can sound: up to 200 ms of latency, 100 ms of audio that was recorded
// but not yet delivered, and the output's own length.
const TICK_WINDOW_S = 0.35;
const STRONG_HAPTIC_WINDOW_S = 0.6;
// The end of an utterance is not reported. This covers the longest one that is spoken during a sure count.
const SPEECH_WINDOW_S = 5;
// A finger sounds before its touch event, and that audio may arrive before or after the event.
const TOUCH_MARGIN_S = 0.15;
// A probe tick further under the gate than this cannot be counted.
const AUDIBLE_GATE_MARGIN_DB = -9;
// A click is the pen's and not a haptic's only if its spectrum is this much nearer to the pen than to the probe.
const MIN_PROBE_MARGIN_DB = 1.5;
// A sound this far from every remembered spectrum is new, and one this near to another is its repeat.
const NEW_SPECTRUM_DB = 4.5;
const REPEATED_SPECTRUM_DB = 2;
// A hand changes grip sooner. Refusing ticks from here to the next pause ends any feedback loop.
const MAX_CONSECUTIVE_TICKS = 30;

/** Tracks when the app's own haptics and speech and the user's touches can sound, and refuses ticks that are audible. */
export function createOutputGuard() {
  let tickEndS = -Infinity;
  let impactStartS = -Infinity;
  let impactEndS = -Infinity;
  let speechEndS = -Infinity;
  let consecutiveTickCount = 0;
  let isTickAudible = false;
  const probeSounds = [];
  let lastUnmatchedClickS = -Infinity;
  let suspectedTickS = -Infinity;

  const isDuringImpact = (timeS) =>
    timeS >= impactStartS && timeS <= impactEndS;

  function expectImpact(startS, endS) {
    if (startS > impactEndS) impactStartS = startS;
    impactEndS = Math.max(impactEndS, endS);
  }

  function requestTick(timeS) {
    if (isTickAudible) return false;
    consecutiveTickCount = timeS <= tickEndS ? consecutiveTickCount + 1 : 1;
    tickEndS = timeS + TICK_WINDOW_S;
    return consecutiveTickCount <= MAX_CONSECUTIVE_TICKS;
  }

  function refuseTicks() {
    isTickAudible = true;
  }

  function expectStrongHaptic(timeS) {
    expectImpact(timeS, timeS + STRONG_HAPTIC_WINDOW_S);
  }

  function expectSpeech(timeS) {
    speechEndS = timeS + SPEECH_WINDOW_S;
  }

  /** Returns whether the touch may already have been counted. */
  function expectTouch(timeS) {
    expectImpact(timeS - TOUCH_MARGIN_S, timeS + TOUCH_MARGIN_S);
    return timeS - lastUnmatchedClickS < TOUCH_MARGIN_S;
  }

  function reviewWarmUpSound({ candidate, evidence }) {
    if (
      candidate.timeS > tickEndS ||
      evidence.gateMarginDb < AUDIBLE_GATE_MARGIN_DB
    )
      return;
    isTickAudible = true;
    if (evidence.transientScore > 0) probeSounds.push(candidate);
  }

  /**
   * Ticks become audible in mid-run when the phone is put on a table. A new sound then follows a tick, is counted,
   * and comes again after its own tick.
   */
  function detectTickFeedback(timeS, match) {
    if (
      isTickAudible ||
      timeS > tickEndS ||
      !match ||
      match.referenceCount < KNOWN_PEN_CLICK_COUNT
    )
      return false;
    isTickAudible =
      match.nearestTimeS === suspectedTickS &&
      match.spectrumDistanceDb < REPEATED_SPECTRUM_DB &&
      timeS - suspectedTickS < TICK_WINDOW_S;
    if (match.spectrumDistanceDb > NEW_SPECTRUM_DB) suspectedTickS = timeS;
    return isTickAudible;
  }

  function resemblesProbe(candidate, match) {
    if (probeSounds.length === 0) return false;
    if (!match) return true;
    return (
      compareSounds(candidate, probeSounds).spectrumDistanceDb -
        match.spectrumDistanceDb <
      MIN_PROBE_MARGIN_DB
    );
  }

  /** Returns whether the counted click may have been the app's own output. */
  function reviewClick({ candidate, evidence: { match } }) {
    const { timeS } = candidate;
    if (!match || match.mismatch >= CLOSE_MISMATCH) lastUnmatchedClickS = timeS;
    return (
      detectTickFeedback(timeS, match) ||
      (isDuringImpact(timeS) && resemblesProbe(candidate, match))
    );
  }

  return {
    requestTick,
    expectStrongHaptic,
    expectSpeech,
    expectTouch,
    getActiveOutputs: (timeS) => ({
      isDuringTick: timeS <= tickEndS,
      isDuringImpact: isDuringImpact(timeS),
      isDuringSpeech: timeS <= speechEndS,
    }),
    refuseTicks,
    reviewWarmUpSound,
    reviewClick,
  };
}
