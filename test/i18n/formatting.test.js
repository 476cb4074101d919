import { formatDay, formatTime, getRelativeDay } from "../../i18n/dates";
import { resolveLanguage } from "../../i18n/languages";

const EVENING = new Date(2027, 0, 8, 19, 5);

describe("without the built-in Intl.PluralRules, as on Hermes", () => {
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    i18n = require("../../i18n/createI18n").createI18n();
  });

  test.each([
    ["en", 1, "1 click"],
    ["pl", 2, "2 kliknięcia"],
    ["pl", 5, "5 kliknięć"],
    ["pl", 22, "22 kliknięcia"],
    ["ar", 3, "٣ نقرات"],
    ["ar", 11, "١١ نقرة"],
  ])("%s has the plural form for %i", (lng, count, expectedText) => {
    expect(i18n.t("common.clickCount", { lng, count })).toBe(expectedText);
  });
});

test.each([
  [["nb-NO"], "nb"],
  [["nn-NO"], "nb"],
  [["no"], "nb"],
  [["pt-PT"], "pt-BR"],
  [["de_CH"], "de"],
  [["zh-Hans-CN", "ar-EG", "en-US"], "ar"],
  [["ko-KR"], "en"],
  [[], "en"],
])("the preference list %j gives %s", (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  ["en", false, "7:05 PM"],
  ["da", true, "19.05"],
  ["ja", false, "午後7:05"],
  ["ar", false, "٧:٠٥ م"],
])(
  "formats a time in %s with 24-hour clock %s",
  (language, uses24HourClock, expectedText) => {
    expect(formatTime(EVENING, { language, uses24HourClock })).toBe(
      expectedText,
    );
  },
);

test.each([
  ["de", "Freitag, 8. Januar"],
  ["pl", "piątek, 8 stycznia"],
  ["ja", "1月8日 金曜日"],
  ["ar", "الجمعة، ٨ يناير"],
])("formats a day in %s", (language, expectedText) => {
  expect(formatDay(EVENING, { language, nowMs: EVENING.getTime() })).toBe(
    expectedText,
  );
});

test("an evening is yesterday from midnight on", () => {
  expect(getRelativeDay(EVENING, new Date(2027, 0, 9).getTime())).toBe(
    "yesterday",
  );
});
