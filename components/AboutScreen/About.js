import { StyleSheet, View } from "react-native";

import { APP_NAME, APP_VERSION } from "../../constants/appInfo";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { LinkRow } from "../../ui/ListRow";
import { Logo } from "../../ui/Logo";
import { Screen } from "../../ui/Screen";
import { SectionTitle } from "../../ui/SectionTitle";
import { TopicCard } from "../shared/TopicCard";

export function About({ onNavigate }) {
  const { t } = useLocale();
  return (
    <Screen>
      <View style={styles.identity}>
        <Logo size={84} />
        <AppText role="heading" size="title" weight="semibold">
          {APP_NAME}
        </AppText>
        <AppText size="label" color={COLORS.textSecondary}>
          {t("about.version", { version: APP_VERSION })}
        </AppText>
      </View>
      <ListCard>
        <LinkRow
          icon="information-circle-outline"
          label={t("about.notice")}
          onPress={() => onNavigate("Notice")}
        />
        <LinkRow
          icon="document-text-outline"
          label={t("about.licenses")}
          onPress={() => onNavigate("Licenses")}
        />
      </ListCard>
      <SectionTitle>{t("about.privacy")}</SectionTitle>
      <TopicCard icon="mic-outline" topic="about.audio" />
      <TopicCard icon="lock-closed-outline" topic="about.data" />
      <AppText
        size="caption"
        color={COLORS.textSecondary}
        isCentered
        style={styles.footnote}
      >
        {t("about.translations")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  footnote: { marginTop: SPACING.sm },
});
