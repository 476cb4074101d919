import { createFakeCompanion, createLinkedCompanion } from "../fakes/companion";
import {
  installFakeClock,
  MINUTE_MS,
  shiftClock,
  START_TIME,
} from "../support/clock";
import {
  advanceTime,
  createServices,
  launchRuntime,
  waitUntilSettled,
} from "../support/runtime";

installFakeClock();

describe("operations", () => {
  test("wait while the phone is unreachable and apply afterwards", async () => {
    const phone = await launchRuntime();
    const { sharedStore } = phone.services;
    const watch = createLinkedCompanion(sharedStore);
    sharedStore.setReachable(false);
    watch.adjustCount(1);
    watch.adjustCount(1);
    await advanceTime();
    expect(phone.getCount()).toBe(0);

    sharedStore.setReachable(true);
    await advanceTime();

    expect(phone.getCount()).toBe(2);
  });

  test("that arrived while the app was closed apply on its next start", async () => {
    const services = createServices();
    createLinkedCompanion(services.sharedStore).adjustCount(3);

    const phone = await launchRuntime(services);

    expect(phone.getCount()).toBe(3);
  });

  test("from an hour ago go to History under their own time", async () => {
    const services = createServices();
    createLinkedCompanion(services.sharedStore).adjustCount(3);
    shiftClock(60 * MINUTE_MS);

    const phone = await launchRuntime(services);

    expect(phone.getCount()).toBe(0);
    expect(phone.stores.history.getState().entries).toMatchObject([
      { finalCount: 3, endedAt: START_TIME, device: "watch" },
    ]);
  });

  test("after a malformed one still apply", async () => {
    const phone = await launchRuntime();
    const watch = createFakeCompanion();
    const malformedOperation = { ...watch.adjustCount(1), delta: "many" };

    phone.services.sharedStore.sendBatch([
      null,
      7,
      malformedOperation,
      watch.adjustCount(2),
    ]);
    await advanceTime();

    expect(phone.getCount()).toBe(2);
  });

  test("stay on disk and unacknowledged until the count is stored", async () => {
    const { services } = await launchRuntime();
    services.storage.canWrite = false;

    createLinkedCompanion(services.sharedStore).adjustCount(1);
    await advanceTime(MINUTE_MS);

    expect(await services.sharedStore.readBatches()).toHaveLength(1);
    expect(
      services.sharedStore.getDeliveredSnapshot().acknowledgedSequenceNumbers,
    ).toEqual({});
  });
});

describe("snapshots", () => {
  test("are coalesced during a burst of clicks", async () => {
    const { services, actions } = await launchRuntime();

    for (let index = 0; index < 14; index++) {
      actions.incrementCount();
      await advanceTime(70);
    }
    await waitUntilSettled();

    expect(services.sharedStore.snapshots.map(({ count }) => count)).toEqual([
      0, 6, 12, 14,
    ]);
  });

  test("are flushed on background", async () => {
    const { services, actions } = await launchRuntime();
    actions.incrementCount();

    services.appState.changeState("background");
    await advanceTime();

    expect(services.sharedStore.getDeliveredSnapshot().count).toBe(1);
  });

  test("stay newer when the phone's clock moves back", async () => {
    const { services, actions } = await launchRuntime();
    const watch = createLinkedCompanion(services.sharedStore);
    watch.getDisplay();
    shiftClock(-5 * MINUTE_MS);

    actions.incrementCount();
    await waitUntilSettled();

    expect(watch.getDisplay().count).toBe(1);
  });

  test("replace a malformed one", async () => {
    const services = createServices();
    await services.sharedStore.write({ count: "many", updatedAt: 7 });

    await launchRuntime(services);

    expect(services.sharedStore.getDeliveredSnapshot()).toMatchObject({
      count: 0,
      updatedAt: START_TIME,
    });
  });

  test("carry the settings that the companions follow", async () => {
    const { services, actions } = await launchRuntime();
    const settings = { language: "ar", sensitivity: "high", haptics: false };

    actions.updateSettings(settings);
    await waitUntilSettled();

    expect(services.sharedStore.getDeliveredSnapshot()).toMatchObject(settings);
  });
});
