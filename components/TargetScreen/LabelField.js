import { StyleSheet, TextInput, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { MAX_LABEL_LENGTH } from "../../constants/limits";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import {
  FONT_FAMILIES,
  FONT_SIZES,
  MAX_FONT_SCALE,
} from "../../constants/typography";
import { getLabelLength } from "../../counter/input";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { InputError } from "./InputError";

export function LabelField({ text, error, onChangeText }) {
  const { t, direction, formatNumber } = useLocale();
  return (
    <>
      <View style={styles.header}>
        <AppText size="label" weight="medium" color={COLORS.textSecondary}>
          {t("preset.name")}
        </AppText>
        <AppText size="label" color={COLORS.textSecondary}>
          {`${formatNumber(getLabelLength(text))} / ${formatNumber(MAX_LABEL_LENGTH)}`}
        </AppText>
      </View>
      <TextInput
        aria-label={t("preset.name")}
        value={text}
        onChangeText={onChangeText}
        placeholder={t("preset.namePlaceholder")}
        placeholderTextColor={COLORS.placeholder}
        enterKeyHint="done"
        keyboardAppearance="dark"
        selectionColor={COLORS.outline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          error && styles.invalidInput,
          { textAlign: direction === "rtl" ? "right" : "left" },
        ]}
      />
      <InputError error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between" },
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.background,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
  },
  invalidInput: { borderColor: COLORS.danger },
});
