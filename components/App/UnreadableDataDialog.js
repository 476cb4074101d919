import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { Dialog } from "../../ui/Dialog";

export function UnreadableDataDialog() {
  const { t } = useLocale();
  const { acknowledgeUnreadableData } = useActions();
  const unreadableNames = useAppStore(
    "storageStatus",
    (status) => status.unreadableNames,
  );
  if (unreadableNames.length === 0) return null;

  const lines = [
    t("storage.unreadableBody"),
    ...unreadableNames.map((name) => `• ${t(`storage.name.${name}`)}`),
  ];
  return (
    <Dialog
      icon="warning-outline"
      title={t("storage.unreadableTitle")}
      body={lines.join("\n")}
      dismissLabel={t("common.ok")}
      onClose={acknowledgeUnreadableData}
    />
  );
}
