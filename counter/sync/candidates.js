import { restoreSession } from "../history";
import { addDelta, addWarning, createSession } from "../session";
import { getLatest, isBefore } from "../timestamps";

// A candidate is a session with its pending operations applied. Its `origin` says what the phone knew of it:
//   open     the phone's current session
//   new      nothing
//   closed   it has a History row, which late deltas update
//   deleted  it was closed, and History was off or its row was deleted

function createCandidate(origin, session, target) {
  return { origin, session, target, isReset: false, snapshotUpdatedAt: null };
}

function loadCandidate(
  counter,
  historyEntries,
  { sessionId, createdAt, target },
) {
  const hasSessionId = ({ id }) => id === sessionId;
  const closure = counter.closedSessions.find(hasSessionId);
  const entry =
    counter.pendingEntries.find(hasSessionId) ??
    historyEntries.find(hasSessionId);

  const candidate =
    entry?.finalCount > 0
      ? createCandidate("closed", restoreSession(entry), entry.target)
      : createCandidate(
          closure ? "deleted" : "new",
          createSession(sessionId, createdAt),
          target,
        );
  return { ...candidate, isReset: closure?.isReset ?? false };
}

function applyDelta(session, { delta, source, device, snapshotUpdatedAt }) {
  const changedSession = {
    ...addDelta(session, delta, source),
    device: device === "watch" ? "watch" : session.device,
  };
  const haveBothListened =
    source === "mic" && isBefore(snapshotUpdatedAt, session.lastPhoneClickAt);
  return haveBothListened
    ? addWarning(changedSession, "syncConflict")
    : changedSession;
}

function applyOperation(candidate, operation) {
  if (candidate.isReset) return candidate;
  if (operation.type === "reset") return { ...candidate, isReset: true };

  const session =
    operation.type === "delta"
      ? applyDelta(candidate.session, operation)
      : addWarning(candidate.session, operation.warning);
  return {
    ...candidate,
    session: {
      ...session,
      lastChangedAt: getLatest(session.lastChangedAt, operation.createdAt),
    },
    snapshotUpdatedAt: getLatest(
      candidate.snapshotUpdatedAt,
      operation.snapshotUpdatedAt,
    ),
  };
}

/** Returns one candidate for the open session and for each session that `operations` name. */
export function collectCandidates(counter, operations, historyEntries) {
  const candidatesById = new Map();
  if (counter.session) {
    candidatesById.set(
      counter.session.id,
      createCandidate("open", counter.session, counter.target),
    );
  }
  for (const operation of operations) {
    if (operation.type === "captureStatus") continue;
    const candidate =
      candidatesById.get(operation.sessionId) ??
      loadCandidate(counter, historyEntries, operation);
    candidatesById.set(
      operation.sessionId,
      applyOperation(candidate, operation),
    );
  }
  return [...candidatesById.values()];
}
