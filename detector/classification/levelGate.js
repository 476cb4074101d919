import { getDeviation, toDecibels } from "../math";
import { scoreTerm } from "./shapeScore";

// A pen this far above `minPeakDbfs` needs no lower gate, which would only admit more stray sounds.
const SUFFICIENT_MARGIN_DB = 6;
// A quieter pen gets a gate this far below its typical click, so that its weak clicks also clear it easily.
const PROFILE_MARGIN_DB = 20;
// A pen's clicks lie within this distance of their median spectrum.
const PROFILE_TOLERANCE_DB = 4;
const PROFILE_MISMATCH = { weight: -3, min: 0, max: 3 };

/** The mean difference per band between a candidate and a profile, over the bands that both have. */
export function getProfileDistanceDb(
  { spectrum: { bandPowers } },
  { bandLevelsDb },
) {
  const differencesDb = bandLevelsDb
    .slice(0, bandPowers.length)
    .map((levelDb, band) => toDecibels(bandPowers[band]) - levelDb);
  return differencesDb.length > 0 ? getDeviation(differencesDb) : 0;
}

/** The lowest peak level that counts: `minPeakDbfs`, or less for a quiet pen with a profile. */
export function createLevelGate({ minPeakDbfs, penProfile }) {
  const isQuietPen =
    Boolean(penProfile) &&
    penProfile.levelDbfs < minPeakDbfs + SUFFICIENT_MARGIN_DB;

  /** Penalizes a candidate that only the profile admits, unless it has the profile's spectrum. */
  function scoreProfileMatch(candidate) {
    if (!isQuietPen || candidate.peakDbfs >= minPeakDbfs) return 0;
    return scoreTerm(
      PROFILE_MISMATCH,
      getProfileDistanceDb(candidate, penProfile) - PROFILE_TOLERANCE_DB,
    );
  }

  return {
    gateDbfs: isQuietPen
      ? penProfile.levelDbfs - PROFILE_MARGIN_DB
      : minPeakDbfs,
    scoreProfileMatch,
  };
}
