import { formatTimestamp } from "../../counter/timestamps";

export function createSettingsActions(stores) {
  return {
    updateSettings(changes) {
      stores.settings.setState(changes);
    },

    acceptNotice() {
      stores.settings.setState({
        disclaimerAcceptedAt: formatTimestamp(Date.now()),
      });
    },

    /** Replaces each unreadable value, which has a backup, so that the next launch does not report it again. */
    acknowledgeUnreadableData() {
      for (const name of stores.storageStatus.getState().unreadableNames)
        stores[name].save();
      stores.storageStatus.setState({ unreadableNames: [] });
    },
  };
}
