import { useState } from "react";

/** Returns `[size, onLayout]`; `size` is 0 x 0 until the first layout. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that the navigator hides reports an empty layout.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return [{ width, height }, handleLayout];
}
