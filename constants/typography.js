export const FONT_FAMILIES = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  semibold: "Rubik_600SemiBold",
};

// The font file carries the weight. Android would look for a bold variant of it and fall back to Roboto.
export const RUBIK_FONTS = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
  semibold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
};

export const SYSTEM_FONTS = {
  regular: { fontWeight: "400" },
  medium: { fontWeight: "600" },
  semibold: { fontWeight: "700" },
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
