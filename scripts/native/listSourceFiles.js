import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

/** Lists the files that match a git `pathspec`, tracked or not, except ignored ones. */
export function listSourceFiles(pathspec) {
  const output = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard", pathspec],
    { encoding: "utf8" },
  );
  const filePaths = output.split("\0").filter(existsSync);
  if (filePaths.length === 0) {
    throw new Error(`No file matches pathspec "${pathspec}"`);
  }
  return filePaths;
}
