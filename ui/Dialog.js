import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { useLocale } from "../hooks/shared/useLocale";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconBox } from "./IconBox";
import { Overlay } from "./Overlay";

/** Asks before a destructive action, or only informs if `onConfirm` is absent. Goes inside an `Overlay`. */
export function DialogContent({
  icon,
  title,
  body,
  dismissLabel,
  confirmLabel,
  onDismiss,
  onConfirm,
}) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.container}
    >
      <View style={styles.card}>
        <View style={styles.icon}>
          <IconBox
            name={icon}
            size={56}
            color={onConfirm ? COLORS.danger : COLORS.warning}
          />
        </View>
        <AppText role="heading" size="heading" weight="semibold" isCentered>
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {body}
        </AppText>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={dismissLabel ?? t("common.cancel")}
            onPress={onDismiss}
            style={styles.button}
          />
          {onConfirm && (
            <Button
              variant="danger"
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

/** Calls `onClose` after either button, and `onConfirm` first for the destructive one. */
export function Dialog({ onClose, onConfirm, ...props }) {
  function confirmAndClose() {
    onConfirm();
    onClose();
  }

  return (
    <Overlay onDismiss={onClose}>
      <DialogContent
        onDismiss={onClose}
        onConfirm={onConfirm && confirmAndClose}
        {...props}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
  },
  card: {
    width: "100%",
    maxWidth: 380,
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  icon: { alignSelf: "center", marginBottom: SPACING.xs },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "46%" },
});
