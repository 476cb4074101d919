import { createClickDetector } from "../../detector/clickDetector";
import { FRAME_LENGTH } from "../../detector/config";
import { createPenCalibrator } from "../../detector/penCalibrator";

export function splitFrames(samples, frameLength = FRAME_LENGTH) {
  return Array.from(
    { length: Math.ceil(samples.length / frameLength) },
    (_, index) =>
      samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}

export function summarizeEvents(events) {
  const clickTimesS = events
    .filter(({ type }) => type === "click")
    .map(({ timeS }) => timeS);
  const warnings = events
    .filter(({ type }) => type === "warning")
    .map(({ warning }) => warning);
  return { clickCount: clickTimesS.length, clickTimesS, warnings };
}

/** Runs the app's detector over a recording, frame by frame and warm-up included. */
export function detectClicks({ samples, sampleRate }, { config, penProfile }) {
  const detector = createClickDetector({ config, sampleRate, penProfile });
  return summarizeEvents(
    splitFrames(samples).flatMap((frame) => detector.processFrame(frame)),
  );
}

/** Runs Learn my pen over a recording, and returns `{ penProfile }` or `{ failure }`. */
export function calibratePen({ samples, sampleRate }) {
  const calibrator = createPenCalibrator({ sampleRate });
  for (const frame of splitFrames(samples)) calibrator.processFrame(frame);
  return calibrator.buildProfile();
}
