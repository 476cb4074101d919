import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const LANGUAGES = ["en", "de", "ja", "ar"];
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "capture.js",
  fullyParallel: true,
  workers: 2,
  reporter: "dot",
  projects: PHONES.flatMap(({ viewport, insets }) =>
    LANGUAGES.map((language) => ({
      name: `${language}-${viewport.width}`,
      metadata: { insets },
      use: { language, locale: language, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
