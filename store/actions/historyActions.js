import { upsertHistoryEntries } from "../../counter/history";

export function createHistoryActions(stores) {
  return {
    deleteHistoryEntry(id) {
      stores.history.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }));
    },

    restoreHistoryEntry(entry) {
      stores.history.setState(({ entries }) => ({
        entries: upsertHistoryEntries(entries, [entry]),
      }));
    },

    clearHistory() {
      stores.history.setState({ entries: [] });
      stores.history.deleteBackup();
    },
  };
}
