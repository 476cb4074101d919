import {
  FOREIGN_SPECTRUM_DB,
  KNOWN_PEN_CLICK_COUNT,
  NEUTRAL_MISMATCH,
} from "../classification/clickMemory";
import {
  CLEAR_TRANSIENT_SCORE,
  FULL_ISOLATION_DB,
} from "../classification/shapeScore";

// Scores between these are too close to 0 to trust. The range is wider for a rejected candidate, because noise
// lowers a real click's score.
const MIN_SURE_CLICK_SCORE = 2;
const MAX_SURE_REJECTION_SCORE = -8;
// A rejected sound matters only this close to a counted click, when the user may be dialling.
const DIALLING_MARGIN_S = 2;
// A sound more than this below the pen is not one of its clicks, unless it has the pen's spectrum.
const MAX_CLICK_DEFICIT_DB = 14;
const SAME_SPECTRUM_DB = 2.5;
// A sound this close to a click in level and time can hide the click before or after it.
const MASKING_DEFICIT_DB = 5;
const MASKING_MARGIN_S = 0.4;
// A strong haptic's buzz lasts long enough to hide a click even from this far below it.
const IMPACT_MASKING_DEFICIT_DB = 8;
// Beside a rejected sound this close in level and time, a click unlike the pen's may belong to that noise.
const NOISE_DEFICIT_DB = 14;
const NOISE_MARGIN_S = 1;
// A mechanism's odd click keeps its decay. A foreign spectrum with a decay this different is another object.
const FOREIGN_CONTOUR_DB = 5;
// A haptic's buzz or thump spoils the score of a click that it overlaps. Such a click keeps most of its level and
// sharpness, and still stands out from the haptic.
const MIN_COVERED_LEVEL_OFFSET_DB = -11;
const MIN_COVERED_SHARPNESS_SCORE = -5;
const MIN_COVERED_ISOLATION_DB = 2;
// A doubtful sound this close to the gate, or this far below the pen, is blamed on its level.
const WEAK_GATE_MARGIN_DB = 4;
const WEAK_LEVEL_OFFSET_DB = -6;

function getLikelyWarning({
  isolationDb,
  transientScore,
  isInRefractory,
  gateMarginDb,
  match,
}) {
  if (
    transientScore > CLEAR_TRANSIENT_SCORE &&
    gateMarginDb < WEAK_GATE_MARGIN_DB
  )
    return "lowSignalLevel";
  if (isolationDb < FULL_ISOLATION_DB || transientScore <= 0)
    return "highNoiseLevel";
  if (isInRefractory) return "highClickRate";
  const isWeak = match !== null && match.levelOffsetDb < WEAK_LEVEL_OFFSET_DB;
  return isWeak ? "lowSignalLevel" : "highNoiseLevel";
}

function isUnlikePen({ match }) {
  return match !== null && match.mismatch > NEUTRAL_MISMATCH;
}

function isOtherObject({ match }) {
  return (
    match !== null &&
    match.referenceCount >= KNOWN_PEN_CLICK_COUNT &&
    match.spectrumDistanceDb > FOREIGN_SPECTRUM_DB &&
    match.contourDistanceDb > FOREIGN_CONTOUR_DB
  );
}

function canBeClickUnderHaptic({ match, sharpnessScore, isolationDb }) {
  return (
    match !== null &&
    match.levelOffsetDb > MIN_COVERED_LEVEL_OFFSET_DB &&
    sharpnessScore > MIN_COVERED_SHARPNESS_SCORE &&
    isolationDb > MIN_COVERED_ISOLATION_DB
  );
}

function isSureRejection({ evidence, outputs }) {
  const { score, transientScore, isolationDb } = evidence;
  if (outputs.isDuringImpact && isOtherObject(evidence)) return true;
  if (outputs.isDuringHaptic && canBeClickUnderHaptic(evidence)) return false;
  const isClearClick =
    transientScore > CLEAR_TRANSIENT_SCORE && isolationDb >= FULL_ISOLATION_DB;
  return score <= MAX_SURE_REJECTION_SCORE && !isClearClick;
}

function isFaintPenClick({ match, transientScore, isInRefractory }) {
  return (
    !isInRefractory &&
    transientScore > CLEAR_TRANSIENT_SCORE &&
    match !== null &&
    match.spectrumDistanceDb < SAME_SPECTRUM_DB
  );
}

/** Returns the warning that a rejected sound and a counted click, in either order, give together, or null. */
function reviewPair(rejection, click) {
  const separationS = Math.abs(
    click.candidate.timeS - rejection.candidate.timeS,
  );
  const deficitDb =
    click.evidence.penLevelDb - rejection.candidate.envelope.levelDb;
  if (separationS > DIALLING_MARGIN_S) return null;

  const isNearMiss =
    !isSureRejection(rejection) && deficitDb < MAX_CLICK_DEFICIT_DB;
  if (isNearMiss && rejection.outcome === "ownOutput") return "highNoiseLevel";
  if (isNearMiss || isFaintPenClick(rejection.evidence))
    return getLikelyWarning(rejection.evidence);

  // The app speaks right after the click that reaches the target. If that alone warned, every spoken count would.
  const isAnnouncement =
    rejection.outputs.isDuringSpeech &&
    rejection.candidate.timeS > click.candidate.timeS;
  if (isAnnouncement) return null;

  const maxDeficitDb = rejection.outputs.isDuringImpact
    ? IMPACT_MASKING_DEFICIT_DB
    : MASKING_DEFICIT_DB;
  const canMask = separationS < MASKING_MARGIN_S && deficitDb < maxDeficitDb;
  const isBesideNoise =
    separationS < NOISE_MARGIN_S && deficitDb < NOISE_DEFICIT_DB;
  return canMask || (isBesideNoise && isUnlikePen(click.evidence))
    ? "highNoiseLevel"
    : null;
}

/** Returns a warning or null. A haptic's buzz that starts during a click or its bounce can hide the next click. */
export function reviewOverlap({ evidence, outputs }) {
  return outputs.isDuringImpact && evidence.transientScore < 0
    ? "highNoiseLevel"
    : null;
}

/** Finds the decisions that may have been wrong. Both methods return a warning or null. */
export function createDoubtMonitor() {
  let lastClick = null;
  let rejections = [];

  function reviewRejection(rejection) {
    const { candidate, evidence, isUncountedSeries } = rejection;
    rejections = rejections.filter(
      (earlier) =>
        candidate.timeS - earlier.candidate.timeS <= DIALLING_MARGIN_S,
    );
    rejections.push(rejection);
    if (isUncountedSeries)
      return evidence.gateMarginDb < WEAK_GATE_MARGIN_DB
        ? "lowSignalLevel"
        : "highNoiseLevel";
    return lastClick ? reviewPair(rejection, lastClick) : null;
  }

  function reviewClick(click) {
    const { candidate, evidence } = click;
    lastClick = click;
    if (evidence.score < MIN_SURE_CLICK_SCORE && !evidence.isInRefractory)
      return getLikelyWarning(evidence);
    if (isOtherObject(evidence)) return "highNoiseLevel";
    if (evidence.isAfterPause && isUnlikePen(evidence)) return "highNoiseLevel";
    // A sound with a slow onset is no candidate, but can also hide a click.
    const loudestNoiseDb = candidate.envelope.levelDb - evidence.isolationDb;
    if (loudestNoiseDb > evidence.penLevelDb) return "highNoiseLevel";
    return (
      rejections
        .map((rejection) => reviewPair(rejection, click))
        .find(Boolean) ?? null
    );
  }

  return { reviewClick, reviewRejection };
}
