import { CLOSE_MISMATCH } from "./classification/clickMemory";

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
// A hand changes grip sooner. Refusing ticks from here to the next pause ends a feedback loop that sounds like the pen.
const MAX_CONSECUTIVE_TICKS = 30;

/** Tracks when the app's own haptics and speech and the user's touches can sound, and refuses ticks that are audible. */
export function createOutputGuard() {
  let tickEndS = -Infinity;
  let impactStartS = -Infinity;
  let impactEndS = -Infinity;
  let speechEndS = -Infinity;
  let consecutiveTickCount = 0;
  let isTickAudible = false;
  let lastUnmatchedClickS = -Infinity;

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
  }

  function recordClick({ candidate, evidence }) {
    if (!evidence.match || evidence.match.mismatch >= CLOSE_MISMATCH)
      lastUnmatchedClickS = candidate.timeS;
  }

  return {
    requestTick,
    expectStrongHaptic,
    expectSpeech,
    expectTouch,
    getActiveOutputs: (timeS) => ({
      isDuringHaptic: timeS <= tickEndS || isDuringImpact(timeS),
      isDuringImpact: isDuringImpact(timeS),
      isDuringSpeech: timeS <= speechEndS,
    }),
    refuseTicks,
    reviewWarmUpSound,
    recordClick,
  };
}
