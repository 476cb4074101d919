import { MAX_HISTORY_LENGTH } from "../constants/limits";
import { compareStrings } from "./timestamps";

export function createHistoryEntry(session, target) {
  const { count, lastChangedAt, lastPhoneClickAt, ...commonFields } = session;
  return { ...commonFields, endedAt: lastChangedAt, finalCount: count, target };
}

export function restoreSession(entry) {
  const { finalCount, endedAt, target, ...commonFields } = entry;
  return {
    ...commonFields,
    lastChangedAt: endedAt,
    lastPhoneClickAt: null,
    count: finalCount,
  };
}

/** Returns `entries` with `changedEntries` added or replaced by id, newest first. */
export function upsertHistoryEntries(entries, changedEntries) {
  const entriesById = new Map(
    [...entries, ...changedEntries].map((entry) => [entry.id, entry]),
  );
  return [...entriesById.values()]
    .filter((entry) => entry.finalCount > 0)
    .sort((first, second) => compareStrings(second.endedAt, first.endedAt))
    .slice(0, MAX_HISTORY_LENGTH);
}

export function getEntrySource({ micClicks, hasManualInput }) {
  if (!hasManualInput) return "mic";
  return micClicks > 0 ? "mixed" : "manual";
}
