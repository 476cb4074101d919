import { useEffect } from "react";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import { ARC_RADIUS, ARC_WIDTH, CENTER, CIRCUMFERENCE } from "./geometry";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ANIMATION_MS = 100;
const TOP = `${CENTER} ${CENTER - ARC_RADIUS}`;
const BOTTOM = `${CENTER} ${CENTER + ARC_RADIUS}`;
const HALF_TURN = `A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1`;
const CLOCKWISE_CIRCLE = `M${TOP} ${HALF_TURN} ${BOTTOM} ${HALF_TURN} ${TOP}`;

export function Arc({ fraction, color, width = ARC_WIDTH }) {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: ANIMATION_MS }));
  }, [animatedFraction, fraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  return (
    <AnimatedPath
      d={CLOCKWISE_CIRCLE}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}
