export const FONT_FAMILIES = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  semibold: "Rubik_600SemiBold",
};

export const FONT_SIZES = {
  caption: 14,
  label: 15,
  body: 17,
  heading: 22,
  title: 32,
  display: 56,
};

export const MAX_FONT_SCALE = 2;
export const LARGE_FONT_SCALE = 1.3;
