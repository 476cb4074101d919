export const DEFAULT_LANGUAGE = "en";

/** Each language's name for itself, in the order of the language list. */
export const LANGUAGE_NAMES = {
  en: "English",
  da: "Dansk",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  it: "Italiano",
  nb: "Norsk",
  pl: "Polski",
  "pt-BR": "Português (Brasil)",
  sv: "Svenska",
  ar: "العربية",
  ja: "日本語",
};

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES);

const LANGUAGE_ALIASES = { nn: "nb", no: "nb", pt: "pt-BR" };

/** Returns the first supported language in `languageTags`, the phone's preference list. */
export function resolveLanguage(languageTags) {
  const language = languageTags
    .map((tag) => tag.split(/[-_]/)[0].toLowerCase())
    .map((code) => LANGUAGE_ALIASES[code] ?? code)
    .find((code) => LANGUAGE_CODES.includes(code));
  return language ?? DEFAULT_LANGUAGE;
}

export function getDirection(language) {
  return language === "ar" ? "rtl" : "ltr";
}
