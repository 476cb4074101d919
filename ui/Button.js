import { StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: COLORS.textOnAccent },
  secondary: { backgroundColor: COLORS.surfaceRaised, color: COLORS.text },
  danger: { backgroundColor: COLORS.danger, color: COLORS.textOnAccent },
  text: { color: COLORS.accent },
  dangerText: { color: COLORS.danger },
};

export function Button({ label, icon, variant = "primary", style, ...props }) {
  const { backgroundColor, color } = VARIANTS[variant];
  const isFilled = backgroundColor !== undefined;
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        isFilled && styles.filled,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        weight={isFilled ? "semibold" : "medium"}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  filled: { minHeight: 56 },
  label: { flexShrink: 1 },
});
