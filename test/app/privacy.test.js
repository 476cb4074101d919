import { screen } from "@testing-library/react-native";

import { playInRealTime, renderListeningApp } from "../support/app";
import { installFakeClock } from "../support/clock";
import { renderClicks } from "../support/penSounds";

installFakeClock();

/** Returns the dotted path of every leaf of `value`, list items included. */
function listFieldPaths(value) {
  return Object.entries(value).flatMap(([name, child]) => {
    const childPaths =
      typeof child === "object" ? listFieldPaths(child ?? {}) : [];
    return childPaths.length > 0
      ? childPaths.map((childPath) => `${name}.${childPath}`)
      : [name];
  });
}

async function listenForOneMinute() {
  const services = await renderListeningApp({ target: 60 });
  await playInRealTime(
    services,
    renderClicks(60, { intervalS: 1, durationS: 60 }),
  );
  expect(screen.getByText("60 / 60")).toBeOnTheScreen();
  return services;
}

test("a minute of listening gives storage only the documented fields", async () => {
  const { storage } = await listenForOneMinute();

  const fieldPaths = storage.writes.flatMap(({ value }) =>
    listFieldPaths(JSON.parse(value)),
  );

  expect(new Set(fieldPaths)).toEqual(
    new Set([
      "version",
      "state.target",
      "state.activePresetId",
      "state.lastSource",
      "state.updatedAt",
      "state.lastResetAt",
      "state.acknowledgedSequenceNumbers",
      "state.pendingEntries",
      "state.closedSessions",
      "state.session.id",
      "state.session.startedAt",
      "state.session.lastChangedAt",
      "state.session.lastPhoneClickAt",
      "state.session.count",
      "state.session.micClicks",
      "state.session.manualAdjust",
      "state.session.hasManualInput",
      "state.session.device",
      "state.session.warnings",
    ]),
  );
});

test("a minute of listening gives the shared store only the documented fields", async () => {
  const { sharedStore } = await listenForOneMinute();

  expect(new Set(sharedStore.snapshots.flatMap(listFieldPaths))).toEqual(
    new Set([
      "formatVersion",
      "count",
      "target",
      "state",
      "updatedAt",
      "sessionId",
      "lastChangedAt",
      "warnings",
      "closedSessionIds",
      "lastResetAt",
      "acknowledgedSequenceNumbers",
      "listeningDevice",
      "language",
      "sensitivity",
      "haptics",
    ]),
  );
});
