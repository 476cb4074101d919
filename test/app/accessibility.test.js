import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";

import { pressButtons, renderCounter } from "../support/app";
import { installFakeClock } from "../support/clock";
import { buildEntries, buildPresets } from "../support/storedData";

const HANDLER_NAMES = [
  "onClick",
  "onPress",
  "onChange",
  "onChangeText",
  "onAccessibilityAction",
];

installFakeClock();

function listControls() {
  return screen.root
    .findAll(
      (element) =>
        typeof element.type === "string" &&
        HANDLER_NAMES.some((name) => element.props[name]),
    )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ type, props }) => ({
      // The platform gives a text field its role.
      role: type === "TextInput" ? "textbox" : props.role,
      label: props.accessibilityLabel ?? props["aria-label"],
    }));
}

test.each([
  {
    name: "the first-run notice",
    buttonNames: [],
    settings: { disclaimerAcceptedAt: null },
  },
  { name: "Counter", buttonNames: [] },
  { name: "the reset dialog", buttonNames: ["Reset"] },
  { name: "Target", buttonNames: ["Target, 10 clicks"] },
  {
    name: "the preset editor",
    buttonNames: ["Target, 10 clicks", "Edit Morning"],
  },
  { name: "History", buttonNames: ["History"] },
  { name: "Settings", buttonNames: ["Settings"] },
  { name: "Test microphone", buttonNames: ["Settings", "Test microphone"] },
  { name: "Learn my pen", buttonNames: ["Settings", "Learn my pen, Not set"] },
  {
    name: "Learn my pen, listening",
    buttonNames: ["Settings", "Learn my pen, Not set", "Start"],
  },
  { name: "Language", buttonNames: ["Settings", "Language, System"] },
  { name: "About", buttonNames: ["Settings", "About and notice"] },
  {
    name: "Licences",
    buttonNames: ["Settings", "About and notice", "Licences"],
  },
])(
  "every control of $name has a role and a label",
  async ({ buttonNames, settings }) => {
    await renderCounter({
      count: 3,
      warnings: ["lowSignalLevel"],
      presets: buildPresets({ Morning: 12, Evening: 8 }),
      entries: buildEntries(2),
      settings,
    });

    await pressButtons(...buttonNames);

    const controls = listControls();
    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

test("the ring's label says when the count may be wrong", async () => {
  await renderCounter({ count: 3, warnings: ["highClickRate"] });

  expect(screen.getByLabelText("3 of 10, May be wrong")).toBeOnTheScreen();
});
