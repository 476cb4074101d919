import { getText } from "./getText";

const SOURCE_PATH = "targets/_shared/Core/Display/Translation.swift";

// The `companion` keys that no companion draws itself.
const SYSTEM_ONLY_KEYS = [
  "widgetName",
  "widgetDescription",
  "incrementDescription",
  "shortcutPhrase",
];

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
    const text = getText(locales, language, `companion.${key}`);
    return `    ${key}: ${renderSwiftString(text)}`;
  });
  return `  static let ${getSwiftName(language)} = Translation(
${swiftArguments.join(",\n")}
  )`;
}

function renderTranslationSource(locales) {
  const languages = Object.keys(locales);
  const keys = Object.keys(locales.en.companion).filter(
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

/** The text that the Apple companions draw themselves, which follows the app's language. */
export function renderSwiftFiles(locales) {
  return { [SOURCE_PATH]: renderTranslationSource(locales) };
}
