import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";

import { accessFile } from "./commandLine";

const fileNameSchema = v.pipe(v.string(), v.nonEmpty());
const manifestSchema = v.pipe(
  v.array(
    v.object({
      file: fileNameSchema,
      clickCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
      condition: v.nullish(v.string()),
      calibrationFile: v.nullish(fileNameSchema),
    }),
  ),
  v.nonEmpty("lists no recordings"),
);

function parseManifest(bytes) {
  // TextDecoder drops the byte order mark that Windows editors write.
  const { output, issues } = v.safeParse(
    manifestSchema,
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  if (!issues) return output;
  const location = v.getDotPath(issues[0]);
  throw new Error(
    location ? `entry ${location}: ${issues[0].message}` : issues[0].message,
  );
}

/** Returns the entries of a directory's manifest.json, or one unlabelled entry for a file, with their directory. */
export function readManifest(inputPath) {
  if (!accessFile(inputPath, () => statSync(inputPath)).isDirectory()) {
    return {
      directory: path.dirname(inputPath),
      entries: [{ file: path.basename(inputPath) }],
    };
  }
  const manifestPath = path.join(inputPath, "manifest.json");
  return {
    directory: inputPath,
    entries: accessFile(manifestPath, () =>
      parseManifest(readFileSync(manifestPath)),
    ),
  };
}
