import { formatTimestamp } from "./timestamps";

function renumberPresets(presets) {
  return presets.map((preset, sortOrder) =>
    preset.sortOrder === sortOrder ? preset : { ...preset, sortOrder },
  );
}

export function appendPreset(presets, { id, label, target }, nowMs) {
  const now = formatTimestamp(nowMs);
  return renumberPresets([
    ...presets,
    { id, label, target, createdAt: now, updatedAt: now },
  ]);
}

export function editPreset(presets, { id, label, target }, nowMs) {
  const updatedAt = formatTimestamp(nowMs);
  return presets.map((preset) =>
    preset.id === id ? { ...preset, label, target, updatedAt } : preset,
  );
}

export function removePreset(presets, id) {
  return renumberPresets(presets.filter((preset) => preset.id !== id));
}

export function reorderPresets(presets, id, offset) {
  const fromIndex = presets.findIndex((preset) => preset.id === id);
  const reordered = [...presets];
  const [movedPreset] = reordered.splice(fromIndex, 1);
  reordered.splice(fromIndex + offset, 0, movedPreset);
  return renumberPresets(reordered);
}

/**
 * Presets and the counter are separate writes. Matching the target too keeps a kill between them from
 * showing a preset's label beside another number.
 */
export function findActivePreset(presets, { activePresetId, target }) {
  return presets.find(
    (preset) => preset.id === activePresetId && preset.target === target,
  );
}
