import { readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "../test/build/support/runExpo";

export const PLATFORMS = ["ios", "android"];

const OUTPUT_DIRECTORY = "dist";

export function exportBundles() {
  runExpo([
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", OUTPUT_DIRECTORY],
    "--source-maps",
    "--dump-assetmap",
  ]);
}

export function readOutputJson(relativePath) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"),
  );
}

/** Returns the exported bundle's path, and the paths of its sources from the project root. */
export function describeBundle(platform) {
  const { bundle } = readOutputJson("metadata.json").fileMetadata[platform];
  return {
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
    sourcePaths: readOutputJson(`${bundle}.map`).sources,
  };
}
