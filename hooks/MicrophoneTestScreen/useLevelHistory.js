import { useCallback, useEffect, useRef } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useMicrophoneLevel } from "../shared/useMicrophoneLevel";

export const BAR_COUNT = 44;
const FRAMES_PER_BAR = 4;
// A click is reported a few frames after its peak, so it belongs to the loudest of the latest bars.
const CLICK_SEARCH_BAR_COUNT = 3;

const createBar = () => ({ level: 0, isClick: false });

/** Returns a shared value with the recent levels as `{ level, isClick }`, oldest first. */
export function useLevelHistory(clickCount) {
  const sharedBars = useSharedValue(
    Array.from({ length: BAR_COUNT }, createBar),
  );
  const historyRef = useRef({
    bars: Array.from({ length: BAR_COUNT }, createBar),
    frameCount: 0,
  });

  useMicrophoneLevel(
    useCallback(
      (level) => {
        const history = historyRef.current;
        const currentBar = history.bars.at(-1);
        currentBar.level = Math.max(currentBar.level, level);
        history.frameCount += 1;
        if (history.frameCount % FRAMES_PER_BAR !== 0) return;
        // Reanimated freezes what it sends to the UI thread, so it gets copies.
        sharedBars.set(history.bars.map((bar) => ({ ...bar })));
        history.bars = [...history.bars.slice(1), createBar()];
      },
      [sharedBars],
    ),
  );

  useEffect(() => {
    if (clickCount === 0) return;
    const [loudestBar] = historyRef.current.bars
      .slice(-CLICK_SEARCH_BAR_COUNT)
      .filter((bar) => !bar.isClick)
      .sort((first, second) => second.level - first.level);
    if (loudestBar) loudestBar.isClick = true;
  }, [clickCount]);

  return sharedBars;
}
