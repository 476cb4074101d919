export const COLORS = {
  background: "#06323b",
  backgroundTop: "#0a5666",
  surface: "#0c434e",
  surfaceRaised: "#155563",
  ringTrack: "#1d6270",
  text: "#f1fbfc",
  textSecondary: "#b5d9df",
  textOnAccent: "#04262d",
  accent: "#66d9e8",
  success: "#69db7c",
  warning: "#ffc94d",
  danger: "#ffa8a8",
  placeholder: "#8db4bb",
  outline: "#5f909a",
  warningOutline: "#ffc94d73",
  divider: "#b5d9df24",
  pill: "#04262d59",
  ringTick: "#3b6870",
  ringFace: "#04262d80",
  scrim: "#010d10bf",
};

/** Returns the translucent fill drawn behind text or an icon of `color` (#rrggbb). */
export function getTintColor(color) {
  return `${color}1f`;
}
