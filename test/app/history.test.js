import { screen } from "@testing-library/react-native";

import { createLinkedCompanion } from "../fakes/companion";
import {
  launchApp,
  playClicks,
  pressButtons,
  pressControl,
  renderApp,
  renderCounter,
  renderListeningApp,
  runAccessibilityAction,
  runAction,
} from "../support/app";
import { installFakeClock } from "../support/clock";
import { createServices } from "../support/runtime";
import { buildEntry } from "../support/storedData";

installFakeClock("2027-01-08T20:30:00");

function buildEntryAt(localTime, fields) {
  return buildEntry({ endedAt: new Date(localTime).toISOString(), ...fields });
}

async function renderHistory(settings) {
  await renderApp({
    settings,
    entries: [
      buildEntryAt("2027-01-08T07:05:00", { finalCount: 10 }),
      buildEntryAt("2027-01-07T19:40:00", { finalCount: 12 }),
      buildEntryAt("2026-12-31T12:00:00", { finalCount: 3 }),
    ],
  });
  await pressControl("History");
}

function getRowLabels() {
  return screen
    .queryAllByRole("listitem")
    .map(({ props }) => props["aria-label"]);
}

test("lists time, count, target and source, newest first", async () => {
  await renderHistory();

  expect(getRowLabels()).toEqual([
    "7:05 AM, 10 of 10, Reached, Microphone",
    "7:40 PM, 12 of 10, +2 over, Microphone",
    "12:00 PM, 3 of 10, Microphone",
  ]);
});

test.each(["Today", "Yesterday", "Thursday, December 31st, 2026"])(
  "has the day heading %s",
  async (name) => {
    await renderHistory();

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  },
);

test("follows the phone's 24-hour setting", async () => {
  const services = createServices({
    entries: [buildEntryAt("2027-01-07T19:40:00")],
  });
  services.systemSettings.is24HourClock = true;
  await launchApp(services);

  await pressControl("History");

  expect(screen.getByText("19:40")).toBeOnTheScreen();
});

test("calls a count Mixed even if plus and minus cancel out", async () => {
  const services = await renderListeningApp();
  await playClicks(services, 3);

  await pressButtons(
    "Add one click",
    "Remove one click",
    "Reset",
    "Reset",
    "History",
  );

  expect(getRowLabels()).toEqual(["8:30 PM, 3 of 10, Mixed"]);
});

test("lists a watch session with its warning", async () => {
  const watch = createLinkedCompanion((await renderApp()).sharedStore);
  await runAction(() => {
    watch.adjustCount(10, "mic");
    watch.reportWarning("highNoiseLevel");
    watch.resetCount();
  });

  await pressControl("History");

  expect(getRowLabels()).toEqual([
    "8:30 PM, 10 of 10, May be wrong, Microphone · Watch",
  ]);
});

test("deletes a row through its accessibility action", async () => {
  await renderHistory();

  await runAccessibilityAction(screen.getByLabelText(/^7:40 PM/), "delete");

  expect(getRowLabels()).toHaveLength(2);
  expect(screen.queryByText("7:40 PM")).toBeNull();
});

test("restores a deleted row on Undo", async () => {
  await renderHistory();
  await runAccessibilityAction(screen.getByLabelText(/^7:40 PM/), "delete");

  await pressControl("Undo");

  expect(screen.getByText("7:40 PM")).toBeOnTheScreen();
});

describe("Clear all", () => {
  test("empties the list when confirmed", async () => {
    await renderHistory();

    await pressButtons("Clear all", "Clear all");

    expect(screen.getByText("No counts yet.")).toBeOnTheScreen();
  });

  test("keeps the list when cancelled", async () => {
    await renderHistory();

    await pressButtons("Clear all", "Cancel");

    expect(getRowLabels()).toHaveLength(3);
  });
});

describe("when turned off", () => {
  test("saves no count", async () => {
    await renderCounter({ count: 3, settings: { keepHistory: false } });

    await pressButtons("Reset", "Reset", "History", "Turn on history");

    expect(screen.getByText("No counts yet.")).toBeOnTheScreen();
  });

  test("says so beside the counts that were kept", async () => {
    await renderHistory({ keepHistory: false });

    expect(screen.getByText("History is off")).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(3);
  });
});
