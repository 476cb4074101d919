import { useLayoutEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { EmptyState } from "../../ui/EmptyState";
import { Column, ScreenFrame } from "../../ui/Screen";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { ActionBar } from "./ActionBar";
import { ClearAllButton } from "./ClearAllButton";
import { HistoryList } from "./HistoryList";

function EmptyHistory({ keepHistory, onTurnOn }) {
  const { t } = useLocale();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.empty}
    >
      <Column style={styles.emptyColumn}>
        {keepHistory ? (
          <EmptyState
            icon="time-outline"
            title={t("history.emptyTitle")}
            body={t("history.emptyBody")}
          />
        ) : (
          <>
            <EmptyState
              icon="eye-off-outline"
              title={t("history.offTitle")}
              body={t("history.offBody")}
            />
            <Button label={t("history.turnOn")} onPress={onTurnOn} />
          </>
        )}
      </Column>
    </ScrollView>
  );
}

export function History({ setHeaderButton }) {
  const { t } = useLocale();
  const {
    deleteHistoryEntry,
    restoreHistoryEntry,
    clearHistory,
    updateSettings,
  } = useActions();
  const entries = useAppStore("history", (history) => history.entries);
  const keepHistory = useAppStore(
    "settings",
    (settings) => settings.keepHistory,
  );
  const [deletedEntry, setDeletedEntry] = useState(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasEntries = entries.length > 0;

  useLayoutEffect(() => {
    const renderClearButton = () => (
      <ClearAllButton onPress={() => setIsConfirmingClear(true)} />
    );
    setHeaderButton(hasEntries ? renderClearButton : undefined);
  }, [hasEntries, setHeaderButton, t]);

  function deleteEntry(entry) {
    deleteHistoryEntry(entry.id);
    setDeletedEntry(entry);
  }

  function undoDelete() {
    restoreHistoryEntry(deletedEntry);
    setDeletedEntry(null);
  }

  function clearEntries() {
    clearHistory();
    setDeletedEntry(null);
  }

  const turnOnHistory = () => updateSettings({ keepHistory: true });

  return (
    <ScreenFrame>
      {hasEntries ? (
        <HistoryList entries={entries} onDelete={deleteEntry} />
      ) : (
        <EmptyHistory keepHistory={keepHistory} onTurnOn={turnOnHistory} />
      )}
      <Column>
        <WriteFailureBanner />
        {deletedEntry && (
          <ActionBar
            key={deletedEntry.id}
            message={t("history.deleted")}
            actionLabel={t("history.undo")}
            onPress={undoDelete}
          />
        )}
        {!deletedEntry && hasEntries && !keepHistory && (
          <ActionBar
            message={t("history.offTitle")}
            actionLabel={t("history.turnOn")}
            onPress={turnOnHistory}
          />
        )}
      </Column>
      {isConfirmingClear && (
        <Dialog
          icon="trash-outline"
          title={t("history.clearTitle")}
          body={t("history.clearBody", { count: entries.length })}
          confirmLabel={t("history.clearAll")}
          onConfirm={clearEntries}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center" },
  emptyColumn: { gap: SPACING.lg },
});
