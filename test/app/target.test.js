import { fireEvent, screen } from "@testing-library/react-native";

import {
  enterText,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  openCounterLink,
  runAccessibilityAction,
  waitForTime,
} from "../support/app";
import { installFakeClock } from "../support/clock";
import { buildPresets } from "../support/storedData";

installFakeClock();

async function renderTarget(storedData) {
  const services = await renderApp(storedData);
  await pressControl(/^0 of/);
  return services;
}

function renderActivePreset() {
  const presets = buildPresets({ Morning: 12, Evening: 8 });
  return renderTarget({
    presets,
    counter: { target: 12, activePresetId: presets[0].id },
  });
}

function getPresetLabels() {
  return screen
    .getAllByRole("radio")
    .map(({ props }) => props.accessibilityLabel);
}

describe("a typed target", () => {
  test.each([" 12 ", "١٢", "１２"])("%j means 12", async (text) => {
    await renderTarget();

    await enterText("Target", text);
    await pressControl("Done");

    expect(screen.getByText("0 / 12")).toBeOnTheScreen();
  });

  test("is kept when the user goes back without Done", async () => {
    const services = await renderTarget();

    await enterText("Target", "12");
    await openCounterLink(services);

    expect(screen.getByText("0 / 12")).toBeOnTheScreen();
  });

  test.each([
    ["", "Enter a number from 1 to 999."],
    ["0", "The target must be from 1 to 999."],
    ["1000", "The target must be from 1 to 999."],
    ["-3", "The target must be from 1 to 999."],
    ["1.5", "Use a whole number, with digits only."],
    ["abc", "Use a whole number, with digits only."],
  ])("%j gets a message and changes nothing", async (text, expectedMessage) => {
    const services = await renderTarget();

    await enterText("Target", text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await openCounterLink(services);

    expect(screen.getByText("0 / 10")).toBeOnTheScreen();
  });

  test("does not become 100 on the way to 1000", async () => {
    const services = await renderTarget();

    for (const text of ["1", "10", "100", "1000"])
      await enterText("Target", text);
    await openCounterLink(services);

    expect(screen.getByText("0 / 10")).toBeOnTheScreen();
  });
});

describe("the stepper", () => {
  test("changes the target by one", async () => {
    await renderTarget();

    await pressButtons("Increase target", "Done");

    expect(screen.getByText("0 / 11")).toBeOnTheScreen();
  });

  test("repeats while held", async () => {
    await renderTarget();

    fireEvent(screen.getByLabelText("Increase target"), "longPress");
    await waitForTime(100);
    await waitForTime(100);

    expect(screen.getByLabelText("Target")).toHaveDisplayValue("13");
  });

  test.each([
    [1, "Decrease target"],
    [999, "Increase target"],
  ])("stops at %i", async (target, name) => {
    await renderTarget({ counter: { target } });

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

describe("a preset label", () => {
  async function savePreset(label) {
    await renderTarget();
    await pressControl("New preset");
    await enterText("Name", label);
    await pressControl("Save");
  }

  test.each([
    ["blank", "   ", "Enter a name."],
    ["over-long", "x".repeat(31), "Use 30 characters or fewer."],
  ])(
    "that is %s gets a message and is not saved",
    async (_kind, label, expectedMessage) => {
      await savePreset(label);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.queryByRole("radio")).toBeNull();
    },
  );

  test("shows as typed", async () => {
    await savePreset("{{count}} $t(x) <b>");

    expect(screen.getByText("{{count}} $t(x) <b>")).toBeOnTheScreen();
  });

  test.each(["{{count}} $t(x) <b>", "$t(common.ok) $& {{label}}"])(
    "%j stays as typed inside a sentence",
    async (label) => {
      await savePreset(label);

      expect(screen.getByLabelText(`Edit ${label}`)).toBeOnTheScreen();
    },
  );
});

describe("the preset editor", () => {
  test("asks before it discards typed text", async () => {
    await renderTarget();
    await pressControl("New preset");
    await enterText("Name", "Sunday");

    await pressButtons("Close", "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday");
  });

  test("renames a preset", async () => {
    await renderActivePreset();
    await pressControl("Edit Evening");

    await enterText("Name", " Night ");
    await pressControl("Save");

    expect(getPresetLabels()).toEqual([
      "Morning, 12 clicks",
      "Night, 8 clicks",
    ]);
  });

  test("saves one preset for a double tap on Save", async () => {
    await renderTarget();
    await pressControl("New preset");
    await enterText("Name", "Sunday");

    fireEvent.press(screen.getByLabelText("Save"));
    await pressControl("Save");

    expect(getPresetLabels()).toEqual(["Sunday, 10 clicks"]);
  });
});

describe("the active preset", () => {
  test("changes the target when it is edited", async () => {
    await renderActivePreset();
    await pressControl("Edit Morning");

    await enterText("Target", "14");
    await pressButtons("Save", "Done");

    expect(screen.getByLabelText("Morning, 14 clicks")).toBeOnTheScreen();
  });

  test("leaves the target when it is deleted", async () => {
    await renderActivePreset();

    await pressButtons("Edit Morning", "Delete preset", "Delete", "Done");

    expect(screen.getByLabelText("Target, 12 clicks")).toBeOnTheScreen();
  });

  test("is cleared by another target", async () => {
    await renderActivePreset();

    await pressButtons("Increase target", "Decrease target");

    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });
});

test("the accessibility action Move up reorders presets, across a relaunch", async () => {
  const services = await renderActivePreset();

  await runAccessibilityAction(
    screen.getByLabelText("Reorder Evening"),
    "moveUp",
  );
  await relaunchApp(services);
  await pressControl("0 of 12");

  expect(getPresetLabels()).toEqual([
    "Evening, 8 clicks",
    "Morning, 12 clicks",
  ]);
});
