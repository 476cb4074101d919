import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import { useScreenReaderAnnouncement } from "../hooks/shared/useScreenReaderAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }) {
  useScreenReaderAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={COLORS.danger} />
      <AppText size="label" color={COLORS.danger} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%", gap: SPACING.xs },
  text: { flexShrink: 1 },
});
