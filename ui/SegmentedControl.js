import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** `options` is an array of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              weight="medium"
              color={isSelected ? COLORS.textOnAccent : COLORS.text}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: COLORS.background,
  },
  segment: {
    flexGrow: 1,
    minWidth: "33%",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
  },
  selected: { backgroundColor: COLORS.accent },
});
