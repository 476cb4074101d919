import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { FONT_SIZES } from "../../constants/typography";
import { getCount, getWarnings } from "../../counter/counter";
import { useLocale } from "../../hooks/shared/useLocale";
import { useAppStore } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Ring } from "../../ui/ring/Ring";
import { RingNumeral } from "../../ui/ring/RingNumeral";
import { Touchable } from "../../ui/Touchable";

function OverBadge({ ringSize, overCount }) {
  const { t } = useLocale();
  const fontSize = Math.max(FONT_SIZES.caption, ringSize / 17);
  return (
    <View testID="overBadge" style={styles.overBadge}>
      <AppText
        weight="semibold"
        color={COLORS.textOnAccent}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.7 }}
      >
        {t("common.over", { overCount })}
      </AppText>
    </View>
  );
}

export function CounterRing({ size, onOpenTarget }) {
  const { t } = useLocale();
  const count = useAppStore("counter", getCount);
  const target = useAppStore("counter", (counter) => counter.target);
  const hasWarning = useAppStore(
    "counter",
    (counter) => getWarnings(counter).length > 0,
  );
  const isListening = useAppStore(
    "capture",
    ({ status }) => status === "listening",
  );
  const progressLabel = t("common.progress", { clickCount: count, target });

  return (
    <Ring
      size={size}
      count={count}
      target={target}
      color={count >= target ? COLORS.success : COLORS.accent}
      hasHalo={isListening}
    >
      <Touchable
        label={
          hasWarning
            ? `${progressLabel}, ${t("common.mayBeWrong")}`
            : progressLabel
        }
        accessibilityHint={t("counter.changeTarget")}
        onPress={onOpenTarget}
      >
        <RingNumeral ringSize={size} count={count} target={target} />
      </Touchable>
      {count > target && (
        <OverBadge ringSize={size} overCount={count - target} />
      )}
    </Ring>
  );
}

const styles = StyleSheet.create({
  overBadge: {
    position: "absolute",
    top: "65%",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: COLORS.warning,
  },
});
