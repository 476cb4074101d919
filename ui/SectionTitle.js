import { StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";

export function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      size="label"
      weight="medium"
      color={COLORS.textSecondary}
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
