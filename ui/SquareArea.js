import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "../hooks/shared/useLayoutSize";

const MIN_SIZE = 168;

/**
 * Takes a screen's free height and renders `children(size)` with the largest square that fits. Below `MIN_SIZE`
 * the screen scrolls instead.
 */
export function SquareArea({ maxSize, children }) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.max(MIN_SIZE, Math.min(width, height, maxSize));
  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE },
  content: { alignItems: "center", justifyContent: "center" },
});
