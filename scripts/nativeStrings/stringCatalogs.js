import appConfig from "../../app.json";
import { getText } from "./getText";

const SOURCE_LANGUAGE = "en";
const APP_NAME = appConfig.expo.name;
const APP_NAME_PLACEHOLDER = "{{appName}}";

// The `companion` keys that the system displays for each target.
const SYSTEM_KEYS_BY_TARGET = {
  widget: ["widgetName", "widgetDescription", "increment", "decrement"],
  watch: ["increment", "incrementDescription"],
  "watch-widget": [
    "widgetName",
    "widgetDescription",
    "increment",
    "incrementDescription",
  ],
};

function getShortcutPhrase(locales, language) {
  const phrase = getText(locales, language, "companion.shortcutPhrase");
  const parts = phrase.split(APP_NAME_PLACEHOLDER);
  if (parts.length !== 2) {
    throw new Error(
      `companion.shortcutPhrase of locale "${language}" must contain ${APP_NAME_PLACEHOLDER} once, got "${phrase}"`,
    );
  }
  return parts.join("${applicationName}");
}

function createStringUnit(value) {
  return { stringUnit: { state: "translated", value } };
}

function createStringSet(value) {
  return { stringSet: { state: "translated", values: [value] } };
}

/**
 * Renders a string catalog from entries `{ key, translate(language) }`. The key defaults to the English text, which is
 * the literal in the Swift source.
 */
function renderCatalog(
  locales,
  entries,
  createLocalization = createStringUnit,
) {
  const strings = {};
  for (const { key, translate } of entries) {
    const localizations = Object.keys(locales).map((language) => [
      language,
      createLocalization(translate(language)),
    ]);
    strings[key ?? translate(SOURCE_LANGUAGE)] = {
      extractionState: "manual",
      localizations: Object.fromEntries(localizations),
    };
  }
  const catalog = { sourceLanguage: SOURCE_LANGUAGE, strings, version: "1.0" };
  return `${JSON.stringify(catalog, null, 2)}\n`;
}

function renderLocalizableCatalog(locales, keys) {
  const entries = keys.map((key) => ({
    translate: (language) => getText(locales, language, `companion.${key}`),
  }));
  return renderCatalog(locales, entries);
}

function renderShortcutsCatalog(locales) {
  const translate = (language) => getShortcutPhrase(locales, language);
  return renderCatalog(locales, [{ translate }], createStringSet);
}

function renderInfoPlistCatalog(locales) {
  // Xcode adds the two name keys to a catalog that lacks them, which would make the file stale.
  return renderCatalog(locales, [
    { key: "CFBundleDisplayName", translate: () => APP_NAME },
    { key: "CFBundleName", translate: () => APP_NAME },
    {
      key: "NSMicrophoneUsageDescription",
      translate: (language) =>
        getText(locales, language, "permission.microphone"),
    },
  ]);
}

/** The text that iOS and watchOS display for the companions, which follows the system's language. */
export function renderStringCatalogs(locales) {
  const localizableCatalogs = Object.entries(SYSTEM_KEYS_BY_TARGET).map(
    ([target, keys]) => [
      `targets/${target}/Resources/Localizable.xcstrings`,
      renderLocalizableCatalog(locales, keys),
    ],
  );
  return {
    "targets/watch/Resources/AppShortcuts.xcstrings":
      renderShortcutsCatalog(locales),
    "targets/watch/Resources/InfoPlist.xcstrings":
      renderInfoPlistCatalog(locales),
    ...Object.fromEntries(localizableCatalogs),
  };
}
