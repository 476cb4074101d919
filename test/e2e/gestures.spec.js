import { expect } from "@playwright/test";

import {
  buildEntry,
  buildNumberedPresets,
  buildPresets,
} from "../support/storedData";
import { test } from "./preview";

for (const language of ["en", "ar"]) {
  test.describe(language, () => {
    test.use({ language });

    test("a swipe deletes a History row", async ({ preview, page }) => {
      await preview.openApp({ entries: [buildEntry({ finalCount: 3 })] });
      await preview.pressButtons("history.title");

      await preview.swipeRow(page.getByRole("listitem"));
      await page.mouse.up();

      await expect(
        page.getByText(preview.t("history.emptyTitle")),
      ).toBeVisible();
    });

    test("a drag reorders the presets", async ({ preview, page }) => {
      await preview.openApp({
        presets: buildPresets({ Morning: 18, Evening: 12, Sunday: 36 }),
      });
      await preview.openTarget();
      const handle = page.getByLabel(
        preview.t("preset.reorderNamed", { label: "Morning" }),
      );

      // The grid ignores a drag until it has measured its rows, and does not show when that is.
      await expect(async () => {
        await preview.dragElement(handle, { offsetY: 180 });
        await page.mouse.up();

        await expect(page.getByRole("radio")).toHaveText(
          [/Evening/, /Sunday/, /Morning/],
          { timeout: 3000 },
        );
      }).toPass({ timeout: 30_000 });
    });
  });
}

test("scrolling reaches the last of many presets", async ({
  preview,
  page,
}) => {
  await preview.openApp({ presets: buildNumberedPresets(50) });
  await preview.openTarget();
  await page.getByText("Preset 1", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText("Preset 50")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
