import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Logo } from "../../ui/Logo";
import { Screen } from "../../ui/Screen";
import { TopicCard } from "../shared/TopicCard";

export function Notice({ hasHeader, children }) {
  const { t } = useLocale();
  return (
    <Screen hasHeader={hasHeader} style={styles.screen}>
      <Logo size={84} />
      <AppText
        role="heading"
        size="title"
        weight="semibold"
        style={styles.title}
      >
        {t("notice.title")}
      </AppText>
      <AppText color={COLORS.textSecondary} style={styles.introduction}>
        {t("notice.introduction")}
      </AppText>
      <TopicCard icon="information-circle-outline" topic="notice.notMedical" />
      <TopicCard icon="pulse-outline" topic="notice.accuracy" />
      <TopicCard icon="eye-outline" topic="notice.readPen" />
      {children}
    </Screen>
  );
}

/** The button scrolls with the text, so on a small phone it comes after the last statement. */
export function FirstRunNotice() {
  const { t } = useLocale();
  const { acceptNotice } = useActions();
  return (
    <Notice hasHeader={false}>
      <Button
        label={t("notice.accept")}
        onPress={acceptNotice}
        style={styles.accept}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  screen: {
    gap: SPACING.md,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  introduction: { marginBottom: SPACING.md },
  accept: { marginTop: "auto" },
});
