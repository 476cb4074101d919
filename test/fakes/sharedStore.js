import { createEmitter } from "./emitter";

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** An in-memory SharedStore. While the phone is unreachable, batches and snapshots wait. */
export function createFakeSharedStore() {
  const batchEvents = createEmitter();
  const snapshots = [];
  const batchesById = new Map();
  const queuedBatches = [];
  let batchCount = 0;
  let isReachable = true;
  let deliveredSnapshot = null;

  function deliverMessages() {
    if (!isReachable) return;
    deliveredSnapshot = snapshots.at(-1) ?? null;
    for (const operations of queuedBatches.splice(0)) {
      batchCount += 1;
      batchesById.set(`batch-${batchCount}`, operations);
      batchEvents.emit();
    }
  }

  return {
    async write(snapshot) {
      snapshots.push(copyAsJson(snapshot));
      deliverMessages();
    },
    read: async () => snapshots.at(-1) ?? null,
    readBatches: async () =>
      [...batchesById].map(([id, operations]) => ({ id, operations })),
    async deleteBatches(ids) {
      for (const id of ids) batchesById.delete(id);
    },
    onDelta: batchEvents.subscribe,

    snapshots,
    batchesById,
    getDeliveredSnapshot: () => deliveredSnapshot,
    sendBatch(operations) {
      queuedBatches.push(copyAsJson(operations));
      deliverMessages();
    },
    setReachable(value) {
      isReachable = value;
      deliverMessages();
    },
  };
}
