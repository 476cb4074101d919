const ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";

/** Hermes on iOS ignores `numberingSystem` and date-fns prints Western digits, so digits are mapped here. */
export function localizeDigits(text, language) {
  if (language !== "ar") return text;
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);
}

export function formatNumber(value, language) {
  return localizeDigits(String(value), language);
}
