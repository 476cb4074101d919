import { StyleSheet, View } from "react-native";

import { COLORS, getTintColor } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Touchable } from "../../ui/Touchable";
import { ReorderHandle } from "./ReorderHandle";

export function PresetRow({ preset, isActive, onSelect, onEdit }) {
  const { t, formatNumber } = useLocale();
  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        label={`${preset.label}, ${t("common.clickCount", { count: preset.target })}`}
        onPress={() => onSelect(preset)}
        style={styles.selectButton}
      >
        <View style={styles.targetBox}>
          <AppText
            size="heading"
            weight="semibold"
            color={COLORS.accent}
            isCentered
          >
            {formatNumber(preset.target)}
          </AppText>
        </View>
        <AppText weight="medium" style={styles.label}>
          {preset.label}
        </AppText>
        {isActive && <Icon name="checkmark-circle" color={COLORS.accent} />}
      </Touchable>
      <IconButton
        icon="create-outline"
        iconSize={22}
        color={COLORS.textSecondary}
        label={t("preset.editNamed", { label: preset.label })}
        onPress={() => onEdit(preset)}
      />
      <ReorderHandle preset={preset} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  activeRow: { borderColor: COLORS.accent },
  selectButton: {
    flex: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingStart: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  targetBox: {
    minWidth: 52,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: getTintColor(COLORS.accent),
  },
  label: { flex: 1 },
});
