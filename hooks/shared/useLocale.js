import { useTranslation } from "react-i18next";

import { formatNumber } from "../../i18n/digits";
import { getDirection } from "../../i18n/languages";

export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return {
    t,
    language,
    direction: getDirection(language),
    formatNumber: (value) => formatNumber(value, language),
  };
}
