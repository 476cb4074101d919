import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useAppStore, useRuntime } from "../shared/useRuntime";

/** Listens while the screen is open, and starts afresh when the sensitivity changes. */
export function useMicrophoneTest() {
  const [test] = useState(useRuntime().createMicrophoneTest);
  const sensitivity = useAppStore(
    "settings",
    (settings) => settings.sensitivity,
  );

  useEffect(() => {
    test.startTest();
    return test.stopTest;
  }, [test, sensitivity]);

  return { ...useStore(test.store), restartTest: test.startTest };
}
