import {
  getContourDistanceDb,
  getSpectrumDistanceDb,
} from "../classification/soundDistance";

// Enough for a mechanism with several distinct clicks.
const PEN_CLICK_CAPACITY = 24;
// Each counted click causes a tick, so a feedback loop makes at least half of this many clicks.
const RECENT_CLICK_COUNT = 6;
// A haptic reaches the microphone through the case, without the room's reverberation, so its decay also sets it
// apart from the pen. Decays vary more than spectra, and so weigh less.
const CONTOUR_WEIGHT = 0.5;
// A click repeats another if its distance from the pen is this many times the distance between their spectra.
const REPEAT_DISTANCE_FACTOR = 2.5;
// One repeat of a sound far from the pen reaches this total margin, and so do several of a sound nearer to it.
const SUSPECT_MARGIN_DB = 13;
// A click is the suspect's sound if their distance is less than this share of the suspect's distance from the pen.
const SAME_SOUND_DISTANCE_RATIO = 0.5;
// Longer than a change of grip, and shorter than the pause after which the app speaks the count.
const CONFIRMATION_TIMEOUT_S = 0.8;

function getDistanceDb(candidate, reference) {
  return (
    getSpectrumDistanceDb(candidate, reference) +
    CONTOUR_WEIGHT * getContourDistanceDb(candidate, reference)
  );
}

/**
 * Finds ticks that are counted as clicks, as when the phone is put on a hard table after the warm-up.
 *
 * A sound that repeats, and has only been heard during haptics, is a suspect, and ticks stop. If the sound comes
 * again without them, it is the pen's. If the dialling pauses first, the feedback is confirmed.
 */
export function createFeedbackMonitor() {
  const penClicks = [];
  const recentClicks = [];
  let suspect = null;
  let lastClickS = -Infinity;

  function addPenClick(candidate) {
    penClicks.push(candidate);
    if (penClicks.length > PEN_CLICK_CAPACITY) penClicks.shift();
  }

  function reviewClickDuringHaptic(candidate) {
    const penDistanceDb = Math.min(
      ...penClicks.map((penClick) => getDistanceDb(candidate, penClick)),
    );
    const click = { candidate, isRepeated: false };
    let totalMarginDb = 0;
    for (const earlier of recentClicks) {
      const marginDb =
        penDistanceDb -
        REPEAT_DISTANCE_FACTOR *
          getSpectrumDistanceDb(candidate, earlier.candidate);
      if (marginDb <= 0) continue;
      totalMarginDb += marginDb;
      earlier.isRepeated = true;
      click.isRepeated = true;
    }
    if (totalMarginDb > SUSPECT_MARGIN_DB)
      suspect ??= { candidate, penDistanceDb };

    recentClicks.push(click);
    if (recentClicks.length > RECENT_CLICK_COUNT) {
      // A sound that later ticks did not repeat was not a tick.
      const oldest = recentClicks.shift();
      if (!oldest.isRepeated) addPenClick(oldest.candidate);
    }
  }

  function reviewPenClick(candidate) {
    const isSuspectSound =
      suspect !== null &&
      getDistanceDb(suspect.candidate, candidate) <
        SAME_SOUND_DISTANCE_RATIO * suspect.penDistanceDb;
    if (isSuspectSound) suspect = null;
    addPenClick(candidate);
  }

  function recordClick({ candidate, outputs }) {
    lastClickS = candidate.timeS;
    if (outputs.isDuringHaptic && penClicks.length > 0)
      reviewClickDuringHaptic(candidate);
    else reviewPenClick(candidate);
  }

  return {
    recordClick,
    isFeedbackSuspected: () => suspect !== null,
    isFeedbackConfirmed: (timeS) =>
      suspect !== null && timeS - lastClickS > CONFIRMATION_TIMEOUT_S,
  };
}
