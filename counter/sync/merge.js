import { archiveSession, raiseWarning } from "../counter";
import { isSessionExpired } from "../session";
import { compareStrings, isBefore } from "../timestamps";
import { collectCandidates } from "./candidates";

/** `snapshotUpdatedAt` is the phone's own time, so a slow watch clock cannot age a session begun after the Reset. */
function predatesReset({ origin, session, snapshotUpdatedAt }, lastResetAt) {
  return (
    origin !== "open" &&
    isBefore(session.lastChangedAt, lastResetAt) &&
    isBefore(snapshotUpdatedAt, lastResetAt)
  );
}

function compareByPrecedence({ session: first }, { session: second }) {
  return (
    Math.sign(second.count) - Math.sign(first.count) ||
    compareStrings(second.lastChangedAt, first.lastChangedAt) ||
    compareStrings(second.id, first.id)
  );
}

function getLastSource(counter, operations) {
  const lastDelta = operations.findLast(({ type }) => type === "delta");
  if (!lastDelta) return counter.lastSource;
  return lastDelta.device === "watch" ? "watch" : "manual";
}

/** Applies `operations`, the result of `selectPendingOperations`, by the merge rules in docs/sync.md. */
export function mergeOperations(
  counter,
  { operations, sequenceNumbers, historyEntries, createId, nowMs },
) {
  const candidates = collectCandidates(counter, operations, historyEntries);
  const liveCandidates = candidates.filter(
    (candidate) =>
      !candidate.isReset &&
      !isSessionExpired(candidate.session, nowMs) &&
      !predatesReset(candidate, counter.lastResetAt),
  );
  const [winner] = liveCandidates
    .filter(({ origin }) => origin === "open" || origin === "new")
    .sort(compareByPrecedence);

  let merged = {
    ...counter,
    session: winner?.session ?? null,
    lastSource: getLastSource(counter, operations),
    acknowledgedSequenceNumbers: {
      ...counter.acknowledgedSequenceNumbers,
      ...sequenceNumbers,
    },
  };
  for (const candidate of candidates) {
    if (candidate !== winner && candidate.origin !== "deleted") {
      merged = archiveSession(merged, candidate);
    }
  }

  const hasConflict = liveCandidates.some(
    (candidate) => candidate !== winner && candidate.session.count > 0,
  );
  return hasConflict
    ? raiseWarning(merged, { warning: "syncConflict", createId, nowMs })
    : merged;
}
