export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the texts of `translation` by dotted key. */
export function flattenTranslation(translation, prefix = "") {
  const entries = Object.entries(translation).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : Object.entries(flattenTranslation(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}
