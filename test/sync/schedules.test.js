import * as fc from "fast-check";

import { installFakeClock, MINUTE_MS } from "../support/clock";
import { COMPANION_NAMES, createSimulation } from "./simulation";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);

// With these steps alone, no rule may discard a click.
const LOSSLESS_STEP_WEIGHTS = {
  clickOnPhone: 6,
  clickOnCompanion: 12,
  advanceClock: 5,
  sendSnapshot: 4,
  deliverMessage: 12,
  exchangeMessages: 6,
  restartPhone: 2,
  restartCompanion: 1,
  reinstallCompanion: 1,
};

const ALL_STEP_WEIGHTS = {
  ...LOSSLESS_STEP_WEIGHTS,
  decrementOnPhone: 2,
  decrementOnCompanion: 2,
  resetOnPhone: 2,
  resetOnWatch: 2,
  toggleHistory: 1,
  reinstallPhone: 1,
};

installFakeClock();

function checkSchedules(stepWeights, checkOutcome) {
  const stepNames = Object.entries(stepWeights).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  );
  const step = fc.record({
    name: fc.constantFrom(...stepNames),
    device: fc.constantFrom(...COMPANION_NAMES),
    index: fc.nat(100),
    durationMs: fc.constantFrom(
      500,
      20_000,
      5 * MINUTE_MS,
      9.75 * MINUTE_MS,
      11 * MINUTE_MS,
    ),
  });
  const property = fc.asyncProperty(
    fc.constantFrom(0, -30_000, 30_000),
    fc.array(step, { maxLength: 40, size: "max" }),
    async (watchClockOffsetMs, schedule) => {
      const simulation = await createSimulation(watchClockOffsetMs);
      checkOutcome(await simulation.runSchedule(schedule));
    },
  );
  return fc.assert(property, { seed: 1, numRuns: SCHEDULE_COUNT });
}

test("the devices converge, with nothing left pending", () =>
  checkSchedules(ALL_STEP_WEIGHTS, ({ phone, companions }) => {
    for (const companion of companions) {
      expect(companion.getDisplay()).toMatchObject({
        count: phone.getCount(),
        warnings: phone.getWarnings(),
      });
      expect(companion.getQueue()).toEqual([]);
    }
    expect(phone.services.sharedStore.batchesById.size).toBe(0);
  }));

test("no click is applied twice", () =>
  checkSchedules(ALL_STEP_WEIGHTS, ({ sessions }) => {
    for (const { appliedClickCount, deliveredClickCount } of sessions) {
      expect(appliedClickCount).toBeLessThanOrEqual(deliveredClickCount);
    }
  }));

test("every delivered click is applied", () =>
  checkSchedules(LOSSLESS_STEP_WEIGHTS, ({ sessions }) => {
    for (const { appliedClickCount, deliveredClickCount } of sessions) {
      expect(appliedClickCount).toBe(deliveredClickCount);
    }
  }));

test("a session that was reset never opens again", () =>
  checkSchedules(ALL_STEP_WEIGHTS, ({ reopenedSessionIds }) => {
    expect(reopenedSessionIds).toEqual([]);
  }));
