import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { IconBox } from "./IconBox";

/** Fills the free height of a screen with an icon, a title and what to do next. */
export function EmptyState({ icon, color, title, body }) {
  return (
    <View style={styles.container}>
      <IconBox name={icon} color={color} size={96} isRound />
      <AppText
        role="heading"
        size="heading"
        weight="semibold"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} isCentered style={styles.body}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  title: { alignSelf: "stretch", marginTop: SPACING.sm },
  body: { alignSelf: "stretch" },
});
