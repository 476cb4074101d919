import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { COLORS } from "../../constants/colors";
import { RUBIK_FONTS } from "../../constants/typography";
import { useLocale } from "../../hooks/shared/useLocale";
import { usePulse } from "../../hooks/shared/usePulse";
import { AppText } from "../AppText";

const PULSE_DECAY_MS = 90;
const PULSE_SCALE = 0.07;

// Shares of the ring's size.
const MAX_FONT_SIZE = 0.28;
const MAX_TEXT_WIDTH = 0.63;
// Shares of the count's font size. The widths are Rubik's, so every language uses it here.
const TARGET_FONT_SIZE = 0.42;
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 1;

function getFontSize(ringSize, count, target) {
  const countWidth = String(count).length * DIGIT_WIDTH;
  const targetWidth =
    (String(target).length * DIGIT_WIDTH + SEPARATOR_WIDTH) * TARGET_FONT_SIZE;
  return (
    ringSize *
    Math.min(MAX_FONT_SIZE, MAX_TEXT_WIDTH / (countWidth + targetWidth))
  );
}

/** "count / target", sized to fill the ring whatever the system's text size. */
export function RingNumeral({ ringSize, count, target }) {
  const { formatNumber } = useLocale();
  const pulse = usePulse(count, PULSE_DECAY_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + PULSE_SCALE * pulse.get() }],
  }));
  const fontSize = getFontSize(ringSize, count, target);
  const lineHeight = fontSize * 1.2;

  return (
    <Animated.View style={pulseStyle}>
      <AppText
        allowFontScaling={false}
        style={[RUBIK_FONTS.semibold, styles.digits, { fontSize, lineHeight }]}
      >
        {formatNumber(count)}
        <AppText
          color={COLORS.textSecondary}
          allowFontScaling={false}
          style={[
            RUBIK_FONTS.medium,
            { fontSize: fontSize * TARGET_FONT_SIZE, lineHeight },
          ]}
        >
          {` / ${formatNumber(target)}`}
        </AppText>
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
});
