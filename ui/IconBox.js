import { StyleSheet, View } from "react-native";

import { COLORS, getTintColor } from "../constants/colors";
import { RADII } from "../constants/radius";
import { Icon } from "./Icon";

export function IconBox({
  name,
  size = 44,
  color = COLORS.accent,
  isRound = false,
}) {
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.full : RADII.sm,
    backgroundColor: getTintColor(color),
  };
  return (
    <View style={[styles.box, boxStyle]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
