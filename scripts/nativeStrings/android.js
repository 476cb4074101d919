import { getText } from "./getText";

const SOURCE_DIRECTORY = "modules/shared-store/android/src/main";
const KOTLIN_PATH = `${SOURCE_DIRECTORY}/java/com/pentally/sharedstore/core/WidgetStrings.kt`;
const NOTICE = "Generated from i18n/locales by `npm run generate:strings`.";
const DEFAULT_LANGUAGE = "en";

const WIDGET_KEYS = [
  "countMayBeWrong",
  "decrement",
  "increment",
  "openApp",
  "over",
  "progress",
  "reached",
  "remaining",
  "saveFailed",
];

// The progress that widget_preview_ring.xml draws.
const PREVIEW_COUNT = 3;
const PREVIEW_TARGET = 10;

function quoteKotlinString(text) {
  return JSON.stringify(text).replaceAll("$", "\\$");
}

/** Inside double quotes, Android keeps apostrophes, whitespace and a leading @ or ? as they are. */
function quoteResourceString(text) {
  return JSON.stringify(text).replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** The widget's own text, which follows the app's language. */
function renderKotlinTable(locales) {
  const lines = Object.keys(locales).flatMap((language) => [
    `  "${language}" to mapOf(`,
    ...WIDGET_KEYS.map((key) => {
      const text = getText(locales, language, `companion.${key}`);
      return `    "${key}" to ${quoteKotlinString(text)},`;
    }),
    "  ),",
  ]);
  return `// ${NOTICE}
@file:Suppress("ktlint:standard:max-line-length")

package com.pentally.sharedstore.core

val WIDGET_STRINGS: Map<String, Map<String, String>> = mapOf(
${lines.join("\n")}
)
`;
}

/** The text that the launcher shows without running the app, which follows the system's language. */
function renderResources(locales, language) {
  const { format } = new Intl.NumberFormat(language, {
    numberingSystem: language === "ar" ? "arab" : "latn",
  });
  const remainingText = getText(locales, language, "companion.remaining");
  const strings = {
    widget_name: getText(locales, language, "companion.widgetName"),
    widget_description: getText(
      locales,
      language,
      "companion.widgetDescription",
    ),
    widget_open_app: getText(locales, language, "companion.openApp"),
    widget_preview_count: format(PREVIEW_COUNT),
    widget_preview_target: `/ ${format(PREVIEW_TARGET)}`,
    widget_preview_status: remainingText.replace(
      "{{remainingCount}}",
      format(PREVIEW_TARGET - PREVIEW_COUNT),
    ),
  };
  const lines = Object.entries(strings).map(
    ([name, text]) =>
      `  <string name="${name}">${quoteResourceString(text)}</string>`,
  );
  return `<!-- ${NOTICE} -->
<resources>
${lines.join("\n")}
</resources>
`;
}

function getResourcePath(language) {
  const qualifier =
    language === DEFAULT_LANGUAGE ? "" : `-b+${language.replaceAll("-", "+")}`;
  return `${SOURCE_DIRECTORY}/res/values${qualifier}/strings.xml`;
}

export function renderAndroidFiles(locales) {
  return Object.fromEntries([
    [KOTLIN_PATH, renderKotlinTable(locales)],
    ...Object.keys(locales).map((language) => [
      getResourcePath(language),
      renderResources(locales, language),
    ]),
  ]);
}
