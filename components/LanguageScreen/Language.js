import { COLORS } from "../../constants/colors";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { LANGUAGE_CODES, LANGUAGE_NAMES } from "../../i18n/languages";
import { ListCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";

const SYSTEM_LANGUAGE = null;

export function Language() {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const selectedLanguage = useAppStore(
    "settings",
    (settings) => settings.language,
  );

  return (
    <Screen>
      <WriteFailureBanner />
      <ListCard role="radiogroup" aria-label={t("settings.language")}>
        {[SYSTEM_LANGUAGE, ...LANGUAGE_CODES].map((language) => (
          <ListRow
            key={String(language)}
            role="radio"
            aria-checked={language === selectedLanguage}
            accessibilityLanguage={language}
            label={LANGUAGE_NAMES[language] ?? t("settings.systemLanguage")}
            onPress={() => updateSettings({ language })}
          >
            {language === selectedLanguage && (
              <Icon name="checkmark-circle" size={24} color={COLORS.accent} />
            )}
          </ListRow>
        ))}
      </ListCard>
    </Screen>
  );
}
