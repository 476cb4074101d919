import { findActivePreset } from "../../counter/presets";
import { useAppStore } from "./useRuntime";

export function useActivePreset() {
  const presets = useAppStore("presets", (state) => state.presets);
  const activePresetId = useAppStore(
    "counter",
    (counter) => counter.activePresetId,
  );
  const target = useAppStore("counter", (counter) => counter.target);
  return findActivePreset(presets, { activePresetId, target });
}
