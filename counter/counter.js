import { DEFAULT_TARGET } from "../constants/limits";
import { createHistoryEntry } from "./history";
import {
  addDelta,
  addWarning,
  clampCount,
  createSession,
  isSessionExpired,
} from "./session";
import { formatTimestamp } from "./timestamps";

// Every click writes this list, so it is bounded. 20 sessions cover a watch that is out of reach for days.
const MAX_CLOSED_SESSION_COUNT = 20;
const NO_WARNINGS = [];

export function createCounter(nowMs) {
  return {
    target: DEFAULT_TARGET,
    activePresetId: null,
    session: null,
    lastSource: "manual",
    updatedAt: formatTimestamp(nowMs),
    lastResetAt: null,
    acknowledgedSequenceNumbers: {},
    pendingEntries: [],
    closedSessions: [],
  };
}

export function getCount(counter) {
  return counter.session?.count ?? 0;
}

export function getWarnings(counter) {
  return counter.session?.warnings ?? NO_WARNINGS;
}

export function getProgress(count, target) {
  if (count < target) return "below";
  return count === target ? "reached" : "over";
}

function touchSession(counter, { createId, nowMs }) {
  const now = formatTimestamp(nowMs);
  if (!counter.session) return createSession(createId(), now);
  return { ...counter.session, lastChangedAt: now };
}

export function changeCount(counter, { delta, source, createId, nowMs }) {
  const count = getCount(counter);
  if (clampCount(count + delta) === count) return counter;

  const session = touchSession(counter, { createId, nowMs });
  const lastPhoneClickAt =
    source === "mic" ? session.lastChangedAt : session.lastPhoneClickAt;
  return {
    ...counter,
    session: { ...addDelta(session, delta, source), lastPhoneClickAt },
    lastSource: source,
  };
}

/** A warning at count 0 opens a session too, so that it syncs and expires like any other. */
export function raiseWarning(counter, { warning, createId, nowMs }) {
  if (getWarnings(counter).includes(warning)) return counter;
  const session = touchSession(counter, { createId, nowMs });
  return { ...counter, session: addWarning(session, warning) };
}

export function clearWarningsAtZero(counter) {
  if (getCount(counter) > 0 || getWarnings(counter).length === 0)
    return counter;
  return { ...counter, session: { ...counter.session, warnings: [] } };
}

/** Queues `session` for History and records how it closed, for operations that arrive later. */
export function archiveSession(counter, { session, target, isReset }) {
  const isOtherSession = ({ id }) => id !== session.id;
  const closedSessions = counter.closedSessions.filter(isOtherSession);
  // An empty session has no History row to update, so a late delta must be able to reopen it.
  if (isReset || session.count > 0) {
    closedSessions.push({ id: session.id, isReset });
  }
  return {
    ...counter,
    closedSessions: closedSessions.slice(-MAX_CLOSED_SESSION_COUNT),
    pendingEntries: [
      ...counter.pendingEntries.filter(isOtherSession),
      createHistoryEntry(session, target),
    ],
  };
}

function closeOpenSession(counter, { isReset }) {
  const { session, target } = counter;
  if (!session) return counter;
  return {
    ...archiveSession(counter, { session, target, isReset }),
    session: null,
  };
}

export function resetCounter(counter, nowMs) {
  return {
    ...closeOpenSession(counter, { isReset: true }),
    lastResetAt: formatTimestamp(nowMs),
  };
}

export function expireSession(counter, nowMs) {
  if (!counter.session || !isSessionExpired(counter.session, nowMs))
    return counter;
  return closeOpenSession(counter, { isReset: false });
}

export function changeTarget(counter, target) {
  if (target === counter.target) return counter;
  return { ...counter, target, activePresetId: null };
}

export function activatePreset(counter, preset) {
  return { ...counter, target: preset.target, activePresetId: preset.id };
}
