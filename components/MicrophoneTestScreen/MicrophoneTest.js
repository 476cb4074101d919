import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useMicrophoneTest } from "../../hooks/MicrophoneTestScreen/useMicrophoneTest";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Screen } from "../../ui/Screen";
import { SquareArea } from "../../ui/SquareArea";
import { DialBackReminder } from "../shared/DialBackReminder";
import { MicrophoneProblem } from "../shared/MicrophoneProblem";
import { SensitivityControl } from "../shared/SensitivityControl";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { ClickFlash } from "./ClickFlash";
import { LevelMeter } from "./LevelMeter";

const MAX_FLASH_SIZE = 228;

export function MicrophoneTest() {
  const { t } = useLocale();
  const { status, clickCount, isNoisy, isTooQuiet, restartTest } =
    useMicrophoneTest();
  if (status !== "starting" && status !== "listening") {
    return <MicrophoneProblem reason={status} onRetry={restartTest} />;
  }

  return (
    <Screen>
      <WriteFailureBanner />
      {isTooQuiet ? (
        <Banner icon="warning">
          <AppText size="label">{t("microphoneTest.tooQuiet")}</AppText>
        </Banner>
      ) : (
        <AppText color={COLORS.textSecondary}>
          {t("microphoneTest.instructions")}
        </AppText>
      )}
      <SquareArea maxSize={MAX_FLASH_SIZE}>
        {(size) => <ClickFlash size={size} clickCount={clickCount} />}
      </SquareArea>
      <LevelMeter status={status} clickCount={clickCount} isNoisy={isNoisy} />
      <Card style={styles.sensitivity}>
        <AppText weight="medium">{t("settings.sensitivity")}</AppText>
        <SensitivityControl />
      </Card>
      <DialBackReminder />
      <View style={styles.privacy}>
        <Icon
          name="lock-closed-outline"
          size={16}
          color={COLORS.textSecondary}
        />
        <AppText
          size="caption"
          color={COLORS.textSecondary}
          style={styles.privacyText}
        >
          {t("microphoneTest.privacy")}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sensitivity: { gap: SPACING.sm, paddingVertical: SPACING.md },
  privacy: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  privacyText: { flexShrink: 1 },
});
