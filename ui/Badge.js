import { StyleSheet, View } from "react-native";

import { getTintColor } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, icon, color }) {
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(color) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        size="caption"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
