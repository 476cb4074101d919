import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import {
  BAR_COUNT,
  useLevelHistory,
} from "../../hooks/MicrophoneTestScreen/useLevelHistory";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_WIDTH = 4;
const BAR_PITCH = 7;
const WIDTH = BAR_COUNT * BAR_PITCH;
const HEIGHT = 72;

function BarSeries({ bars, isClick, isMirrored }) {
  const animatedProps = useAnimatedProps(() => {
    const segments = bars.get().map((bar, index) => {
      if (bar.isClick !== isClick) return "";
      const x = (index + 0.5) * BAR_PITCH;
      const length = Math.max(1, bar.level * (HEIGHT - BAR_WIDTH));
      return `M${isMirrored ? WIDTH - x : x} ${(HEIGHT - length) / 2}v${length}`;
    });
    return { d: `M0 0${segments.join("")}` };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={isClick ? COLORS.accent : COLORS.outline}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}

function getRoomBadge(t, status, isNoisy) {
  if (status === "starting")
    return { label: t("counter.status.starting"), color: COLORS.textSecondary };
  if (isNoisy)
    return {
      label: t("microphoneTest.noisy"),
      icon: "warning",
      color: COLORS.warning,
    };
  return {
    label: t("microphoneTest.quiet"),
    icon: "checkmark",
    color: COLORS.success,
  };
}

export function LevelMeter({ status, clickCount, isNoisy }) {
  const { t, direction } = useLocale();
  const bars = useLevelHistory(clickCount);
  const isMirrored = direction === "rtl";
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText weight="medium">{t("microphoneTest.soundLevel")}</AppText>
        <Badge {...getRoomBadge(t, status, isNoisy)} />
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <BarSeries bars={bars} isClick={false} isMirrored={isMirrored} />
        <BarSeries bars={bars} isClick isMirrored={isMirrored} />
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});
