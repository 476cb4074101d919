import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayoutSize } from "../../hooks/shared/useLayoutSize";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Screen } from "../../ui/Screen";
import { SquareArea } from "../../ui/SquareArea";
import { CounterControls } from "./CounterControls";
import { CounterHeader } from "./CounterHeader";
import { CounterRing } from "./CounterRing";
import { MessageArea } from "./MessageArea";
import { ResetButton } from "./ResetButton";
import { StatusPill } from "./StatusPill";
import { TargetButton } from "./TargetButton";

const MAX_RING_SIZE = 440;
const MIN_REGULAR_HEIGHT = 700;

export function Counter({ onNavigate }) {
  const { t } = useLocale();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const openTarget = () => onNavigate("Target");

  return (
    <Screen
      hasHeader={false}
      onLayout={handleLayout}
      style={isCompact && styles.compactScreen}
    >
      <CounterHeader onNavigate={onNavigate} />
      <StatusPill isCompact={isCompact} />
      <SquareArea maxSize={MAX_RING_SIZE}>
        {(size) => <CounterRing size={size} onOpenTarget={openTarget} />}
      </SquareArea>
      <MessageArea
        screenWidth={width}
        isCompact={isCompact}
        onLearnPen={() => onNavigate("Calibration")}
      />
      <View style={styles.secondaryButtons}>
        <TargetButton onPress={openTarget} />
        <ResetButton />
      </View>
      <CounterControls isCompact={isCompact} />
      <AppText size="caption" color={COLORS.textSecondary} isCentered>
        {t("counter.footer")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactScreen: {
    gap: SPACING.xs,
    paddingTop: 0,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  secondaryButtons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
