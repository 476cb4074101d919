import { createCounter, getCount, getWarnings } from "../../counter/counter";
import { clampCount, createSession } from "../../counter/session";
import { mergeOperations } from "../../counter/sync/merge";
import { selectPendingOperations } from "../../counter/sync/operations";

function restoreCounter(snapshot, nowMs) {
  if (!snapshot) return createCounter(nowMs);
  const {
    sessionId,
    lastChangedAt,
    count,
    warnings,
    target,
    lastResetAt,
    acknowledgedSequenceNumbers,
  } = snapshot;
  return {
    ...createCounter(nowMs),
    target,
    lastResetAt,
    acknowledgedSequenceNumbers,
    session: sessionId && {
      ...createSession(sessionId, lastChangedAt),
      count,
      warnings,
    },
    closedSessions: snapshot.closedSessionIds.map((id) => ({
      id,
      isReset: true,
    })),
  };
}

/** Returns what a companion displays for `snapshot` and the operations that it can see. */
export function projectDisplay(snapshot, receivedValues, nowMs) {
  const counter = restoreCounter(snapshot, nowMs);
  const pending = selectPendingOperations(
    receivedValues,
    counter.acknowledgedSequenceNumbers,
  );
  const merged = mergeOperations(counter, {
    ...pending,
    historyEntries: [],
    nowMs,
  });
  return {
    count: getCount(merged),
    target: merged.target,
    sessionId: merged.session?.id ?? null,
    warnings: getWarnings(merged),
  };
}

/** The sender's side of docs/sync.md, standing in for a watch or a widget. */
export function createFakeCompanion({
  deviceId = "watch-1",
  device = "watch",
  clockOffsetMs = 0,
  storedState = { snapshot: null, queue: [], sequenceNumber: 0 },
} = {}) {
  let { snapshot, queue, sequenceNumber } = storedState;

  const getNowMs = () => Date.now() + clockOffsetMs;
  const getDisplay = () => projectDisplay(snapshot, queue, getNowMs());

  function enqueueOperation(payload) {
    sequenceNumber += 1;
    const operation = {
      deviceId,
      device,
      sequenceNumber,
      createdAt: new Date(getNowMs()).toISOString(),
      snapshotUpdatedAt: snapshot?.updatedAt ?? null,
      target: getDisplay().target,
      ...payload,
    };
    queue = [...queue, operation];
    return operation;
  }

  function getSessionId() {
    return getDisplay().sessionId ?? `${deviceId}-session-${sequenceNumber}`;
  }

  return {
    getDisplay,
    getQueue: () => queue,
    relaunch: () =>
      createFakeCompanion({
        deviceId,
        device,
        clockOffsetMs,
        storedState: { snapshot, queue, sequenceNumber },
      }),

    receiveSnapshot(received) {
      if (!received || (snapshot && received.updatedAt <= snapshot.updatedAt))
        return;
      snapshot = received;
      const acknowledgedNumber =
        snapshot.acknowledgedSequenceNumbers[deviceId] ?? 0;
      queue = queue.filter(
        (operation) => operation.sequenceNumber > acknowledgedNumber,
      );
    },

    // Each returns the operation that it queued, or null.
    adjustCount(delta, source = "manual") {
      const { count } = getDisplay();
      if (clampCount(count + delta) === count) return null;
      return enqueueOperation({
        type: "delta",
        sessionId: getSessionId(),
        delta,
        source,
      });
    },
    resetCount() {
      const { sessionId } = getDisplay();
      return sessionId && enqueueOperation({ type: "reset", sessionId });
    },
    reportWarning: (warning) =>
      enqueueOperation({ type: "warning", sessionId: getSessionId(), warning }),
    setListening: (isListening) =>
      enqueueOperation({ type: "captureStatus", isListening }),
  };
}

/** Returns a companion that exchanges messages with the fake `sharedStore` around each call. */
export function createLinkedCompanion(sharedStore, options) {
  const companion = createFakeCompanion(options);
  const receiveSnapshot = () =>
    companion.receiveSnapshot(sharedStore.getDeliveredSnapshot());

  function linkAction(action) {
    return (...actionArguments) => {
      receiveSnapshot();
      action(...actionArguments);
      sharedStore.sendBatch(companion.getQueue());
    };
  }

  return {
    getDisplay() {
      receiveSnapshot();
      return companion.getDisplay();
    },
    adjustCount: linkAction(companion.adjustCount),
    resetCount: linkAction(companion.resetCount),
    reportWarning: linkAction(companion.reportWarning),
    setListening: linkAction(companion.setListening),
  };
}
