import { upsertHistoryEntries } from "../../counter/history";

/**
 * Moves closed sessions from the counter record to History. Each write waits for the one before it, and History
 * upserts by id, so a kill at any point neither loses a session nor saves it twice.
 */
export function createHistoryWriter(stores) {
  let queue = Promise.resolve();

  function selectEntriesToSave(pendingEntries) {
    if (stores.settings.getState().keepHistory) return pendingEntries;
    const { entries } = stores.history.getState();
    return pendingEntries.filter(({ id }) =>
      entries.some((entry) => entry.id === id),
    );
  }

  async function movePendingEntries() {
    const { pendingEntries } = stores.counter.getState();
    if (pendingEntries.length === 0) return;
    await stores.counter.waitUntilSaved();

    const entriesToSave = selectEntriesToSave(pendingEntries);
    if (entriesToSave.length > 0) {
      stores.history.setState(({ entries }) => ({
        entries: upsertHistoryEntries(entries, entriesToSave),
      }));
      await stores.history.waitUntilSaved();
    }

    stores.counter.setState((counter) => ({
      pendingEntries: counter.pendingEntries.filter(
        (entry) => !pendingEntries.includes(entry),
      ),
    }));
  }

  function scheduleMove() {
    queue = queue.then(movePendingEntries);
  }

  return {
    connect() {
      scheduleMove();
      return stores.counter.subscribe((counter, previous) => {
        if (counter.pendingEntries !== previous.pendingEntries) scheduleMove();
      });
    },
  };
}
