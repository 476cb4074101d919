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
const MIN_REGULAR_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 375;

export function Counter({ onNavigate }) {
  const { t } = useLocale();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const isCompact = height < MIN_REGULAR_HEIGHT || width < MIN_REGULAR_WIDTH;
  const openTarget = () => onNavigate("Target");

  return (
    <Screen
      hasHeader={false}
      onLayout={handleLayout}
      style={[styles.content, isCompact && styles.compactColumn]}
      footerStyle={[styles.footer, isCompact && styles.compactColumn]}
      footer={
        <>
          <CounterControls isCompact={isCompact} />
          <AppText size="caption" color={COLORS.textSecondary} isCentered>
            {t("counter.footer")}
          </AppText>
        </>
      }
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
        <TargetButton hasIcon={!isCompact} onPress={openTarget} />
        <ResetButton hasIcon={!isCompact} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  footer: { paddingBottom: SPACING.sm },
  compactColumn: {
    gap: SPACING.xs,
    paddingTop: 0,
    paddingHorizontal: SPACING.md,
  },
  secondaryButtons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
