// CommonJS, because app.config.js loads this file without a transpiler.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const LOCALE_DIRECTORY = path.join(__dirname, "../../i18n/locales");

/** Returns `{ [language]: localeJson }`, sorted by language. */
function readLocales() {
  const fileNames = readdirSync(LOCALE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .sort();
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, ".json"),
      JSON.parse(readFileSync(path.join(LOCALE_DIRECTORY, fileName), "utf8")),
    ]),
  );
}

module.exports = { readLocales };
