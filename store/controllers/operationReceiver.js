import { SESSION_TIMEOUT_MS } from "../../constants/limits";
import { mergeOperations } from "../../counter/sync/merge";
import { selectPendingOperations } from "../../counter/sync/operations";
import { applyCounterRule, applySessionExpiry } from "../updateCounter";

/**
 * Brings the counter up to date: applies the companions' operations, then session expiry. The order matters,
 * because a waiting operation can keep the session alive.
 */
export function createOperationReceiver({
  services,
  stores,
  publisher,
  listening,
}) {
  const { sharedStore, appState } = services;
  let lastWatchOperationMs = 0;
  let expiryTimeout;

  function updateWatchStatus(operations) {
    const lastOperation = operations.findLast(
      ({ device }) => device === "watch",
    );
    if (lastOperation)
      lastWatchOperationMs = Date.parse(lastOperation.createdAt);

    const { isWatchListening } = stores.capture.getState();
    const status = operations.findLast(({ type }) => type === "captureStatus");
    const isRecent =
      Math.abs(Date.now() - lastWatchOperationMs) < SESSION_TIMEOUT_MS;
    const isListening = isRecent && (status?.isListening ?? isWatchListening);
    if (isListening !== isWatchListening)
      listening.setWatchListening(isListening);
  }

  function applyBatches(batches) {
    const { operations, sequenceNumbers } = selectPendingOperations(
      batches.flatMap((batch) => batch.operations),
      stores.counter.getState().acknowledgedSequenceNumbers,
    );
    if (Object.keys(sequenceNumbers).length > 0) {
      const historyEntries = stores.history.getState().entries;
      applyCounterRule(stores, (counter, context) =>
        mergeOperations(counter, {
          ...context,
          operations,
          sequenceNumbers,
          historyEntries,
        }),
      );
    }
    updateWatchStatus(operations);
    for (const { id } of batches) publisher.acknowledgeBatch(id);
  }

  async function refreshCounter() {
    // Batches that cannot be listed stay on disk for the next refresh. Expiry must not wait for them.
    const batches = await sharedStore.readBatches().catch(() => []);
    applyBatches(batches);
    applySessionExpiry(stores);
  }

  function scheduleExpiry() {
    clearTimeout(expiryTimeout);
    const { session } = stores.counter.getState();
    const lastActivityMs = Math.min(
      session ? Date.parse(session.lastChangedAt) : Infinity,
      stores.capture.getState().isWatchListening
        ? lastWatchOperationMs
        : Infinity,
    );
    if (lastActivityMs === Infinity) return;
    expiryTimeout = setTimeout(
      refreshAndSchedule,
      lastActivityMs + SESSION_TIMEOUT_MS - Date.now(),
    );
  }

  async function refreshAndSchedule() {
    await refreshCounter();
    scheduleExpiry();
  }

  return {
    load: refreshCounter,

    connect() {
      const unsubscribeFromBatches = sharedStore.onDelta(refreshAndSchedule);
      const unsubscribeFromCounter = stores.counter.subscribe(
        ({ session }, previous) => {
          if (session?.id !== previous.session?.id) scheduleExpiry();
        },
      );
      const subscription = appState.addEventListener("change", (state) => {
        if (state === "active") refreshAndSchedule();
      });
      refreshAndSchedule();
      return () => {
        unsubscribeFromBatches();
        unsubscribeFromCounter();
        subscription.remove();
        clearTimeout(expiryTimeout);
      };
    },
  };
}
