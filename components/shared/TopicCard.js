import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { IconBox } from "../../ui/IconBox";

/** Shows the translations `${topic}.title` and `${topic}.body`. */
export function TopicCard({ icon, topic }) {
  const { t } = useLocale();
  return (
    <Card accessible style={styles.card}>
      <IconBox name={icon} />
      <View style={styles.text}>
        <AppText weight="medium">{t(`${topic}.title`)}</AppText>
        <AppText size="label" color={COLORS.textSecondary}>
          {t(`${topic}.body`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
