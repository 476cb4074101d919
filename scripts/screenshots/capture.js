import { cpSync } from "node:fs";

import { test } from "../../test/e2e/preview";
import { COUNTER_STATES } from "./counterStates";
import { LIST_STATES } from "./listStates";
import { SETTINGS_STATES } from "./settingsStates";

// The store listing's pictures, which the README shows too.
const LISTING_DIRECTORY =
  "fastlane/metadata/android/en-US/images/phoneScreenshots";
const LISTING_PROJECT_NAME = "en-390";
const LISTING_STATE_NAMES = [
  "counterListening",
  "counterReached",
  "counterWarningNoise",
  "targetPresets",
  "historyList",
  "settings",
];

const ANIMATION_MS = 400;

for (const [name, openState] of Object.entries({
  ...COUNTER_STATES,
  ...LIST_STATES,
  ...SETTINGS_STATES,
})) {
  test(name, async ({ preview, page, context }, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: project.metadata.insets,
    });

    await openState(preview);
    await page.waitForTimeout(ANIMATION_MS);

    const filePath = `screenshots/${project.name}/${name}.png`;
    await page.screenshot({ path: filePath });
    if (
      project.name === LISTING_PROJECT_NAME &&
      LISTING_STATE_NAMES.includes(name)
    ) {
      cpSync(
        filePath,
        `${LISTING_DIRECTORY}/${LISTING_STATE_NAMES.indexOf(name) + 1}.png`,
      );
    }
  });
}
