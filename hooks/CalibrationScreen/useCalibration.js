import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "../shared/useRuntime";

export function useCalibration() {
  const [{ store, cancelCalibration, ...actions }] = useState(
    useRuntime().createCalibration,
  );
  useEffect(() => cancelCalibration, [cancelCalibration]);
  return { ...useStore(store), ...actions };
}
