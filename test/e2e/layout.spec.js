import { expect } from "@playwright/test";

import { test } from "./preview";

for (const language of ["en", "de", "pl"]) {
  test.describe(language, () => {
    test.use({ language });

    test("the ring and the buttons stay in position when a warning appears", async ({
      preview,
      page,
    }) => {
      const plusButton = page.getByLabel(preview.t("counter.increment"));
      const getBoxes = () =>
        Promise.all([
          page.getByTestId("ring").boundingBox(),
          plusButton.boundingBox(),
        ]);
      await preview.openApp();
      await preview.pressButtons("common.start");
      await preview.waitForText(preview.t("counter.message.listening"));
      const listeningBoxes = await getBoxes();

      await preview.pressPreviewControl("Dial ten times");
      await preview.waitForText(/^[1-9] \/ 10$/);
      await preview.pressPreviewControl("Interrupt");
      await preview.waitForText(preview.t("warning.interrupted.title"));

      expect(await getBoxes()).toEqual(listeningBoxes);
    });
  });
}
