import { readFileSync } from "node:fs";

import en from "../../i18n/locales/en.json";
import { renderAndroidFiles } from "../../scripts/nativeStrings/android";
import { readLocales } from "../../scripts/nativeStrings/readLocales";
import { renderNativeFiles } from "../../scripts/nativeStrings/renderNativeFiles";

describe("the output of `npm run generate:strings`", () => {
  const files = renderNativeFiles(readLocales());

  test.each(Object.keys(files))("%s is up to date", (filePath) => {
    expect(readFileSync(filePath, "utf8")).toBe(files[filePath]);
  });
});

describe("the Android generator", () => {
  function renderFile(pathSuffix, language, companion) {
    const files = renderAndroidFiles({
      [language]: { companion: { ...en.companion, ...companion } },
    });
    return files[Object.keys(files).find((key) => key.endsWith(pathSuffix))];
  }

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

  test("names a missing key and its language", () => {
    expect(() => renderFile(".kt", "de", { reached: undefined })).toThrow(
      "companion.reached is missing from de.json",
    );
  });
});
