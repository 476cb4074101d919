import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { isCaptureActive } from "../../counter/counterState";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Touchable } from "../../ui/Touchable";

const REGULAR_SIZES = { listen: 108, adjust: 76, text: "body" };
const COMPACT_SIZES = { listen: 84, adjust: 60, text: "caption" };

function AdjustButton(props) {
  return (
    <IconButton
      iconSize={32}
      backgroundColor={COLORS.surfaceRaised}
      {...props}
    />
  );
}

function ListenButton({ size, textSize }) {
  const { t } = useLocale();
  const { startListening, pauseListening } = useActions();
  const isActive = useAppStore("capture", ({ status }) =>
    isCaptureActive(status),
  );
  const label = isActive ? t("counter.pause") : t("common.start");
  return (
    <Touchable
      label={label}
      onPress={isActive ? pauseListening : startListening}
      style={[
        styles.listen,
        isActive && styles.pause,
        { minWidth: size, minHeight: size },
      ]}
    >
      <Icon
        name={isActive ? "pause" : "mic"}
        size={size / 3}
        color={COLORS.textOnAccent}
      />
      <AppText size={textSize} weight="semibold" color={COLORS.textOnAccent}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CounterControls({ isCompact }) {
  const { t } = useLocale();
  const { incrementCount, decrementCount } = useActions();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <AdjustButton
        icon="remove"
        label={t("counter.decrement")}
        size={sizes.adjust}
        onPress={decrementCount}
      />
      <ListenButton size={sizes.listen} textSize={sizes.text} />
      <AdjustButton
        icon="add"
        label={t("counter.increment")}
        size={sizes.adjust}
        onPress={incrementCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    paddingVertical: SPACING.sm,
  },
  compactRow: { paddingTop: SPACING.sm, paddingBottom: 0 },
  listen: {
    padding: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.accent,
  },
  pause: { backgroundColor: COLORS.text },
});
