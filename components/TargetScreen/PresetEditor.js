import { useState } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { usePresetForm } from "../../hooks/TargetScreen/usePresetForm";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { DialogContent } from "../../ui/Dialog";
import { Overlay } from "../../ui/Overlay";
import { Sheet } from "../../ui/Sheet";
import { LabelField } from "./LabelField";
import { TargetStepper } from "./TargetStepper";

/** Edits `preset`, or creates one if it is null. Its dialogs share one modal, since iOS cannot close two at once. */
export function PresetEditor({ preset, onClose }) {
  const { t, formatNumber } = useLocale();
  const { deletePreset } = useActions();
  const { labelField, targetField, isDirty, isSubmitting, submitForm } =
    usePresetForm(preset, onClose);
  const [view, setView] = useState("form");
  const showForm = () => setView("form");
  const requestClose = isDirty ? () => setView("discard") : onClose;

  function deleteAndClose() {
    deletePreset(preset.id);
    onClose();
  }

  return (
    <Overlay onDismiss={view === "form" ? requestClose : showForm}>
      {view === "form" && (
        <Sheet
          title={preset ? t("preset.edit") : t("preset.new")}
          onClose={requestClose}
        >
          <LabelField
            text={labelField.text}
            error={labelField.error}
            onChangeText={labelField.changeText}
          />
          <AppText
            size="label"
            weight="medium"
            color={COLORS.textSecondary}
            style={styles.section}
          >
            {t("target.title")}
          </AppText>
          <TargetStepper
            text={targetField.text}
            error={targetField.error}
            onChangeText={targetField.changeText}
            onStep={(value) => targetField.changeText(formatNumber(value))}
          />
          <Button
            label={t("preset.save")}
            disabled={isSubmitting}
            onPress={submitForm}
            style={styles.section}
          />
          {preset && (
            <Button
              variant="dangerText"
              icon="trash-outline"
              label={t("preset.delete")}
              onPress={() => setView("delete")}
            />
          )}
        </Sheet>
      )}
      {view === "delete" && (
        <DialogContent
          icon="trash-outline"
          title={t("preset.deleteTitle")}
          body={t("preset.deleteBody", { label: preset.label })}
          confirmLabel={t("common.delete")}
          onConfirm={deleteAndClose}
          onDismiss={showForm}
        />
      )}
      {view === "discard" && (
        <DialogContent
          icon="create-outline"
          title={t("preset.discardTitle")}
          body={t("preset.discardBody")}
          confirmLabel={t("preset.discard")}
          dismissLabel={t("preset.keepEditing")}
          onConfirm={onClose}
          onDismiss={showForm}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
});
