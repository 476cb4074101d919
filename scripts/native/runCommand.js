import { execFileSync } from "node:child_process";

/** Runs `command` from PATH with inherited output. Throws unless it exits with 0. */
export function runCommand(description, command, commandArguments) {
  console.log(`\n> ${description}`);
  execFileSync(command, commandArguments, { stdio: "inherit" });
}
