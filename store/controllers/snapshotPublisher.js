import { createSnapshot } from "../../counter/sync/snapshot";
import { createRetryingTask } from "../persistence/retryingTask";
import { SNAPSHOT_WRITE_NAME } from "../persistence/storageStatus";

// Each snapshot reloads the widgets and messages the watch, so a burst of clicks shares one.
const PUBLISH_DELAY_MS = 400;

/** Publishes the stored counter to the companions, then deletes the batches that it acknowledges. */
export function createSnapshotPublisher({ services, stores, i18n }) {
  const { sharedStore, appState } = services;
  const appliedBatchIds = new Set();
  let previousSnapshot = null;
  let publishTimeout = null;

  async function publishSnapshot() {
    previousSnapshot ??= await sharedStore.read();
    const batchIds = [...appliedBatchIds];
    const snapshot = createSnapshot({
      counter: stores.counter.getState(),
      capture: stores.capture.getState(),
      settings: stores.settings.getState(),
      language: i18n.language,
      previousSnapshot,
    });
    previousSnapshot = snapshot;

    await stores.counter.waitUntilSaved();
    await sharedStore.write(snapshot);
    if (batchIds.length > 0) await sharedStore.deleteBatches(batchIds);
    for (const id of batchIds) appliedBatchIds.delete(id);
  }

  const publishTask = createRetryingTask(publishSnapshot, (hasFailed) =>
    stores.storageStatus.setWriteFailed(SNAPSHOT_WRITE_NAME, hasFailed),
  );

  function publishNow() {
    clearTimeout(publishTimeout);
    publishTimeout = null;
    publishTask.schedule();
  }

  function requestPublish() {
    // A timer may never fire in the background, and iOS rations widget reloads there, so "inactive" flushes too.
    if (appState.currentState !== "active") publishNow();
    else publishTimeout ??= setTimeout(publishNow, PUBLISH_DELAY_MS);
  }

  return {
    acknowledgeBatch(id) {
      appliedBatchIds.add(id);
      requestPublish();
    },

    connect() {
      const unsubscribers = [
        stores.counter,
        stores.capture,
        stores.settings,
      ].map((store) => store.subscribe(requestPublish));
      const subscription = appState.addEventListener("change", requestPublish);
      publishNow();
      return () => {
        for (const unsubscribe of unsubscribers) unsubscribe();
        subscription.remove();
        if (publishTimeout !== null) publishNow();
      };
    },
  };
}
