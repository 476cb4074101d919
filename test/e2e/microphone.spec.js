import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";
import { WaveFile } from "wavefile";

import { getChromiumLaunchOptions } from "../../scripts/chromium";
import {
  createClickTimes,
  renderClickTrain,
  SAMPLE_RATE,
} from "../support/audio/synthesis";
import { test } from "./preview";

const WAV_PATH = path.resolve("test-results/fiveClicksThenOne.wav");

test.use({
  permissions: ["microphone"],
  launchOptions: getChromiumLaunchOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-audio-capture=${WAV_PATH}%noloop`,
  ]),
});

test.beforeAll(() => {
  const clickTimesS = [
    ...createClickTimes({ clickCount: 5, intervalS: 0.3, startS: 3 }),
    8,
  ];
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    "32f",
    renderClickTrain({ clickTimesS, durationS: 30 }),
  );
  wave.toBitDepth("16");
  mkdirSync(path.dirname(WAV_PATH), { recursive: true });
  writeFileSync(WAV_PATH, wave.toBuffer());
});

test("counts a WAV file that plays as the microphone", async ({
  preview,
  page,
}) => {
  await preview.openApp({ counter: { target: 5 }, query: "" });

  await preview.pressButtons("common.start");

  await expect(page.getByText("5 / 5")).toBeVisible();
  await expect(page.getByText("6 / 5")).toBeVisible();
  await expect(page.getByText("+1 over")).toBeVisible();
});
