import { getMax, getMedian, toDecibels } from "../math";
import { LOOKAHEAD_HOPS, PEAK_HOPS } from "../measurement/envelope";
import { HISTORY_RANGE } from "../measurement/envelopeFeatures";
import { scoreTerm } from "./shapeScore";
import { getContourDistanceDb, getSpectrumDistanceDb } from "./soundDistance";

// Enough for a mechanism with several distinct clicks, and few enough to follow a pen that moves.
const CAPACITY = 24;
// Until this many clicks, a new sound may just be another of the pen's own clicks.
export const KNOWN_PEN_CLICK_COUNT = 4;

// Mismatch points per decibel. Each is limited, because a mechanism now and then makes one odd click.
const SPECTRUM_MISMATCH = { weight: 9, min: 0, max: 5.25 };
const CONTOUR_MISMATCH = { weight: 4.5, min: 0, max: 4.25 };
// Stray sounds are more often weaker than the pen than louder.
const WEAKER_MISMATCH = { weight: 5, min: 0, max: 5.5 };
const LOUDER_MISMATCH = { weight: 2.5, min: 0, max: 10 };
// Ordinary variation in level, which costs nothing.
const WEAKER_TOLERANCE_DB = 4.5;
const LOUDER_TOLERANCE_DB = 2;

// A click of the same mechanism typically has a mismatch of 25. This value speaks neither for nor against.
export const NEUTRAL_MISMATCH = 52;
// Most clicks of one mechanism match this closely, and few other sounds do.
export const CLOSE_MISMATCH = 40;
// Spectra of one mechanism are almost never this far apart.
export const FOREIGN_SPECTRUM_DB = 7;
// The click counts at which a match and a mismatch reach half their weight. A mismatch gains weight more slowly,
// so that one odd first sound cannot lock out the pen.
const MATCH_HALF_WEIGHT_COUNT = 1;
const MISMATCH_HALF_WEIGHT_COUNT = 2.5;

/** Compares `candidate` with the most similar of `references`, and with their median level. */
export function compareSounds(candidate, references) {
  const spectrumDistanceDb = Math.min(
    ...references.map((reference) =>
      getSpectrumDistanceDb(candidate, reference),
    ),
  );
  const contourDistanceDb = Math.min(
    ...references.map((reference) =>
      getContourDistanceDb(candidate, reference),
    ),
  );
  const levelOffsetDb =
    candidate.envelope.levelDb -
    getMedian(references.map(({ envelope }) => envelope.levelDb));
  const mismatch =
    scoreTerm(SPECTRUM_MISMATCH, spectrumDistanceDb) +
    scoreTerm(CONTOUR_MISMATCH, contourDistanceDb) +
    scoreTerm(WEAKER_MISMATCH, -levelOffsetDb - WEAKER_TOLERANCE_DB) +
    scoreTerm(LOUDER_MISMATCH, levelOffsetDb - LOUDER_TOLERANCE_DB);

  const referenceCount = references.length;
  const matchWeight =
    referenceCount / (referenceCount + MATCH_HALF_WEIGHT_COUNT);
  const mismatchWeight =
    referenceCount / (referenceCount + MISMATCH_HALF_WEIGHT_COUNT);
  return {
    score: matchWeight * NEUTRAL_MISMATCH - mismatchWeight * mismatch,
    mismatch,
    spectrumDistanceDb,
    contourDistanceDb,
    levelOffsetDb,
    referenceCount,
  };
}

export function isCloseMatch(candidate, references) {
  return (
    references.length > 0 &&
    compareSounds(candidate, references).mismatch < CLOSE_MISMATCH
  );
}

/** The latest counted clicks of a run. */
export function createClickMemory() {
  const clicks = [];
  const warmUpSounds = [];

  function addClick(candidate) {
    clicks.push(candidate);
    if (clicks.length > CAPACITY) clicks.shift();
  }

  /** The candidate's level over the loudest hop of the last 0.5 s that was not part of a click. */
  function measureIsolationDb({ onsetHop, envelope }) {
    const powers = envelope.historyPowers.slice();
    for (const click of [...warmUpSounds, ...clicks]) {
      const clickIndex = click.onsetHop - onsetHop - HISTORY_RANGE[0];
      const endIndex = clickIndex + LOOKAHEAD_HOPS;
      if (endIndex > 0)
        powers.fill(0, Math.max(clickIndex - PEAK_HOPS, 0), endIndex);
    }
    return envelope.levelDb - toDecibels(getMax(powers));
  }

  return {
    addClick,
    /** A click-like sound in the warm-up is no reference, but no noise either. */
    addWarmUpSound: (candidate) => warmUpSounds.push(candidate),
    measureIsolationDb,
    /** Returns null until a click has been added. */
    compareCandidate: (candidate) =>
      clicks.length > 0 ? compareSounds(candidate, clicks) : null,
  };
}
