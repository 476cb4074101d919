import { useContext } from "react";
import { StyleSheet, Text } from "react-native";

import { COLORS } from "../constants/colors";
import { FONT_SIZES, MAX_FONT_SCALE } from "../constants/typography";
import { DirectionContext } from "../context/DirectionContext";
import { FontContext } from "../context/FontContext";

export function AppText({
  size = "body",
  weight = "regular",
  color = COLORS.text,
  isCentered = false,
  style,
  ...props
}) {
  const fonts = useContext(FontContext);
  const writingDirection = useContext(DirectionContext);
  // React Native mirrors "left" under a right-to-left `direction`. The default follows the phone's language instead.
  const textAlign = isCentered ? "center" : "left";
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[size],
        fonts[weight],
        { color, textAlign, writingDirection },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  caption: { fontSize: FONT_SIZES.caption, lineHeight: 18 },
  label: { fontSize: FONT_SIZES.label, lineHeight: 20 },
  body: { fontSize: FONT_SIZES.body, lineHeight: 24 },
  heading: { fontSize: FONT_SIZES.heading, lineHeight: 28 },
  title: { fontSize: FONT_SIZES.title, lineHeight: 40 },
});
