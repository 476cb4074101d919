import { countGraphemes } from "unicode-segmenter/grapheme";

import { MAX_LABEL_LENGTH, MAX_TARGET, MIN_TARGET } from "../constants/limits";

// Arabic-Indic, extended Arabic-Indic and full-width digits. Each block starts at a multiple of 16.
const NON_WESTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
// Zero-width and direction marks, which right-to-left keyboards and pasted text include.
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function getVisibleText(text) {
  return text.replace(INVISIBLE_CHARACTERS, "").trim();
}

/** Returns `{ value }` or `{ error }`. */
export function parseTarget(text) {
  const digits = getVisibleText(text).replace(NON_WESTERN_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
  if (digits === "") return { error: "targetEmpty" };
  if (!/^-?\d+$/.test(digits)) return { error: "targetNotInteger" };

  const value = Number(digits);
  if (value < MIN_TARGET || value > MAX_TARGET)
    return { error: "targetOutOfRange" };
  return { value };
}

export function getLabelLength(text) {
  return countGraphemes(text.trim());
}

/** Returns `{ value }` or `{ error }`. */
export function parseLabel(text) {
  if (getVisibleText(text) === "") return { error: "labelEmpty" };
  if (getLabelLength(text) > MAX_LABEL_LENGTH) return { error: "labelTooLong" };
  return { value: text.trim() };
}
