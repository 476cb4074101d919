import { useWindowDimensions } from "react-native";

import { LARGE_FONT_SCALE } from "../../constants/typography";

export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
