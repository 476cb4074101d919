import { memo, useCallback } from "react";
import Sortable from "react-native-sortables";

import { MIN_TOUCH_SIZE, SPACING } from "../../constants/spacing";
import { useActivePreset } from "../../hooks/shared/useActivePreset";
import { useActions } from "../../hooks/shared/useRuntime";
import { PresetRow } from "./PresetRow";

const MemoizedPresetRow = memo(PresetRow);

/** `onSelect` and `onEdit` must be stable, so that a step of the target re-renders no row. */
export function PresetList({ presets, scrollRef, onSelect, onEdit }) {
  const { movePreset } = useActions();
  const activePresetId = useActivePreset()?.id;

  const renderPreset = useCallback(
    ({ item }) => (
      <MemoizedPresetRow
        preset={item}
        isActive={item.id === activePresetId}
        onSelect={onSelect}
        onEdit={onEdit}
      />
    ),
    [activePresetId, onSelect, onEdit],
  );

  return (
    <Sortable.Grid
      data={presets}
      renderItem={renderPreset}
      onDragEnd={({ key, fromIndex, toIndex }) =>
        movePreset(key, toIndex - fromIndex)
      }
      columns={1}
      rowGap={SPACING.sm}
      customHandle
      dragActivationDelay={0}
      // The default cancels a drag that moves 5 points before the next frame.
      dragActivationFailOffset={MIN_TOUCH_SIZE}
      activeItemScale={1.03}
      inactiveItemOpacity={0.7}
      overDrag="vertical"
      scrollableRef={scrollRef}
    />
  );
}
