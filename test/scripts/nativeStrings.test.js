import { readFileSync } from "node:fs";

import en from "../../i18n/locales/en.json";
import { readLocales } from "../../scripts/nativeStrings/readLocales";
import { renderNativeFiles } from "../../scripts/nativeStrings/renderNativeFiles";

/** Renders one file from English and `language`, whose companion texts are the English ones with `overrides`. */
function renderFile(pathSuffix, language, overrides) {
  const files = renderNativeFiles({
    en,
    [language]: { ...en, companion: { ...en.companion, ...overrides } },
  });
  return files[Object.keys(files).find((key) => key.endsWith(pathSuffix))];
}

describe("the output of `npm run generate:strings`", () => {
  const files = renderNativeFiles(readLocales());

  test.each(Object.keys(files))("%s is up to date", (filePath) => {
    expect(readFileSync(filePath, "utf8")).toBe(files[filePath]);
  });
});

describe("the Android generator", () => {
  test("escapes quotes and templates in Kotlin", () => {
    const source = renderFile("WidgetStrings.kt", "en", { reached: '"$x"' });

    expect(source).toContain(String.raw`"reached" to "\"\$x\"",`);
  });

  test("escapes markup and quotes in a resource", () => {
    const xml = renderFile("values/strings.xml", "en", {
      widgetName: `l'a & <"b"`,
    });

    expect(xml).toContain(String.raw`>"l'a &amp; &lt;\"b\""</string>`);
  });

  test("names a regional language with a BCP 47 qualifier", () => {
    const xml = renderFile("values-b+pt+BR/strings.xml", "pt-BR", {
      widgetName: "Contador",
    });

    expect(xml).toContain('<string name="widget_name">"Contador"</string>');
  });

  test("uses Arabic-Indic digits in the Arabic preview", () => {
    const xml = renderFile("values-b+ar/strings.xml", "ar", {
      remaining: "{{remainingCount}}",
    });

    expect(xml).toContain('<string name="widget_preview_status">"٧"</string>');
  });
});

describe("the Apple generators", () => {
  test("escape quotes and interpolations in Swift", () => {
    const source = renderFile("Translation.swift", "de", {
      reached: String.raw`"\(x)"`,
    });

    expect(source).toContain(String.raw`reached: "\"\\(x)\"",`);
  });

  test("escape a direction mark in Swift", () => {
    const source = renderFile("Translation.swift", "ar", {
      reached: "\u200f+",
    });

    expect(source).toContain(String.raw`reached: "\u{200f}+",`);
  });

  test("key a catalog entry by its English text", () => {
    const catalog = renderFile("widget/Resources/Localizable.xcstrings", "de", {
      widgetName: "Klickzähler",
    });
    const { localizations } = JSON.parse(catalog).strings["Click counter"];

    expect(localizations.de.stringUnit.value).toBe("Klickzähler");
  });

  test("reject a shortcut phrase without the app's name", () => {
    expect(() =>
      renderFile("AppShortcuts.xcstrings", "de", { shortcutPhrase: "Klick" }),
    ).toThrow(
      'companion.shortcutPhrase of locale "de" must contain {{appName}} once, got "Klick"',
    );
  });
});

test("the error for a missing text names its key and language", () => {
  expect(() => renderFile(".kt", "de", { reached: undefined })).toThrow(
    "companion.reached is missing from de.json",
  );
});
