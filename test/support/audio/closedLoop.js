import { createClickDetector } from "../../../detector/clickDetector";
import { DETECTOR_CONFIGS, FRAME_LENGTH } from "../../../detector/config";
import { createRandom, mixSound, SAMPLE_RATE } from "./synthesis";

// The warning haptic is a double pulse.
const SECOND_PULSE_S = 0.17;

/**
 * Runs the detector as the app does, and mixes `hapticSound` into `samples` `delayS` after each haptic that it
 * allows from `audibleFromS` on. With `burstLength`, that many frames are recorded before the first is delivered.
 * Each delay is up to `jitterS` longer.
 */
export function simulateClosedLoop({
  samples,
  hapticSound,
  delayS,
  jitterS = 0,
  target,
  burstLength = 1,
  audibleFromS = 0,
  isTickAudible = true,
}) {
  const input = samples.slice();
  const detector = createClickDetector({
    config: DETECTOR_CONFIGS.normal,
    sampleRate: SAMPLE_RATE,
  });
  const result = {
    clickCount: 0,
    warnings: [],
    tickCount: 0,
    strongHapticCount: 0,
  };
  const drawUniform = createRandom(1);
  let recordedS = 0;

  function playHaptic(kind, pulseOffsetsS = [0]) {
    if (!detector.requestOutput(kind)) return;
    if (kind === "tick") result.tickCount += 1;
    else result.strongHapticCount += 1;
    if (recordedS < audibleFromS || (kind === "tick" && !isTickAudible)) return;
    const startS = recordedS + delayS + drawUniform(0, jitterS);
    for (const offsetS of pulseOffsetsS)
      mixSound(input, hapticSound, startS + offsetS);
  }

  function handleEvent({ type, warning }) {
    if (type === "click") {
      result.clickCount += 1;
      playHaptic(result.clickCount === target ? "strongHaptic" : "tick");
    } else if (type === "warning") {
      result.warnings.push(warning);
      playHaptic("strongHaptic", [0, SECOND_PULSE_S]);
    }
  }

  for (
    let frameIndex = 0;
    frameIndex * FRAME_LENGTH < input.length;
    frameIndex++
  ) {
    const recordedFrameCount =
      Math.ceil((frameIndex + 1) / burstLength) * burstLength;
    recordedS = (recordedFrameCount * FRAME_LENGTH) / SAMPLE_RATE;
    const frame = input.subarray(
      frameIndex * FRAME_LENGTH,
      (frameIndex + 1) * FRAME_LENGTH,
    );
    detector.processFrame(frame).forEach(handleEvent);
    if (frameIndex === 0) playHaptic("tick");
  }
  return result;
}
