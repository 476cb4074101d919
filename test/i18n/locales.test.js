import { TRANSLATIONS } from "../../i18n/createI18n";
import { LANGUAGE_CODES } from "../../i18n/languages";
import { flattenTranslation, PLURAL_SUFFIX } from "./translationKeys";

const DRUG_OR_UNIT =
  /insul|semaglut|tirzepat|ozempic|wegovy|mounjaro|\b(mg|ml|iu|units?|einheit(en)?|enhe[dt](er)?|unidad(es?)?)\b|unit[éà]|jednost|インスリン|単位|[أإ]نسولين|وحدة|وحدات|ملغ/i;

const englishTexts = flattenTranslation(TRANSLATIONS.en);

function getPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

test("the language list and the translations have the same languages", () => {
  expect(Object.keys(TRANSLATIONS).sort()).toEqual([...LANGUAGE_CODES].sort());
});

describe.each(LANGUAGE_CODES)("%s", (language) => {
  const texts = flattenTranslation(TRANSLATIONS[language]);
  const findKeys = (isMatch) =>
    Object.keys(texts).filter((key) => isMatch(texts[key], key));

  test("has the English keys, each with the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      pluralCategories.map((category) =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  test("keeps every placeholder", () => {
    function hasChangedPlaceholders(text, key) {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, "_other")];
      return getPlaceholders(text) !== getPlaceholders(englishText);
    }

    expect(findKeys(hasChangedPlaceholders)).toEqual([]);
  });

  test("has no empty text", () => {
    expect(findKeys((text) => text.trim() === "")).toEqual([]);
  });

  test("has no literal digit, which could not follow the language's digits", () => {
    expect(findKeys((text) => /\p{Nd}/u.test(text))).toEqual([]);
  });

  test("names no drug and no unit", () => {
    expect(findKeys((text) => DRUG_OR_UNIT.test(text))).toEqual([]);
  });
});
