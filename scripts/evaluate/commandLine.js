import path from "node:path";
import { getSystemErrorMap } from "node:util";

/** A problem with the user's arguments or files, reported in one line without a stack trace. */
export class InputError extends Error {}

/** Returns `operation()`. If it throws, throws an InputError that names `filePath` and the cause. */
export function accessFile(filePath, operation) {
  try {
    return operation();
  } catch (error) {
    const cause = getSystemErrorMap().get(error.errno)?.[1] ?? error.message;
    throw new InputError(`${filePath}: ${cause}`);
  }
}

/** npm runs scripts in the project root, and passes the user's directory as INIT_CWD. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? ".", userPath);
}

export function runCommandLine(runCommand) {
  try {
    runCommand(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message.replaceAll(/\s*\n\s*/g, " "));
    process.exitCode = 1;
  }
}
