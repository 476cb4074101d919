import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import en from "../../i18n/locales/en.json";
import { flattenTranslation, PLURAL_SUFFIX } from "./translationKeys";

function readSources(directories, extensionPattern) {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) =>
        path.join(directory, name),
      ),
    )
    .filter((filePath) => extensionPattern.test(filePath))
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");
}

const { companion, permission, ...appTranslation } = en;
const appKeys = Object.keys(flattenTranslation(appTranslation)).map((key) =>
  key.replace(PLURAL_SUFFIX, ""),
);
const appSource = readSources(
  ["screens", "components", "ui", "hooks", "store"],
  /\.js$/,
);

// A reference is a dotted string or template that starts with a section name, or the `topic` of a TopicCard.
const sectionNames = Object.keys(appTranslation).join("|");
const references = [
  ...appSource.match(
    new RegExp(`(?<=["\`])(${sectionNames})\\.[\\w.\${}()]+(?=["\`])`, "g"),
  ),
  ...appSource.match(/(?<=\bt\(\s*"|topic=")[^"]+/g),
];

function isReferenceToKey(reference, key) {
  const pattern = reference.replace(/\${.*?}/g, "\\w+");
  return new RegExp(`^${pattern}(\\.title|\\.body)?$`).test(key);
}

test("every key that the app names exists", () => {
  const isMissing = (reference) =>
    !appKeys.some((key) => isReferenceToKey(reference, key));

  expect(references.filter(isMissing)).toEqual([]);
});

test("the app uses every key", () => {
  const isUnused = (key) =>
    !references.some((reference) => isReferenceToKey(reference, key));

  expect(appKeys.filter(isUnused)).toEqual([]);
});

test("the watch or a widget uses every companion key", () => {
  const nativeSource = readSources(
    ["targets", "scripts/nativeStrings"],
    /\.(swift|js)$/,
  );
  const isUnused = (key) => !new RegExp(`[."]${key}\\b`).test(nativeSource);

  expect(Object.keys(companion).filter(isUnused)).toEqual([]);
});
