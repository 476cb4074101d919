import { getCount, getWarnings } from "../../counter/counter";
import { createRuntime } from "../../store/runtime";
import { createFakeServices } from "../fakes/services";
import { renderWarmUp } from "./penSounds";
import { buildStoredValues } from "./storedData";

// Longer than the snapshot publisher's delay, and shorter than the signal watchdog's timeout.
const SETTLE_TIME_MS = 500;

/** Returns the fake services of a phone whose storage holds `buildStoredValues(storedData)`. */
export function createServices(storedData) {
  const services = createFakeServices();
  services.storage.values = new Map(buildStoredValues(storedData));
  return services;
}

/** Returns new services with only what survives a kill of the app that uses `services`. */
export function copyPersistedData({ storage, sharedStore }) {
  const copy = createFakeServices();
  copy.storage.values = new Map(storage.values);
  copy.sharedStore.snapshots.push(...sharedStore.snapshots.slice(-1));
  for (const operations of sharedStore.batchesById.values())
    copy.sharedStore.sendBatch(operations);
  return copy;
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Waits until pending writes are stored and the snapshot is published. */
export function waitUntilSettled() {
  return advanceTime(SETTLE_TIME_MS);
}

/** Launches the app without React. */
export async function launchRuntime(services = createServices()) {
  const runtime = createRuntime(services);
  await runtime.load();
  const disconnect = runtime.connect();
  await advanceTime();

  const { counter, history, capture } = runtime.stores;
  return {
    ...runtime,
    disconnect,
    getCount: () => getCount(counter.getState()),
    getWarnings: () => getWarnings(counter.getState()),
    getCaptureStatus: () => capture.getState().status,
    getFinalCounts: () =>
      history.getState().entries.map(({ finalCount }) => finalCount),
  };
}

export async function startListening({ actions, services }) {
  actions.startListening();
  await advanceTime();
  services.audioFrameSource.playSamples(renderWarmUp());
}
