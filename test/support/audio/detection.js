import { createClickDetector } from "../../../detector/clickDetector";
import { DETECTOR_CONFIGS, FRAME_LENGTH } from "../../../detector/config";
import { summarizeEvents } from "../../../scripts/evaluate/detectClicks";
import { createClickTimes, renderClickTrain, SAMPLE_RATE } from "./synthesis";

/** Renders `clickCount` evenly spaced clicks. The other options are those of renderClickTrain. */
export function renderEvenClicks({
  clickCount,
  intervalS,
  startS,
  ...options
}) {
  return renderClickTrain({
    clickTimesS: createClickTimes({ clickCount, intervalS, startS }),
    ...options,
  });
}

/** Feeds `samples` to a new detector, and requests each of `outputs` after the frame that contains its `timeS`. */
export function runDetector(
  samples,
  {
    sensitivity = "normal",
    sampleRate = SAMPLE_RATE,
    frameLength = FRAME_LENGTH,
    penProfile,
    outputs = [],
  } = {},
) {
  const detector = createClickDetector({
    config: DETECTOR_CONFIGS[sensitivity],
    sampleRate,
    penProfile,
  });
  const events = [];
  const outputPermissions = [];

  for (
    let startIndex = 0;
    startIndex < samples.length;
    startIndex += frameLength
  ) {
    const startS = startIndex / sampleRate;
    const endS = (startIndex + frameLength) / sampleRate;
    for (const event of detector.processFrame(
      samples.subarray(startIndex, startIndex + frameLength),
    )) {
      events.push({ ...event, reportedAtS: endS });
    }
    for (const { timeS, kind } of outputs) {
      if (timeS >= startS && timeS < endS)
        outputPermissions.push(detector.requestOutput(kind));
    }
  }

  return {
    events,
    ...summarizeEvents(events),
    outputPermissions,
    level: detector.getLevel(),
  };
}
