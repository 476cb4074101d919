import { useState } from "react";
import { StyleSheet } from "react-native";

import { getCount } from "../../counter/counter";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Dialog } from "../../ui/Dialog";
import { Icon } from "../../ui/Icon";
import { SurfaceButton } from "./SurfaceButton";

function getBodyKey(clickCount, keepHistory) {
  if (clickCount === 0) return "reset.bodyEmpty";
  return keepHistory ? "reset.bodySaved" : "reset.bodyNotSaved";
}

function ResetDialog({ onClose }) {
  const { t } = useLocale();
  const { resetCount } = useActions();
  const clickCount = useAppStore("counter", getCount);
  const keepHistory = useAppStore(
    "settings",
    (settings) => settings.keepHistory,
  );
  return (
    <Dialog
      icon="refresh"
      title={t("reset.title")}
      body={t(getBodyKey(clickCount, keepHistory), { clickCount })}
      confirmLabel={t("reset.action")}
      onConfirm={resetCount}
      onClose={onClose}
    />
  );
}

export function ResetButton({ hasIcon }) {
  const { t } = useLocale();
  const { pauseListening } = useActions();
  const hasSession = useAppStore("counter", ({ session }) => session !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    // The dialog covers the count, and taps on it could be heard as clicks.
    pauseListening();
    setIsConfirming(true);
  }

  return (
    <>
      <SurfaceButton
        label={t("reset.action")}
        disabled={!hasSession}
        onPress={openDialog}
        style={styles.button}
      >
        {hasIcon && <Icon name="refresh" size={20} />}
        <AppText weight="medium">{t("reset.action")}</AppText>
      </SurfaceButton>
      {isConfirming && <ResetDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
