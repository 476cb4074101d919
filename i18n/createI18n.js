// Hermes has no Intl.PluralRules, and without it i18next silently uses English plural rules.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { formatNumber } from "./digits";
import { DEFAULT_LANGUAGE } from "./languages";
import ar from "./locales/ar.json";
import da from "./locales/da.json";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import ja from "./locales/ja.json";
import nb from "./locales/nb.json";
import pl from "./locales/pl.json";
import ptBR from "./locales/pt-BR.json";
import sv from "./locales/sv.json";

export const TRANSLATIONS = {
  ar,
  da,
  de,
  en,
  es,
  fr,
  it,
  ja,
  nb,
  pl,
  "pt-BR": ptBR,
  sv,
};

// Every interpolated number gets the language's digits. Text is inserted as it is.
const digitFormatter = {
  type: "formatter",
  format: (value, _formatName, language) =>
    typeof value === "number" ? formatNumber(value, language) : value,
};

export function createI18n() {
  const i18n = createInstance();
  i18n.use(digitFormatter).init({
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [
        language,
        { translation },
      ]),
    ),
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
  return i18n;
}
