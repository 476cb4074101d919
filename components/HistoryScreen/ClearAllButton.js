import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Touchable } from "../../ui/Touchable";

// The iOS navigation bar has this height at every text size.
const HEADER_HEIGHT = 44;

export function ClearAllButton({ onPress }) {
  const { t } = useLocale();
  return (
    <Touchable
      label={t("history.clearAll")}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={styles.button}
    >
      <AppText
        weight="medium"
        color={COLORS.accent}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {t("history.clearAll")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.lg },
});
