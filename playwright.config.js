import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/chromium";

const PORT = 8099;
// The first page load waits for Metro to bundle the app.
const TIMEOUT_MS = 5 * 60 * 1000;

export default defineConfig({
  testDir: "test/e2e",
  timeout: TIMEOUT_MS,
  expect: { timeout: 20_000 },
  // Audio plays in real time, and Chromium drops samples when the CPU is busy.
  workers: 1,
  retries: 1,
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    // CI turns off reloading on file changes.
    env: { BROWSER: "none", CI: "1" },
    timeout: TIMEOUT_MS,
  },
});
