import { useMemo, useState } from "react";

// One page of rows is taller than a tablet's screen, so a list with further pages always scrolls.
const PAGE_SIZE = 16;

/**
 * Returns `[mountedItems, onScroll]`: the start of `items`, and a page more whenever the user scrolls near its end.
 * A sortable grid is not virtualised, so this bounds the cost of opening it.
 */
export function usePagedItems(items) {
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(items.length - PAGE_SIZE, 0),
  );
  const [extendedHeight, setExtendedHeight] = useState(0);
  const mountedItems = useMemo(
    () => items.slice(0, Math.max(items.length - hiddenCount, PAGE_SIZE)),
    [items, hiddenCount],
  );

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const isNearEnd =
      contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    // Until the last page is laid out, further scroll events report the same content height.
    if (
      hiddenCount === 0 ||
      !isNearEnd ||
      contentSize.height === extendedHeight
    )
      return;
    setExtendedHeight(contentSize.height);
    setHiddenCount(Math.max(hiddenCount - PAGE_SIZE, 0));
  }

  return [mountedItems, handleScroll];
}
