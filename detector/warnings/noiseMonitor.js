import { toPower } from "../math";

// Steady noise above this level hides a pen that is held at arm's length.
const NOISY_FLOOR_POWER = toPower(-45);
// With less than this between the pen and the noise floor, its weaker clicks do not even become candidates.
const MIN_SIGNAL_TO_NOISE_DB = 10;
// Time for the first click, whose level shows whether the noise matters.
const FIRST_CLICK_TIMEOUT_S = 2.5;
// This many rejected sounds above the gate within DISTURBANCE_WINDOW_S make a room noisy.
const DISTURBANCE_COUNT = 3;
const DISTURBANCE_WINDOW_S = 2;

/** Judges the noise of the room, apart from any single decision. */
export function createNoiseMonitor() {
  let maskingFloorPower = NOISY_FLOOR_POWER;
  let disturbanceTimesS = new Array(DISTURBANCE_COUNT).fill(-Infinity);

  function recordClick({ evidence }) {
    maskingFloorPower = toPower(evidence.penLevelDb - MIN_SIGNAL_TO_NOISE_DB);
  }

  function recordRejection({ candidate, evidence }) {
    if (evidence.gateMarginDb >= 0)
      disturbanceTimesS = [...disturbanceTimesS.slice(1), candidate.timeS];
  }

  return {
    recordClick,
    recordRejection,
    isPenMasked: (timeS, noiseFloor) =>
      timeS > FIRST_CLICK_TIMEOUT_S && noiseFloor > maskingFloorPower,
    isNoisy: (timeS, noiseFloor) =>
      noiseFloor > NOISY_FLOOR_POWER ||
      timeS - disturbanceTimesS[0] < DISTURBANCE_WINDOW_S,
  };
}
