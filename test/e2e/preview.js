import { test as baseTest, expect } from "@playwright/test";

import { createI18n } from "../../i18n/createI18n";
import { getDirection } from "../../i18n/languages";
import { buildStoredValues } from "../support/storedData";

function createPreview(page, language) {
  const t = createI18n().getFixedT(language);

  async function dragElement(locator, { offsetX = 0, offsetY = 0 }) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.down();
    const stepCount = 12;
    for (let step = 0; step <= stepCount; step++) {
      await page.mouse.move(
        x + width / 2 + (offsetX * step) / stepCount,
        y + height / 2 + (offsetY * step) / stepCount,
      );
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  return {
    page,
    t,
    /** Presses, moves and holds. */
    dragElement,

    /** Opens the app with `buildStoredValues(storedData)` in storage; `changedValues` replaces single keys. */
    async openApp({
      settings,
      changedValues = [],
      query = "audio=quiet",
      ...storedData
    } = {}) {
      const values = buildStoredValues({
        ...storedData,
        settings: { language, ...settings },
      });
      await page.addInitScript(
        (entries) => {
          if (localStorage.length > 0) return;
          for (const [key, value] of entries) localStorage.setItem(key, value);
        },
        [...values, ...changedValues],
      );
      await page.goto(`/?${query}`);
      await page.getByRole("heading").first().waitFor();
    },

    /** Presses the buttons whose labels contain the translations of `keys`, in order. */
    async pressButtons(...keys) {
      for (const key of keys)
        await page
          .getByRole("button", { name: t(key) })
          .last()
          .click();
    },

    openTarget: () => page.getByTestId("ring").click({ force: true }),

    /** Operates a control of the preview's panel, which is hidden at phone size. */
    pressPreviewControl: (label) =>
      page.locator("#controls").getByText(label).dispatchEvent("click"),

    waitForText: (text) =>
      expect(
        page.getByText(text).filter({ visible: true }).first(),
      ).toBeVisible(),

    /** Drags against the reading direction, and holds. */
    swipeRow: (locator) =>
      dragElement(locator, {
        offsetX: getDirection(language) === "rtl" ? 140 : -140,
      }),
  };
}

/** Adds the `preview` fixture, which drives the app in `language` and fails the test on an uncaught error. */
export const test = baseTest.extend({
  language: ["en", { option: true }],

  async preview({ page, language }, runTest) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await runTest(createPreview(page, language));
    expect(errors).toEqual([]);
  },
});
