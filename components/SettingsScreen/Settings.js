import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { LinkRow, SwitchRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SectionTitle } from "../../ui/SectionTitle";
import { SensitivityControl } from "../shared/SensitivityControl";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { KeepHistoryRow } from "./KeepHistoryRow";

export function Settings({ onNavigate }) {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const settings = useAppStore("settings");

  return (
    <Screen>
      <WriteFailureBanner />
      <SectionTitle>{t("settings.detection")}</SectionTitle>
      <ListCard>
        <View style={styles.sensitivity}>
          <AppText>{t("settings.sensitivity")}</AppText>
          <SensitivityControl />
          <AppText size="caption" color={COLORS.textSecondary}>
            {t(`settings.sensitivityHint.${settings.sensitivity}`)}
          </AppText>
        </View>
        <LinkRow
          icon="mic-outline"
          label={t("microphoneTest.title")}
          onPress={() => onNavigate("MicrophoneTest")}
        />
        <LinkRow
          icon="sparkles-outline"
          label={t("calibration.title")}
          value={
            settings.penProfile
              ? t("calibration.learned")
              : t("calibration.notSet")
          }
          onPress={() => onNavigate("Calibration")}
        />
      </ListCard>

      <SectionTitle>{t("settings.feedback")}</SectionTitle>
      <ListCard>
        <SwitchRow
          icon="phone-portrait-outline"
          label={t("settings.haptics")}
          isOn={settings.haptics}
          onChange={(haptics) => updateSettings({ haptics })}
        />
        <SwitchRow
          icon="volume-medium-outline"
          label={t("settings.speech")}
          isOn={settings.speechEnabled}
          onChange={(speechEnabled) => updateSettings({ speechEnabled })}
        />
      </ListCard>

      <SectionTitle>{t("settings.general")}</SectionTitle>
      <ListCard>
        <KeepHistoryRow />
        <LinkRow
          icon="language-outline"
          label={t("settings.language")}
          value={
            LANGUAGE_NAMES[settings.language] ?? t("settings.systemLanguage")
          }
          onPress={() => onNavigate("Language")}
        />
        <LinkRow
          icon="bulb-outline"
          label={t("tips.title")}
          onPress={() => onNavigate("Tips")}
        />
        <LinkRow
          icon="information-circle-outline"
          label={t("about.row")}
          onPress={() => onNavigate("About")}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sensitivity: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
