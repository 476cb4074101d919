import { createStore } from "zustand/vanilla";

export const SNAPSHOT_WRITE_NAME = "snapshot";

/** Returns "storage", "snapshot" (only the companions are out of date) or null. */
export function selectWriteFailure({ failedWriteNames }) {
  if (failedWriteNames.length === 0) return null;
  return failedWriteNames.every((name) => name === SNAPSHOT_WRITE_NAME)
    ? "snapshot"
    : "storage";
}

export function createStorageStatusStore() {
  const store = createStore(() => ({
    failedWriteNames: [],
    unreadableNames: [],
  }));

  function setMembership(field, name, isMember) {
    const names = store.getState()[field];
    if (names.includes(name) === isMember) return;
    store.setState({
      [field]: isMember
        ? [...names, name]
        : names.filter((other) => other !== name),
    });
  }

  return {
    ...store,
    setWriteFailed: (name, hasFailed) =>
      setMembership("failedWriteNames", name, hasFailed),
    addUnreadableName: (name) => setMembership("unreadableNames", name, true),
  };
}
