import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { Icon } from "../../ui/Icon";

const OFFSET_BY_ACTION_NAME = { moveUp: -1, moveDown: 1 };

/** The drag handle, with the same moves as accessibility actions. */
export function ReorderHandle({ preset }) {
  const { t } = useLocale();
  const { movePreset } = useActions();
  const isFirst = useAppStore(
    "presets",
    ({ presets }) => presets[0]?.id === preset.id,
  );
  const isLast = useAppStore(
    "presets",
    ({ presets }) => presets.at(-1)?.id === preset.id,
  );
  const actions = [
    !isFirst && { name: "moveUp", label: t("preset.moveUp") },
    !isLast && { name: "moveDown", label: t("preset.moveDown") },
  ].filter(Boolean);

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t("preset.reorderNamed", { label: preset.label })}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          movePreset(preset.id, OFFSET_BY_ACTION_NAME[nativeEvent.actionName])
        }
        style={styles.handle}
      >
        <Icon
          name="reorder-two-outline"
          size={24}
          color={COLORS.textSecondary}
        />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
