import { createRuntime } from "../../store/runtime";
import { createFakeServices } from "../fakes/services";
import formatVersion1 from "../fixtures/storage/formatVersion1.json";
import { installFakeClock } from "../support/clock";
import { advanceTime } from "../support/runtime";

const STORE_NAMES = ["counter", "settings", "presets", "history"];

installFakeClock();

function getFixture(name) {
  return formatVersion1[`pentally.${name}`];
}

/** Loads the version 1 fixture, with the stored text of some stores replaced. */
async function loadRuntime(textsByName = {}) {
  const services = createFakeServices();
  for (const name of STORE_NAMES) {
    services.storage.values.set(
      `pentally.${name}`,
      textsByName[name] ?? JSON.stringify(getFixture(name)),
    );
  }
  const runtime = createRuntime(services);
  await runtime.load();
  return runtime;
}

test.each(STORE_NAMES)("format version 1 opens whole: %s", async (name) => {
  const { stores } = await loadRuntime();

  expect(stores[name].getState()).toEqual(getFixture(name).state);
  expect(stores.storageStatus.getState().unreadableNames).toEqual([]);
});

describe.each([
  ["empty", ""],
  ["truncated", JSON.stringify(getFixture("presets")).slice(0, -20)],
  ["not an object", "null"],
  ["wrong-typed", '{"version":1,"state":{"presets":7}}'],
  [
    "of a newer version",
    JSON.stringify({ ...getFixture("presets"), version: 2 }),
  ],
])("a value that is %s", (_kind, text) => {
  test("is reported", async () => {
    const { stores } = await loadRuntime({ presets: text });

    expect(stores.storageStatus.getState().unreadableNames).toEqual([
      "presets",
    ]);
  });

  test("is set aside before it is overwritten", async () => {
    const { actions, services } = await loadRuntime({ presets: text });

    actions.createPreset({ label: "Morning", target: 12 });
    await advanceTime();

    expect(services.storage.values.get("pentally.presets.unreadable")).toBe(
      `${text}\n`,
    );
  });
});

test("a truncated list keeps its complete records", async () => {
  const { stores } = await loadRuntime({
    presets: JSON.stringify(getFixture("presets")).slice(0, -20),
  });

  expect(stores.presets.getState().presets).toMatchObject([
    { label: "Manhã ☀️" },
  ]);
});

test("a wrong-typed field leaves the other fields", async () => {
  const state = { ...getFixture("settings").state, sensitivity: 3 };

  const { stores } = await loadRuntime({
    settings: JSON.stringify({ version: 1, state }),
  });

  expect(stores.settings.getState()).toEqual({
    ...state,
    sensitivity: "normal",
  });
});

test("no truncation of the counter yields a target or a session that was not stored", async () => {
  const text = JSON.stringify(getFixture("counter"));

  for (let length = 0; length < text.length; length++) {
    const { stores } = await loadRuntime({ counter: text.slice(0, length) });

    const { target, session } = stores.counter.getState();
    expect([10, 18]).toContain(target);
    expect([null, getFixture("counter").state.session]).toContainEqual(session);
  }
});
