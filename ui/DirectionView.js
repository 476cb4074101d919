import { useContext } from "react";
import { View } from "react-native";

import { DirectionContext } from "../context/DirectionContext";

/** Lays out its children in `direction`, by default the app's. */
export function DirectionView({ direction, style, ...props }) {
  const appDirection = useContext(DirectionContext);
  const dir = direction ?? appDirection;
  return <View dir={dir} style={[style, { direction: dir }]} {...props} />;
}
