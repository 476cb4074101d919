import { parseArgs } from "node:util";

import { DETECTOR_CONFIGS } from "../../detector/config";
import { InputError, resolveUserPath } from "./commandLine";

const USAGE =
  "Usage: npm run evaluate -- PATH [--sensitivity low|normal|high] [--calibrated] [--json OUTPUT_FILE]";
const OPTIONS = {
  sensitivity: { type: "string", default: "normal" },
  calibrated: { type: "boolean", default: false },
  json: { type: "string" },
};

function parseArguments(args) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    const [firstSentence] = error.message.split(/\.\s/);
    throw new InputError(`${firstSentence}. ${USAGE}`);
  }
}

export function parseOptions(args) {
  const { values, positionals } = parseArguments(args);
  if (positionals.length !== 1)
    throw new InputError(
      `Expected one PATH, got ${positionals.length}. ${USAGE}`,
    );
  if (!Object.hasOwn(DETECTOR_CONFIGS, values.sensitivity)) {
    throw new InputError(
      `--sensitivity must be low, normal or high, got "${values.sensitivity}"`,
    );
  }
  return {
    inputPath: resolveUserPath(positionals[0]),
    config: DETECTOR_CONFIGS[values.sensitivity],
    isCalibrated: values.calibrated,
    jsonPath: values.json === undefined ? null : resolveUserPath(values.json),
  };
}
