import { useState } from "react";

import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { Dialog } from "../../ui/Dialog";
import { SwitchRow } from "../../ui/ListRow";

export function KeepHistoryRow() {
  const { t } = useLocale();
  const { updateSettings, clearHistory } = useActions();
  const keepHistory = useAppStore(
    "settings",
    (settings) => settings.keepHistory,
  );
  const hasEntries = useAppStore(
    "history",
    ({ entries }) => entries.length > 0,
  );
  const [isOfferingClear, setIsOfferingClear] = useState(false);

  function changeSetting(isOn) {
    updateSettings({ keepHistory: isOn });
    setIsOfferingClear(!isOn && hasEntries);
  }

  return (
    <>
      <SwitchRow
        icon="time-outline"
        label={t("settings.keepHistory")}
        isOn={keepHistory}
        onChange={changeSetting}
      />
      {isOfferingClear && (
        <Dialog
          icon="trash-outline"
          title={t("settings.historyOffTitle")}
          body={t("settings.historyOffBody")}
          dismissLabel={t("settings.keepSaved")}
          confirmLabel={t("history.clearAll")}
          onConfirm={clearHistory}
          onClose={() => setIsOfferingClear(false)}
        />
      )}
    </>
  );
}
