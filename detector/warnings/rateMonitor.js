// At intervals this short, uneven dialling also makes intervals too short to resolve.
const CRITICAL_INTERVAL_S = 0.037;
// Inside `refractoryMs`, a counted click this much weaker than the last may be a loud echo.
const POSSIBLE_ECHO_DROP_DB = 4.5;
// One such click occurs in ordinary fast dialling; several close together do not.
const RECENT_CLICK_COUNT = 6;
const MAX_CRITICAL_CLICK_COUNT = 2;
// A bounce is earlier or weaker than this. A later sound at full strength may be a click of its own.
const LATE_BOUNCE_S = 0.019;
const FULL_STRENGTH_DROP_DB = 1;
// An echo follows every click. A supposed one that is not heard again by the next click but one was a weak click.
const ECHO_REVIEW_CLICK_COUNT = 2;

/** Finds dialling that is too fast to count. The review methods return a warning or null. */
export function createRateMonitor() {
  let lastClick = null;
  let criticalFlags = [];
  let clicksSinceEcho = Infinity;

  function reviewClick({ candidate, evidence }) {
    lastClick = candidate;
    const isCritical =
      evidence.intervalS < CRITICAL_INTERVAL_S ||
      evidence.dropDb > POSSIBLE_ECHO_DROP_DB;
    criticalFlags = [...criticalFlags, isCritical].slice(-RECENT_CLICK_COUNT);
    const isTooFast =
      criticalFlags.filter(Boolean).length > MAX_CRITICAL_CLICK_COUNT;
    clicksSinceEcho += 1;
    return isTooFast || clicksSinceEcho === ECHO_REVIEW_CLICK_COUNT
      ? "highClickRate"
      : null;
  }

  function reviewBounce({ candidate, evidence }) {
    const dropDb = Math.max(
      lastClick.peakDbfs - candidate.peakDbfs,
      lastClick.envelope.levelDb - candidate.envelope.levelDb,
    );
    const isPossibleClick =
      evidence.intervalS > LATE_BOUNCE_S &&
      dropDb < FULL_STRENGTH_DROP_DB &&
      evidence.transientScore > 0;
    return isPossibleClick ? "highClickRate" : null;
  }

  function recordEcho({ evidence }) {
    const isRepeatedEcho =
      clicksSinceEcho < ECHO_REVIEW_CLICK_COUNT && evidence.transientScore > 0;
    if (evidence.score > 0 || isRepeatedEcho) clicksSinceEcho = 0;
  }

  return { reviewClick, reviewBounce, recordEcho };
}
