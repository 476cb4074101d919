import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../constants/spacing";

/** The base of every control: a role, a label, a minimum size, and pressed and disabled looks. */
export function Touchable({
  label,
  role = "button",
  disabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
