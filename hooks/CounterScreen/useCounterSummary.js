import { getCount, getProgress, getWarnings } from "../../counter/counter";
import { useAppStore } from "../shared/useRuntime";

/** Returns what the status and the message depend on. It leaves out the count, so most clicks re-render neither. */
export function useCounterSummary() {
  const capture = useAppStore("capture");
  const progress = useAppStore("counter", (counter) =>
    getProgress(getCount(counter), counter.target),
  );
  const isZero = useAppStore("counter", (counter) => getCount(counter) === 0);
  const warning = useAppStore("counter", (counter) =>
    getWarnings(counter).at(-1),
  );
  return { ...capture, progress, isZero, warning };
}
