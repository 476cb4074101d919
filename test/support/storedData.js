import { createCounter } from "../../counter/counter";
import { createHistoryEntry } from "../../counter/history";
import { createSession } from "../../counter/session";
import { encodeStoredValue } from "../../store/persistence/storedValue";
import { DEFAULT_SETTINGS } from "../../store/stores";

const getNow = () => new Date().toISOString();

export function buildSession({
  count = 0,
  lastChangedAt = getNow(),
  ...fields
}) {
  return {
    ...createSession("open-session", lastChangedAt),
    count,
    micClicks: count,
    ...fields,
  };
}

export function buildEntry({
  finalCount = 10,
  target = 10,
  endedAt = getNow(),
  ...fields
}) {
  const session = buildSession({
    id: `entry-${endedAt}`,
    count: finalCount,
    lastChangedAt: endedAt,
  });
  return { ...createHistoryEntry(session, target), ...fields };
}

/** Returns `entryCount` entries, newest first, eight hours apart. */
export function buildEntries(entryCount) {
  const intervalMs = 8 * 60 * 60 * 1000;
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry({
      endedAt: new Date(Date.now() - (index + 1) * intervalMs).toISOString(),
    }),
  );
}

export function buildPresets(targetsByLabel) {
  return Object.entries(targetsByLabel).map(([label, target], sortOrder) => ({
    id: `preset-${sortOrder}`,
    label,
    target,
    sortOrder,
    createdAt: getNow(),
    updatedAt: getNow(),
  }));
}

export function buildNumberedPresets(presetCount) {
  const pairs = Array.from({ length: presetCount }, (_, index) => [
    `Preset ${index + 1}`,
    index + 1,
  ]);
  return buildPresets(Object.fromEntries(pairs));
}

/** Returns the `[key, value]` pairs in the storage of a user who has accepted the notice. */
export function buildStoredValues({
  counter,
  settings,
  presets = [],
  entries = [],
} = {}) {
  const statesByName = {
    counter: { ...createCounter(Date.now()), ...counter },
    settings: {
      ...DEFAULT_SETTINGS,
      disclaimerAcceptedAt: getNow(),
      ...settings,
    },
    presets: { presets },
    history: { entries },
  };
  return Object.entries(statesByName).map(([name, state]) => [
    `pentally.${name}`,
    encodeStoredValue(state),
  ]);
}
