import { useEffect } from "react";
import {
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const RISE_MS = 30;

/**
 * Returns a shared value that goes 0, 1, 0 whenever `count` changes to a value above 0. Reanimated skips the
 * animation under Reduce Motion.
 */
export function usePulse(count, decayMs) {
  const pulse = useSharedValue(0);

  useEffect(() => {
    if (count === 0) return;
    pulse.set(
      withSequence(
        withTiming(1, { duration: RISE_MS }),
        withTiming(0, { duration: decayMs }),
      ),
    );
  }, [count, decayMs, pulse]);

  return pulse;
}
