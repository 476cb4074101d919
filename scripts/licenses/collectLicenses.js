import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { describeBundle, PLATFORMS } from "../exportBundles";

const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

/** Joins hard-wrapped lines, so that each paragraph wraps to the phone's width. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

function readLicense(packageDirectory) {
  const readText = (fileName) =>
    readFileSync(path.join(packageDirectory, fileName), "utf8");
  const { name, license, repository } = JSON.parse(readText("package.json"));
  const texts = readdirSync(packageDirectory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readText);
  const text =
    texts.length > 0
      ? unwrapParagraphs(texts.join("\n\n"))
      : `${license} licence: ${repository.url ?? repository}`;
  return { name, license, text };
}

/** Returns `{ name, license, text }` for each package in the exported bundles. */
export function collectLicenses() {
  const packageDirectories = PLATFORMS.flatMap(
    (platform) => describeBundle(platform).sourcePaths,
  ).flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  const licenses = [...new Set(packageDirectories)].sort().map(readLicense);
  const licensesByName = new Map(licenses.map((entry) => [entry.name, entry]));
  return [...licensesByName.keys()]
    .sort()
    .map((name) => licensesByName.get(name));
}
