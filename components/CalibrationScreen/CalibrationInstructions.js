import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { CALIBRATION_CLICK_COUNT } from "../../detector/penCalibrator";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { ListCard } from "../../ui/Card";
import { Dialog } from "../../ui/Dialog";
import { EmptyState } from "../../ui/EmptyState";
import { Icon } from "../../ui/Icon";
import { Screen } from "../../ui/Screen";

function InstructionRow({ icon, text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={COLORS.accent} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function CalibrationInstructions({ onStart }) {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const hasProfile = useAppStore(
    "settings",
    ({ penProfile }) => penProfile !== null,
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const clickCount = CALIBRATION_CLICK_COUNT;

  return (
    <Screen
      footer={
        <>
          <Button
            icon="mic"
            label={hasProfile ? t("calibration.relearn") : t("common.start")}
            onPress={onStart}
          />
          {hasProfile && (
            <Button
              variant="dangerText"
              icon="trash-outline"
              label={t("calibration.remove")}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </>
      }
    >
      {hasProfile ? (
        <EmptyState
          icon="checkmark"
          color={COLORS.success}
          title={t("calibration.savedTitle")}
          body={t("calibration.savedBody")}
        />
      ) : (
        <EmptyState
          icon="sparkles-outline"
          title={t("calibration.introTitle")}
          body={t("calibration.introBody", { clickCount })}
        />
      )}
      <ListCard>
        <InstructionRow
          icon="hand-left-outline"
          text={t("calibration.positionTitle")}
        />
        <InstructionRow
          icon="sync-outline"
          text={t("calibration.instructions", { clickCount })}
        />
      </ListCard>
      {isConfirmingRemoval && (
        <Dialog
          icon="trash-outline"
          title={t("calibration.removeTitle")}
          body={t("calibration.removeBody")}
          confirmLabel={t("calibration.removeConfirm")}
          onConfirm={() => updateSettings({ penProfile: null })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
