import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { COLORS, getTintColor } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { FONT_SIZES } from "../../constants/typography";
import { useLocale } from "../../hooks/shared/useLocale";
import { usePulse } from "../../hooks/shared/usePulse";
import { AppText } from "../../ui/AppText";

const FLASH_DECAY_MS = 260;

export function ClickFlash({ size, clickCount }) {
  const { t, formatNumber } = useLocale();
  const pulse = usePulse(clickCount, FLASH_DECAY_MS);
  const flashStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));
  const hasClicks = clickCount > 0;
  const textProps = {
    color: hasClicks ? COLORS.textOnAccent : COLORS.text,
    allowFontScaling: false,
    isCentered: true,
  };
  const haloStyle = [styles.halo, { padding: size / 16 }];
  const captionSize = Math.max(FONT_SIZES.caption, size / 15);

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.flash, flashStyle]}
      />
      <View style={haloStyle}>
        <View style={haloStyle}>
          <View
            accessible
            style={[styles.disc, hasClicks && styles.activeDisc]}
          >
            <AppText
              weight="semibold"
              style={{ fontSize: size * 0.28, lineHeight: size * 0.32 }}
              {...textProps}
            >
              {formatNumber(clickCount)}
            </AppText>
            <AppText
              weight="medium"
              style={{ fontSize: captionSize, lineHeight: captionSize * 1.2 }}
              {...textProps}
            >
              {t("microphoneTest.clicksHeard", { count: clickCount })}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flash: { borderRadius: RADII.full, backgroundColor: COLORS.outline },
  halo: {
    flex: 1,
    borderRadius: RADII.full,
    backgroundColor: getTintColor(COLORS.accent),
  },
  disc: {
    flex: 1,
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
  },
  activeDisc: { backgroundColor: COLORS.accent },
});
