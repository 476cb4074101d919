import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import { createRetryingTask } from "./retryingTask";
import {
  decodeStoredValue,
  encodeStoredValue,
  FORMAT_VERSION,
} from "./storedValue";

/** Returns a zustand store that is saved under its own storage key. Await `load()` before any `setState`. */
export function createPersistedStore({
  name,
  schema,
  initialState,
  storage,
  storageStatus,
}) {
  const key = `pentally.${name}`;
  const backupKey = `${key}.unreadable`;

  const writeTask = createRetryingTask(
    () => storage.setItem(key, encodeStoredValue(store.getState())),
    (hasFailed) => storageStatus.setWriteFailed(name, hasFailed),
  );

  async function appendBackup(text) {
    const backup = (await storage.getItem(backupKey)) ?? "";
    const line = `${text}\n`;
    if (!backup.endsWith(line)) await storage.setItem(backupKey, backup + line);
  }

  async function readStoredValue() {
    const text = await storage.getItem(key);
    if (text === null) return null;
    const { state, isIntact } = decodeStoredValue(text, schema);
    if (!isIntact) {
      await appendBackup(text);
      storageStatus.addUnreadableName(name);
    }
    return { version: FORMAT_VERSION, state };
  }

  const store = createStore(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: {
        getItem: readStoredValue,
        setItem: writeTask.schedule,
        removeItem: () => storage.removeItem(key),
      },
    }),
  );

  return {
    ...store,
    async load() {
      await store.persist.rehydrate();
      // `rehydrate` resolves after a storage error too. Going on would overwrite the data with defaults.
      if (!store.persist.hasHydrated())
        throw new Error(`Cannot load storage key "${key}"`);
    },
    save: writeTask.schedule,
    waitUntilSaved: writeTask.waitUntilDone,
    deleteBackup: createRetryingTask(
      () => storage.removeItem(backupKey),
      (hasFailed) => storageStatus.setWriteFailed(backupKey, hasFailed),
    ).schedule,
  };
}
