import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";

import { COLORS } from "../../constants/colors";
import { MAX_PRESET_COUNT } from "../../constants/limits";
import { SPACING } from "../../constants/spacing";
import { usePagedItems } from "../../hooks/TargetScreen/usePagedItems";
import { useTargetDraft } from "../../hooks/TargetScreen/useTargetDraft";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Screen } from "../../ui/Screen";
import { SectionTitle } from "../../ui/SectionTitle";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { PresetEditor } from "./PresetEditor";
import { PresetList } from "./PresetList";
import { TargetStepper } from "./TargetStepper";

function Hint({ children }) {
  return (
    <AppText size="label" color={COLORS.textSecondary} style={styles.hint}>
      {children}
    </AppText>
  );
}

export function Target({ onDone }) {
  const { t } = useLocale();
  const { selectPreset } = useActions();
  const presets = useAppStore("presets", (state) => state.presets);
  const [mountedPresets, handleScroll] = usePagedItems(presets);
  const { text, error, changeText, stepTarget, commitDraft, discardDraft } =
    useTargetDraft();
  const [editor, setEditor] = useState(null);
  const scrollRef = useAnimatedRef();

  const openEditor = useCallback(
    (preset) => {
      commitDraft();
      setEditor({ preset });
    },
    [commitDraft],
  );

  const selectAndClose = useCallback(
    (preset) => {
      discardDraft();
      selectPreset(preset);
      onDone();
    },
    [discardDraft, selectPreset, onDone],
  );

  function commitAndClose() {
    commitDraft();
    onDone();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onScroll={handleScroll}
      footer={
        <Button
          label={t("common.done")}
          disabled={error !== undefined}
          onPress={commitAndClose}
        />
      }
    >
      <WriteFailureBanner />
      <Card>
        <TargetStepper
          text={text}
          error={error}
          onChangeText={changeText}
          onBlur={commitDraft}
          onStep={stepTarget}
        />
      </Card>
      <SectionTitle>{t("target.presets")}</SectionTitle>
      {presets.length > 0 ? (
        <PresetList
          presets={mountedPresets}
          scrollRef={scrollRef}
          onSelect={selectAndClose}
          onEdit={openEditor}
        />
      ) : (
        <Hint>{t("target.noPresets")}</Hint>
      )}
      {presets.length < MAX_PRESET_COUNT ? (
        <Button
          variant="text"
          icon="add"
          label={t("preset.new")}
          onPress={() => openEditor(null)}
          style={styles.newPreset}
        />
      ) : (
        <Hint>{t("target.presetLimit", { max: MAX_PRESET_COUNT })}</Hint>
      )}
      {editor && (
        <PresetEditor preset={editor.preset} onClose={() => setEditor(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.xs },
  newPreset: {
    minHeight: 56,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: COLORS.outline,
  },
});
