/** Returns the text at `keyPath`, such as "companion.reset". The companions have no fallback for a missing one. */
export function getText(locales, language, keyPath) {
  const [section, key] = keyPath.split(".");
  const text = locales[language][section]?.[key];
  if (typeof text !== "string" || text === "") {
    throw new Error(`${keyPath} is missing from ${language}.json`);
  }
  return text;
}
