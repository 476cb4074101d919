const QUIET_CONDITIONS = [
  "slow",
  "steady",
  "fast",
  "level_jitter",
  "bounce",
  "reverberant",
  "clipped",
];
const NOISY_CONDITIONS = ["appliance", "speech", "music", "household"];
const NOISE_ONLY_CONDITIONS = NOISY_CONDITIONS.map(
  (condition) => `only_${condition}`,
);
const GROUPS = {
  "All quiet": QUIET_CONDITIONS,
  "All noisy": NOISY_CONDITIONS,
  "Quiet, noisy, low-level": [
    ...QUIET_CONDITIONS,
    ...NOISY_CONDITIONS,
    "low_level",
  ],
  "All noise only": NOISE_ONLY_CONDITIONS,
};
const HEADINGS = [
  "Condition",
  "Files",
  "Exact",
  "Wrong, no warning",
  "Warned",
  "Exact, warned",
  "False/min",
];

const getCondition = ({ entry }) => entry.condition ?? "(no condition)";
const isExact = ({ entry, detection }) =>
  detection.clickCount === entry.clickCount;
const isWarned = ({ detection }) => detection.warnings.length > 0;
const isSilentlyWrong = (result) => !isExact(result) && !isWarned(result);

function formatShare(results, predicate) {
  if (results.length === 0) return "-";
  const count = results.filter(predicate).length;
  return `${count} (${((100 * count) / results.length).toFixed(1)}%)`;
}

function formatFalseClickRate(results) {
  const noiseResults = results.filter(({ entry }) => entry.clickCount === 0);
  if (noiseResults.length === 0) return "-";
  const clickCount = noiseResults.reduce(
    (sum, { detection }) => sum + detection.clickCount,
    0,
  );
  const totalS = noiseResults.reduce(
    (sum, { durationS }) => sum + durationS,
    0,
  );
  return ((60 * clickCount) / totalS).toFixed(1);
}

function buildRow(label, results) {
  return [
    label,
    String(results.length),
    formatShare(results, isExact),
    formatShare(results, isSilentlyWrong),
    formatShare(results, isWarned),
    formatShare(results.filter(isExact), isWarned),
    formatFalseClickRate(results),
  ];
}

function formatTable(results) {
  const conditions = [...new Set(results.map(getCondition))];
  const groups = [
    ...conditions.map((condition) => [condition, [condition]]),
    ...Object.entries(GROUPS),
  ];
  const rows = [HEADINGS];
  for (const [label, groupConditions] of groups) {
    const groupResults = results.filter((result) =>
      groupConditions.includes(getCondition(result)),
    );
    if (groupResults.length > 0) rows.push(buildRow(label, groupResults));
  }

  const widths = HEADINGS.map((_, column) =>
    Math.max(...rows.map((row) => row[column].length)),
  );
  const padCell = (cell, column) =>
    column === 0 ? cell.padEnd(widths[column]) : cell.padStart(widths[column]);
  return rows.map((row) => row.map(padCell).join("  "));
}

function describeResult({ entry, detection }) {
  const expectation =
    entry.clickCount === undefined ? "" : `, expected ${entry.clickCount}`;
  return `${entry.file}: counted ${detection.clickCount}${expectation}, warnings: ${detection.warnings.join(", ") || "none"}`;
}

function describeCalibrationFailures(results) {
  const lines = results
    .filter(({ calibrationFailure }) => calibrationFailure)
    .map(
      ({ entry, calibrationFailure }) =>
        `${entry.calibrationFile}: calibration failed (${calibrationFailure}), so no profile was used`,
    );
  return [...new Set(lines)];
}

/** One line for an unlabelled file. Otherwise the miscounts, any failed calibrations and a table by condition. */
export function formatReport(results) {
  if (results[0].entry.clickCount === undefined)
    return describeResult(results[0]);
  const miscounts = results
    .filter((result) => !isExact(result))
    .map(describeResult);
  return [miscounts, describeCalibrationFailures(results), formatTable(results)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
