import {
  compareSounds,
  FOREIGN_SPECTRUM_DB,
  isCloseMatch,
} from "../classification/clickMemory";
import {
  CLEAR_TRANSIENT_SCORE,
  FULL_ISOLATION_DB,
} from "../classification/shapeScore";
import { WARM_UP_S } from "../config";

// Dialling that began in the warm-up continues within this time.
const CONTINUATION_S = 1.5;
// The first click is counted on its shape alone, and is compared with the others once there are this many.
const REVIEW_CLICK_COUNT = 4;
// A first click that leads by more than this many of the later intervals is not part of the same turn of the dial.
const MAX_LEAD_INTERVALS = 2;
// Clicks of one pen at one distance are almost never this far apart in level.
const FOREIGN_LEVEL_OFFSET_DB = 12;

/** Whether the first click was another sound, such as the pen's cap coming off. */
function isFirstClickForeign([firstClick, ...laterClicks]) {
  const meanIntervalS =
    (laterClicks.at(-1).timeS - laterClicks[0].timeS) /
    (laterClicks.length - 1);
  if (
    laterClicks[0].timeS - firstClick.timeS <
    MAX_LEAD_INTERVALS * meanIntervalS
  )
    return false;
  const { spectrumDistanceDb, levelOffsetDb } = compareSounds(
    firstClick,
    laterClicks,
  );
  return (
    spectrumDistanceDb > FOREIGN_SPECTRUM_DB ||
    Math.abs(levelOffsetDb) > FOREIGN_LEVEL_OFFSET_DB
  );
}

/** Reviews the start of a run, when the pen's sound is not yet known. Both methods return a warning or null. */
export function createStartMonitor() {
  const warmUpSounds = [];
  const firstClicks = [];

  function reviewWarmUpSound({ candidate, evidence, outputs }) {
    if (evidence.transientScore <= 0 || evidence.gateMarginDb < 0) return null;
    const isClick =
      evidence.transientScore > CLEAR_TRANSIENT_SCORE &&
      evidence.isolationDb >= FULL_ISOLATION_DB;
    warmUpSounds.push(candidate);
    return isClick && !outputs.isDuringHaptic ? "interrupted" : null;
  }

  function reviewClick({ candidate }) {
    if (firstClicks.length === REVIEW_CLICK_COUNT) return null;
    firstClicks.push(candidate);

    const isContinuation = firstClicks[0].timeS < WARM_UP_S + CONTINUATION_S;
    if (
      isContinuation &&
      warmUpSounds.some((sound) => isCloseMatch(sound, firstClicks))
    )
      return "interrupted";
    return firstClicks.length === REVIEW_CLICK_COUNT &&
      isFirstClickForeign(firstClicks)
      ? "highNoiseLevel"
      : null;
  }

  return { reviewWarmUpSound, reviewClick };
}
