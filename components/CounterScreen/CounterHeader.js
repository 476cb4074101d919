import { StyleSheet, View } from "react-native";

import { APP_NAME } from "../../constants/appInfo";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";

export function CounterHeader({ onNavigate }) {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        size="heading"
        weight="semibold"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.title}
      >
        {APP_NAME}
      </AppText>
      <IconButton
        icon="time-outline"
        label={t("history.title")}
        onPress={() => onNavigate("History")}
      />
      <IconButton
        icon="settings-outline"
        label={t("settings.title")}
        onPress={() => onNavigate("Settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
