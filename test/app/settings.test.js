import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../fakes/services";
import {
  changeAppState,
  launchApp,
  playClicks,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  openCounterLink,
  startListening,
} from "../support/app";
import { installFakeClock } from "../support/clock";
import { buildEntries } from "../support/storedData";

installFakeClock();

async function renderSettings(storedData) {
  const services = await renderApp(storedData);
  await pressControl("Settings");
  return services;
}

test.each([
  ["Low", "0 / 10"],
  ["High", "4 / 10"],
])(
  "with the sensitivity %s, four quiet clicks show %s",
  async (sensitivity, expectedText) => {
    const services = await renderSettings();
    await pressControl(sensitivity, "radio");
    await openCounterLink(services);

    await startListening(services);
    await playClicks(services, 4, { peakDbfs: -40 });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("a switch keeps its state across a relaunch", async () => {
  const services = await renderSettings();
  await pressControl("Say the count aloud", "switch");

  await relaunchApp(services);
  await pressControl("Settings");

  expect(
    screen.getByRole("switch", { name: "Say the count aloud" }),
  ).toBeChecked();
});

test.each([
  ["Keep them", 2],
  ["Clear all", 0],
])(
  "turning History off and choosing %s leaves %i counts",
  async (choice, expectedRowCount) => {
    const services = await renderSettings({ entries: buildEntries(2) });

    await pressControl("Keep history", "switch");
    await pressControl(choice);
    await openCounterLink(services);
    await pressControl("History");

    expect(screen.queryAllByRole("listitem")).toHaveLength(expectedRowCount);
  },
);

describe("the language System", () => {
  test("shows the notice in the phone's first supported language", async () => {
    const services = createFakeServices();
    services.systemSettings.languageTags = ["ko-KR", "de-AT"];

    await launchApp(services);

    expect(screen.getByText("Kein Medizinprodukt")).toBeOnTheScreen();
  });

  test("follows a change of the phone's language, digits included", async () => {
    const services = await renderApp();

    services.systemSettings.languageTags = ["ar-EG"];
    await changeAppState(services, "active");

    expect(screen.getByText("٠ / ١٠")).toBeOnTheScreen();
  });
});

test("About opens the notice", async () => {
  await renderSettings();

  await pressButtons("About and notice", "Notice");

  expect(screen.getByText("Not a medical device")).toBeOnTheScreen();
});

test("About opens the licence of a library", async () => {
  await renderSettings();

  await pressButtons("About and notice", "Licences", "zustand, MIT");

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
