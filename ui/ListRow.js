import { StyleSheet, Switch, View } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A row of a `ListCard`. `children` is its trailing accessory. */
export function ListRow({ icon, label, value, children, ...props }) {
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      style={styles.row}
      {...props}
    >
      {icon && <Icon name={icon} color={COLORS.accent} />}
      <View style={styles.text}>
        <AppText style={styles.label}>{label}</AppText>
        {value && <AppText color={COLORS.textSecondary}>{value}</AppText>}
      </View>
      {children}
    </Touchable>
  );
}

export function LinkRow(props) {
  return (
    <ListRow {...props}>
      <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
    </ListRow>
  );
}

/** The whole row is the control; the switch shows its state. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...props}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={COLORS.text}
          trackColor={{ false: COLORS.outline, true: COLORS.accent }}
          ios_backgroundColor={COLORS.outline}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  indicator: { pointerEvents: "none" },
});
