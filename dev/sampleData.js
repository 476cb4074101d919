import { buildEntry, buildPresets } from "../test/support/storedData";

const MINUTE_MS = 60 * 1000;

function getManualFields(finalCount) {
  return {
    finalCount,
    micClicks: 0,
    manualAdjust: finalCount,
    hasManualInput: true,
  };
}

const SAMPLE_ENTRIES = [
  { ageMinutes: 97, finalCount: 18, target: 18 },
  {
    ageMinutes: 838,
    finalCount: 13,
    target: 12,
    micClicks: 12,
    manualAdjust: 1,
    hasManualInput: true,
  },
  { ageMinutes: 1224, target: 18, ...getManualFields(3) },
  { ageMinutes: 1529, target: 18, device: "watch", ...getManualFields(18) },
  {
    ageMinutes: 2264,
    finalCount: 12,
    target: 12,
    warnings: ["highNoiseLevel"],
  },
  { ageMinutes: 2975, finalCount: 18, target: 18 },
  { ageMinutes: 3712, finalCount: 12, target: 12 },
];

/** Returns the argument of `buildStoredValues` for a user of a few days. */
export function createSampleData() {
  const presets = buildPresets({ Morning: 18, Evening: 12, Sunday: 36 });
  return {
    presets,
    counter: { target: presets[0].target, activePresetId: presets[0].id },
    entries: SAMPLE_ENTRIES.map(({ ageMinutes, ...fields }) =>
      buildEntry({
        endedAt: new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString(),
        ...fields,
      }),
    ),
  };
}
