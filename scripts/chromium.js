import which from "which";

/** Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions(args = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    args,
  };
}
