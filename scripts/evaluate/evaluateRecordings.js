import path from "node:path";

import { InputError } from "./commandLine";
import { calibratePen, detectClicks } from "./detectClicks";
import { readManifest } from "./readManifest";
import { readRecording } from "./readRecording";

/** Returns `{ entry, detection, durationS, calibrationFailure }` for each recording. A failed calibration gives no profile. */
export function evaluateRecordings(
  { inputPath, config, isCalibrated },
  onProgress,
) {
  const { directory, entries } = readManifest(inputPath);
  if (isCalibrated && !entries.some(({ calibrationFile }) => calibrationFile)) {
    throw new InputError(
      `${inputPath}: --calibrated needs a manifest.json with a calibrationFile`,
    );
  }
  const readFile = (file) => readRecording(path.resolve(directory, file));
  const calibrations = new Map();

  function getCalibration({ calibrationFile }) {
    if (!isCalibrated || !calibrationFile) return {};
    if (!calibrations.has(calibrationFile))
      calibrations.set(
        calibrationFile,
        calibratePen(readFile(calibrationFile)),
      );
    return calibrations.get(calibrationFile);
  }

  return entries.map((entry, index) => {
    const { penProfile, failure } = getCalibration(entry);
    const recording = readFile(entry.file);
    const durationS = recording.samples.length / recording.sampleRate;
    const detection = detectClicks(recording, { config, penProfile });
    onProgress(index + 1, entries.length);
    return { entry, detection, durationS, calibrationFailure: failure };
  });
}
