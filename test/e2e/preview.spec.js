import { expect } from "@playwright/test";

import { test } from "./preview";

test("the simulated pen dials to the target on a fresh install", async ({
  preview,
  page,
}) => {
  await page.goto("/?audio=simulated");

  await preview.pressButtons("notice.accept", "common.start");

  await expect(page.getByText("10 / 10")).toBeVisible();
});

test("the controls show in a wide window only", async ({ preview, page }) => {
  await preview.openApp();
  await expect(page.getByText("Load sample data")).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 900 });

  await expect(page.getByText("Load sample data")).toBeVisible();
});
