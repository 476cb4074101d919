import { useEffect } from "react";

import { clamp } from "../../detector/math";
import { useRuntime } from "./useRuntime";

const MIN_LEVEL_DBFS = -72;
const MAX_LEVEL_DBFS = -15;

/** Calls `onLevel`, which must be stable, with each frame's level from 0 to 1. It causes no render. */
export function useMicrophoneLevel(onLevel) {
  const { microphone } = useRuntime();

  useEffect(
    () =>
      microphone.subscribeToLevel(({ peakDbfs }) => {
        const level =
          (peakDbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
        onLevel(clamp(level, 0, 1));
      }),
    [microphone, onLevel],
  );
}
