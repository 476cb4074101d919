import { StyleSheet } from "react-native";

import { RUBIK_FONTS, SYSTEM_FONTS } from "../../constants/typography";
import { DirectionContext } from "../../context/DirectionContext";
import { FontContext } from "../../context/FontContext";
import { useLocale } from "../../hooks/shared/useLocale";
import { DirectionView } from "../../ui/DirectionView";

export function LocaleProvider({ children }) {
  const { language, direction } = useLocale();
  // Rubik has no Japanese, and its fallback glyphs would all have one weight.
  const fonts = language === "ja" ? SYSTEM_FONTS : RUBIK_FONTS;
  return (
    <DirectionContext value={direction}>
      <DirectionView testID="appRoot" style={styles.root}>
        <FontContext value={fonts}>{children}</FontContext>
      </DirectionView>
    </DirectionContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
