const SOURCE_LANGUAGE = "en";
const APP_NAME = "PenTally";
const APP_NAME_PLACEHOLDER = "{{appName}}";

// The `companion` keys that the system displays for each target, in the system's language.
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

// The `companion` keys that no companion draws itself.
const SYSTEM_ONLY_KEYS = [
  "widgetName",
  "widgetDescription",
  "incrementDescription",
  "shortcutPhrase",
];

function getText(locales, language, section, key) {
  const text = locales[language][section]?.[key];
  if (typeof text !== "string" || text === "") {
    throw new Error(`Locale "${language}" has no text for ${section}.${key}`);
  }
  return text;
}

function getShortcutPhrase(locales, language) {
  const phrase = getText(locales, language, "companion", "shortcutPhrase");
  const parts = phrase.split(APP_NAME_PLACEHOLDER);
  if (parts.length !== 2) {
    throw new Error(
      `companion.shortcutPhrase of locale "${language}" must contain ${APP_NAME_PLACEHOLDER} once, got "${phrase}"`,
    );
  }
  return parts.join("${applicationName}");
}

function listLanguages(locales) {
  return Object.keys(locales).sort();
}

/** Escapes control characters and invisible direction marks, so that they can be read in the source. */
function renderSwiftString(text) {
  const escapedText = text
    .replace(/["\\]/g, "\\$&")
    .replace(
      /[\p{Cc}\p{Cf}]/gu,
      (character) => `\\u{${character.codePointAt(0).toString(16)}}`,
    );
  return `"${escapedText}"`;
}

function getSwiftName(language) {
  return language.replace("-", "");
}

function renderTranslationConstant(locales, language, keys) {
  const swiftArguments = keys.map((key) => {
    const text = getText(locales, language, "companion", key);
    return `    ${key}: ${renderSwiftString(text)}`;
  });
  return `  static let ${getSwiftName(language)} = Translation(
${swiftArguments.join(",\n")}
  )`;
}

function renderTranslationSource(locales) {
  const languages = listLanguages(locales);
  const keys = Object.keys(locales[SOURCE_LANGUAGE].companion).filter(
    (key) => !SYSTEM_ONLY_KEYS.includes(key),
  );
  const properties = keys.map((key) => `  let ${key}: String`);
  const dictionaryEntries = languages.map(
    (language) => `    "${language}": .${getSwiftName(language)},`,
  );
  const constants = languages.map((language) =>
    renderTranslationConstant(locales, language, keys),
  );

  return `// swift-format-ignore-file
// Generated from i18n/locales by \`npm run generate:strings\`. Do not edit.

struct Translation {
${properties.join("\n")}

  static let byLanguage: [String: Translation] = [
${dictionaryEntries.join("\n")}
  ]

${constants.join("\n\n")}
}
`;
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
    const localizations = listLanguages(locales).map((language) => [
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
    translate: (language) => getText(locales, language, "companion", key),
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
        getText(locales, language, "permission", "microphone"),
    },
  ]);
}

/** Maps `{ [language]: localeJson }` to `{ [repositoryRelativePath]: content }` for the Apple targets. */
export function renderAppleFiles(locales) {
  const localizableCatalogs = Object.entries(SYSTEM_KEYS_BY_TARGET).map(
    ([target, keys]) => [
      `targets/${target}/Resources/Localizable.xcstrings`,
      renderLocalizableCatalog(locales, keys),
    ],
  );
  return {
    "targets/_shared/Core/Display/Translation.swift":
      renderTranslationSource(locales),
    "targets/watch/Resources/AppShortcuts.xcstrings":
      renderShortcutsCatalog(locales),
    "targets/watch/Resources/InfoPlist.xcstrings":
      renderInfoPlistCatalog(locales),
    ...Object.fromEntries(localizableCatalogs),
  };
}
