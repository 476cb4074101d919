import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { Touchable } from "../../ui/Touchable";

export function SurfaceButton({ style, ...props }) {
  return <Touchable style={[styles.button, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
});
