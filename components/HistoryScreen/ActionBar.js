import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { useScreenReaderAnnouncement } from "../../hooks/shared/useScreenReaderAnnouncement";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";

/** A message with one action. It has no timeout, because finding it with a screen reader takes time. */
export function ActionBar({ message, actionLabel, onPress }) {
  useScreenReaderAnnouncement(message);
  return (
    <View style={styles.bar}>
      <AppText style={styles.message}>{message}</AppText>
      <Button
        variant="text"
        label={actionLabel}
        onPress={onPress}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceRaised,
  },
  message: {
    flexShrink: 1,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  action: { flexShrink: 1, marginStart: "auto", paddingHorizontal: SPACING.md },
});
