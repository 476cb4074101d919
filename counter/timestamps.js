export function formatTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Timestamps have one fixed UTC format, so they compare as strings. `null` is before any time. */
export function isBefore(first, second) {
  return (first ?? "") < (second ?? "");
}

export function getLatest(first, second) {
  return isBefore(first, second) ? second : first;
}

/** Orders by code unit, as the Swift and Kotlin versions do; `localeCompare` depends on the locale. */
export function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}
