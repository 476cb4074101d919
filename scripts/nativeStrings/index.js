// Usage: npm run generate:strings
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { readLocales } from "./readLocales";
import { renderNativeFiles } from "./renderNativeFiles";

const files = Object.entries(renderNativeFiles(readLocales()));
for (const [filePath, content] of files) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
console.log(`Wrote ${files.length} files.`);
