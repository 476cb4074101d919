import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { useLocale } from "../hooks/shared/useLocale";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column } from "./Screen";

/** A bottom sheet that scrolls when the keyboard is open. Goes inside an `Overlay`. */
export function Sheet({ title, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}>
      <Column style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            size="heading"
            weight="semibold"
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADII.lg,
    borderTopEndRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
