import { StyleSheet, TextInput, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { MAX_TARGET, MIN_TARGET } from "../../constants/limits";
import { SPACING } from "../../constants/spacing";
import { FONT_FAMILIES, FONT_SIZES } from "../../constants/typography";
import { parseTarget } from "../../counter/input";
import { useRepeatingPress } from "../../hooks/TargetScreen/useRepeatingPress";
import { useLocale } from "../../hooks/shared/useLocale";
import { useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { InputError } from "./InputError";

function StepButton({ nextValue, onStep, ...props }) {
  const pressProps = useRepeatingPress(
    () => onStep(nextValue),
    nextValue < MIN_TARGET || nextValue > MAX_TARGET,
  );
  return (
    <IconButton
      size={56}
      iconSize={28}
      backgroundColor={COLORS.surfaceRaised}
      {...pressProps}
      {...props}
    />
  );
}

export function TargetStepper({ text, error, onChangeText, onBlur, onStep }) {
  const { t } = useLocale();
  const currentTarget = useAppStore("counter", (counter) => counter.target);
  const value = parseTarget(text).value ?? currentTarget;

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <StepButton
          icon="remove"
          label={t("target.decrease")}
          nextValue={value - 1}
          onStep={onStep}
        />
        <View style={styles.field}>
          <TextInput
            aria-label={t("target.title")}
            value={text}
            onChangeText={onChangeText}
            onBlur={onBlur}
            inputMode="numeric"
            enterKeyHint="done"
            inputAccessoryViewButtonLabel={t("common.done")}
            keyboardAppearance="dark"
            selectTextOnFocus
            selectionColor={COLORS.outline}
            allowFontScaling={false}
            style={[
              styles.input,
              text.length > String(MAX_TARGET).length && styles.longInput,
              error && styles.invalidInput,
            ]}
          />
          <AppText size="label" color={COLORS.textSecondary} isCentered>
            {t("target.unit", { count: value })}
          </AppText>
        </View>
        <StepButton
          icon="add"
          label={t("target.increase")}
          nextValue={value + 1}
          onStep={onStep}
        />
      </View>
      <InputError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: "center", gap: SPACING.sm },
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  field: { width: 120, gap: SPACING.xs },
  input: {
    height: 70,
    padding: 0,
    borderBottomWidth: 2,
    borderColor: COLORS.outline,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: FONT_SIZES.display,
    textAlign: "center",
  },
  longInput: { fontSize: FONT_SIZES.title },
  invalidInput: { borderColor: COLORS.danger },
});
