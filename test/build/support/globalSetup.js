import { execFileSync } from "node:child_process";

import { runExpo } from "./runExpo";

// The tracked paths that prebuild and @bacons/apple-targets write to.
const PREBUILD_INPUT_PATHS = [
  ".gitignore",
  "app.json",
  "package.json",
  "targets",
];

function getUncommittedChanges() {
  return execFileSync("git", ["diff", "--", ...PREBUILD_INPUT_PATHS], {
    encoding: "utf8",
  });
}

export default function runPrebuild() {
  const changesBefore = getUncommittedChanges();
  runExpo(["prebuild", "--no-install"]);
  if (getUncommittedChanges() !== changesBefore) {
    throw new Error("expo prebuild changed tracked files; see `git diff`");
  }
}
