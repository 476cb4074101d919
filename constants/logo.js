import { COLORS } from "./colors";

/** The app's mark as stroked paths with round caps, in a 100 x 100 view box. */
export const LOGO_PATHS = [
  { d: "M6 50A44 44 0 0 1 50 6", stroke: COLORS.ringTrack, strokeWidth: 11 },
  { d: "M50 6A44 44 0 1 1 6 50", stroke: COLORS.accent, strokeWidth: 11 },
  { d: "M36 41V59M50 31V69M64 41V59", stroke: COLORS.text, strokeWidth: 8 },
];
