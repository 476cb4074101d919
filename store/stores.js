import { createStore } from "zustand/vanilla";

import { createCounter } from "../counter/counter";
import { createPersistedStore } from "./persistence/persistedStore";
import {
  counterSchema,
  historySchema,
  presetsSchema,
  settingsSchema,
} from "./persistence/schemas";
import { createStorageStatusStore } from "./persistence/storageStatus";

export const DEFAULT_SETTINGS = {
  disclaimerAcceptedAt: null,
  language: null,
  keepHistory: true,
  speechEnabled: false,
  haptics: true,
  sensitivity: "normal",
  penProfile: null,
};

export function createStores(storage) {
  const storageStatus = createStorageStatusStore();

  function createNamedStore(name, schema, initialState) {
    return createPersistedStore({
      name,
      schema,
      initialState,
      storage,
      storageStatus,
    });
  }

  return {
    counter: createNamedStore(
      "counter",
      counterSchema,
      createCounter(Date.now()),
    ),
    settings: createNamedStore("settings", settingsSchema, DEFAULT_SETTINGS),
    presets: createNamedStore("presets", presetsSchema, { presets: [] }),
    history: createNamedStore("history", historySchema, { entries: [] }),
    capture: createStore(() => ({
      // idle, starting, listening, paused, denied or unavailable
      status: "idle",
      countAtStart: 0,
      isWatchListening: false,
    })),
    storageStatus,
  };
}
