import * as v from "valibot";

import { getCount, getWarnings } from "../counter";
import { getCounterState, isCaptureActive } from "../counterState";
import { timestampSchema } from "../fieldSchemas";
import { formatTimestamp, getLatest } from "../timestamps";

const SNAPSHOT_FORMAT_VERSION = 1;

function getListeningDevice({ status, isWatchListening }) {
  if (isCaptureActive(status)) return "phone";
  return isWatchListening ? "watch" : null;
}

/** Companions keep the snapshot with the newer `updatedAt`, so it increases even if the clock moved back. */
function getNextUpdatedAt(counter, previousSnapshot) {
  if (!v.is(timestampSchema, previousSnapshot?.updatedAt))
    return counter.updatedAt;
  const earliestUpdatedAt = formatTimestamp(
    Date.parse(previousSnapshot.updatedAt) + 1,
  );
  return getLatest(counter.updatedAt, earliestUpdatedAt);
}

export function createSnapshot({
  counter,
  capture,
  settings,
  language,
  previousSnapshot,
}) {
  const count = getCount(counter);
  const { target } = counter;
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    count,
    target,
    state: getCounterState({ count, target, captureStatus: capture.status }),
    updatedAt: getNextUpdatedAt(counter, previousSnapshot),
    sessionId: counter.session?.id ?? null,
    lastChangedAt: counter.session?.lastChangedAt ?? null,
    warnings: getWarnings(counter),
    closedSessionIds: counter.closedSessions.map(({ id }) => id),
    lastResetAt: counter.lastResetAt,
    acknowledgedSequenceNumbers: counter.acknowledgedSequenceNumbers,
    listeningDevice: getListeningDevice(capture),
    language,
    sensitivity: settings.sensitivity,
    haptics: settings.haptics,
  };
}
