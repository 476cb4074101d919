import { useEffect, useEffectEvent, useState } from "react";

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

/** Returns `Pressable` props that call `onStep` on a tap, and repeatedly while held. */
export function useRepeatingPress(onStep, isDisabled) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  // A button that is disabled while held may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return {
    disabled: isDisabled,
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress() {
      onStep();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
