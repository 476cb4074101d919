import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { RADII } from "../../constants/radius";
import { useMicrophoneLevel } from "../../hooks/shared/useMicrophoneLevel";

const BAR_HEIGHTS = [10, 17, 22, 15, 9];
const MIN_BAR_SCALE = 0.45;
// A click lasts one frame. The decay keeps it visible for about 200 ms.
const DECAY_PER_FRAME = 0.9;

function LevelBar({ level, height, color }) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: MIN_BAR_SCALE + (1 - MIN_BAR_SCALE) * level.get() }],
  }));
  return (
    <Animated.View
      style={[styles.bar, { height, backgroundColor: color }, scaleStyle]}
    />
  );
}

export function LevelBars({ color }) {
  const level = useSharedValue(0);
  useMicrophoneLevel(
    useCallback(
      (frameLevel) =>
        level.modify((previousLevel) => {
          "worklet";
          return Math.max(frameLevel, previousLevel * DECAY_PER_FRAME);
        }),
      [level],
    ),
  );

  return (
    <View testID="levelBars" style={styles.bars}>
      {BAR_HEIGHTS.map((height) => (
        <LevelBar key={height} level={level} height={height} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { width: 3, borderRadius: RADII.full },
});
