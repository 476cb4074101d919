import { requireNativeModule } from "expo";

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** The files and the watch link of docs/sync.md. The caller validates the fields of snapshots and operations. */
export function createSharedStore() {
  const nativeModule = requireNativeModule("SharedStore");

  /** Stores `snapshot`, reloads the widgets and sends it to the watch. */
  async function write(snapshot) {
    await nativeModule.writeSnapshot(JSON.stringify(snapshot));
  }

  async function read() {
    const value = parseJson(await nativeModule.readSnapshot());
    return typeof value === "object" && !Array.isArray(value) ? value : null;
  }

  /** A malformed batch is listed without operations, so that the caller deletes it with the others. */
  async function readBatches() {
    const batches = await nativeModule.readBatches();
    return batches.map(({ id, json }) => {
      const value = parseJson(json);
      return { id, operations: Array.isArray(value) ? value : [] };
    });
  }

  async function deleteBatches(ids) {
    await nativeModule.deleteBatches(ids);
  }

  /** Calls `listener` when a companion has stored a batch. Returns the unsubscribe function. */
  function onDelta(listener) {
    const subscription = nativeModule.addListener("onBatchStored", () =>
      listener(),
    );
    return () => subscription.remove();
  }

  return { write, read, readBatches, deleteBatches, onDelta };
}
