import { expect } from "@playwright/test";

import { buildEntry, buildSession } from "../support/storedData";
import { test } from "./preview";

async function changeTimeZone(page, timezoneId) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setTimezoneOverride", { timezoneId });
}

test("a change of time zone keeps the open session", async ({
  preview,
  page,
}) => {
  await preview.openApp({ counter: { session: buildSession({ count: 4 }) } });

  await changeTimeZone(page, "Pacific/Kiritimati");
  await preview.pressButtons("counter.increment");

  await expect(page.getByText("5 / 10")).toBeVisible();
});

test("History shows times in the new time zone", async ({ preview, page }) => {
  await preview.openApp({
    entries: [buildEntry({ endedAt: "2027-01-07T08:00:00.000Z" })],
  });

  await changeTimeZone(page, "Pacific/Kiritimati");
  await preview.pressButtons("history.title");

  await expect(page.getByRole("listitem")).toContainText("10:00 PM");
});
