import { createSampleData } from "../../dev/sampleData";

async function openTarget(preview, storedData = createSampleData()) {
  await preview.openApp(storedData);
  await preview.openTarget();
}

async function openPresetEditor(preview) {
  await openTarget(preview);
  await preview.page
    .getByLabel(preview.t("preset.editNamed", { label: "Morning" }))
    .click();
}

async function openHistory(preview, storedData = createSampleData()) {
  await preview.openApp(storedData);
  await preview.pressButtons("history.title");
}

async function swipeHistoryRow(preview) {
  await openHistory(preview);
  await preview.swipeRow(preview.page.getByRole("listitem").nth(1));
}

export const LIST_STATES = {
  targetEmpty: (preview) => openTarget(preview, {}),
  targetPresets: (preview) => openTarget(preview),
  async targetDragging(preview) {
    await openTarget(preview);
    const handle = preview.page.getByLabel(
      preview.t("preset.reorderNamed", { label: "Morning" }),
    );
    await preview.dragElement(handle, { offsetY: 56 });
  },
  async targetInvalid(preview) {
    await openTarget(preview);
    await preview.page.getByRole("textbox").fill("1000");
  },
  async presetNew(preview) {
    await openTarget(preview);
    await preview.pressButtons("preset.new");
  },
  async presetInvalid(preview) {
    await openTarget(preview);
    await preview.pressButtons("preset.new", "preset.save");
  },
  presetEdit: openPresetEditor,
  async presetDelete(preview) {
    await openPresetEditor(preview);
    await preview.pressButtons("preset.delete");
  },
  async presetDiscard(preview) {
    await openPresetEditor(preview);
    await preview.pressButtons("target.increase", "common.close");
  },

  historyEmpty: (preview) => openHistory(preview, {}),
  historyOff: (preview) =>
    openHistory(preview, { settings: { keepHistory: false } }),
  historyList: (preview) => openHistory(preview),
  historySwiped: swipeHistoryRow,
  async historyUndo(preview) {
    await swipeHistoryRow(preview);
    await preview.page.mouse.up();
    await preview.waitForText(preview.t("history.deleted"));
  },
  async historyClear(preview) {
    await openHistory(preview);
    await preview.pressButtons("history.clearAll");
  },
};
