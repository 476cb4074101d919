import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../hooks/shared/useHasLargeText";
import { useLayoutSize } from "../hooks/shared/useLayoutSize";

const MIN_SIZE = 148;
const MIN_SIZE_WITH_LARGE_TEXT = 216;

/**
 * Takes a screen's free height and renders `children(size)` with the largest square that fits. Below a minimum
 * the screen scrolls instead.
 */
export function SquareArea({ maxSize, children }) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const minSize = useHasLargeText() ? MIN_SIZE_WITH_LARGE_TEXT : MIN_SIZE;
  const size = Math.max(minSize, Math.min(width, height, maxSize));
  return (
    <View onLayout={handleLayout} style={[styles.area, { minHeight: minSize }]}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: { alignItems: "center", justifyContent: "center" },
});
