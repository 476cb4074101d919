import Ionicons from "@expo/vector-icons/Ionicons";
import { useContext } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { DirectionContext } from "../context/DirectionContext";

const DIRECTIONAL_ICON_NAMES = ["chevron-forward", "arrow-undo-outline"];

/** A decorative glyph: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = COLORS.text }) {
  const isMirrored =
    useContext(DirectionContext) === "rtl" &&
    DIRECTIONAL_ICON_NAMES.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
