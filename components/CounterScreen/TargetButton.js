import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useActivePreset } from "../../hooks/shared/useActivePreset";
import { useHasLargeText } from "../../hooks/shared/useHasLargeText";
import { useLocale } from "../../hooks/shared/useLocale";
import { useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { SurfaceButton } from "./SurfaceButton";

export function TargetButton({ hasIcon, onPress }) {
  const { t, formatNumber } = useLocale();
  const hasLargeText = useHasLargeText();
  const target = useAppStore("counter", (counter) => counter.target);
  const name = useActivePreset()?.label ?? t("target.title");
  return (
    <SurfaceButton
      label={`${name}, ${t("common.clickCount", { count: target })}`}
      accessibilityHint={t("counter.changeTarget")}
      onPress={onPress}
      style={[styles.button, hasLargeText && styles.fullWidth]}
    >
      {hasIcon && <Icon name="flag-outline" size={20} color={COLORS.accent} />}
      <AppText weight="medium" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText size="heading" weight="semibold">
        {formatNumber(target)}
      </AppText>
      <Icon name="chevron-forward" size={16} color={COLORS.textSecondary} />
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all spare width, yet lets Reset fill its own line when large text wraps the row.
  button: { flexGrow: 100, flexBasis: 136 },
  fullWidth: { flexBasis: "100%" },
  name: { flex: 1 },
});
