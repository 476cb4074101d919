import { StyleSheet, View } from "react-native";

import { COLORS, getTintColor } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An amber notice. `action` is an optional `{ label, onPress }`. */
export function Banner({ icon, action, children }) {
  return (
    <View style={styles.banner}>
      <View accessible role="alert" style={styles.message}>
        {icon && <Icon name={icon} size={18} color={COLORS.warning} />}
        <View style={styles.text}>{children}</View>
      </View>
      {action && (
        <Touchable {...action} style={styles.action}>
          <AppText
            size="label"
            weight="semibold"
            color={COLORS.textOnAccent}
            isCentered
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: COLORS.warningOutline,
    backgroundColor: getTintColor(COLORS.warning),
  },
  message: { flex: 1, flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
  action: {
    maxWidth: "44%",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.warning,
  },
});
