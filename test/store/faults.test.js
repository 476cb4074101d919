import { createLinkedCompanion } from "../fakes/companion";
import { installFakeClock, MINUTE_MS, shiftClock } from "../support/clock";
import { renderClicks, renderWarmUp } from "../support/penSounds";
import {
  advanceTime,
  copyPersistedData,
  createServices,
  launchRuntime,
  startListening,
  waitUntilSettled,
} from "../support/runtime";
import { buildEntries, buildSession } from "../support/storedData";

installFakeClock();

function launchWithCount(count) {
  return launchRuntime(
    createServices({ counter: { session: buildSession({ count }) } }),
  );
}

describe("a kill between any two writes", () => {
  /** Runs `action`, and returns what a relaunch shows after a kill just before each of its writes and after the last. */
  async function getOutcomesAfterKill({ services }, action) {
    const checkpoints = [];
    const writeMethods = [
      [services.storage, "setItem"],
      [services.sharedStore, "write"],
      [services.sharedStore, "deleteBatches"],
    ];
    for (const [service, methodName] of writeMethods) {
      const write = service[methodName];
      service[methodName] = (...writeArguments) => {
        checkpoints.push(copyPersistedData(services));
        return write(...writeArguments);
      };
    }
    await action();
    await waitUntilSettled();

    const outcomes = new Set();
    for (const checkpoint of [...checkpoints, copyPersistedData(services)]) {
      const phone = await launchRuntime(checkpoint);
      outcomes.add(
        `count ${phone.getCount()}, history [${phone.getFinalCounts()}]`,
      );
    }
    return [...outcomes];
  }

  test("of a reset keeps the session exactly once", async () => {
    const phone = await launchWithCount(3);

    expect(await getOutcomesAfterKill(phone, phone.actions.resetCount)).toEqual(
      ["count 3, history []", "count 0, history [3]"],
    );
  });

  test("of an expiry keeps the session exactly once", async () => {
    const phone = await launchWithCount(3);

    expect(
      await getOutcomesAfterKill(phone, () => advanceTime(10 * MINUTE_MS)),
    ).toEqual(["count 0, history [3]"]);
  });

  test("of a sync applies each operation exactly once", async () => {
    const phone = await launchWithCount(3);
    const watch = createLinkedCompanion(phone.services.sharedStore);

    const outcomes = await getOutcomesAfterKill(phone, () => {
      watch.adjustCount(1);
      watch.resetCount();
      watch.adjustCount(2);
    });

    expect(outcomes).toEqual(["count 2, history [4]"]);
  });
});

test("a click writes the counter's key only", async () => {
  const phone = await launchRuntime(
    createServices({ entries: buildEntries(3) }),
  );
  const { storage, audioFrameSource } = phone.services;
  await startListening(phone);

  audioFrameSource.playSamples(renderClicks(1));
  await advanceTime();

  expect(storage.writes.map(({ key }) => key)).toEqual(["pentally.counter"]);
});

describe("a clock change", () => {
  test.each([-5, 5])("of %i minutes keeps the session", async (minutes) => {
    const phone = await launchWithCount(3);
    shiftClock(minutes * MINUTE_MS);

    phone.actions.incrementCount();

    expect(phone.getCount()).toBe(4);
  });

  test.each([-60, 60])(
    "of %i minutes moves the session to History",
    async (minutes) => {
      const phone = await launchWithCount(3);
      shiftClock(minutes * MINUTE_MS);

      phone.services.appState.changeState("active");
      await advanceTime();

      expect(phone.getFinalCounts()).toEqual([3]);
    },
  );

  test("during dialling stops listening instead of counting again from 1", async () => {
    const phone = await launchWithCount(3);
    await startListening(phone);
    shiftClock(60 * MINUTE_MS);

    phone.services.audioFrameSource.playSamples(renderClicks(2));

    expect(phone.getCount()).toBe(0);
    expect(phone.getWarnings()).toEqual(["interrupted"]);
  });
});

describe("the microphone", () => {
  test("is never open twice in 1,000 quick Start and Pause taps, and ends closed", async () => {
    const { actions, services } = await launchRuntime();

    for (let tapIndex = 0; tapIndex < 1000; tapIndex++) {
      if (tapIndex % 2 === 0) actions.startListening();
      else actions.pauseListening();
      // A varying number of microtasks lands the next tap on each stage of a pending start or stop.
      for (let index = 0; index < tapIndex % 23; index++) await null;
    }
    await advanceTime();

    expect(services.audioFrameSource.maxStreamCount).toBe(1);
    expect(services.audioFrameSource.getStreamCount()).toBe(0);
  });

  test("closes after a Pause that came while it was opening", async () => {
    const { actions, services } = await launchRuntime();
    services.audioFrameSource.isBusy = new Promise((resolve) =>
      setTimeout(resolve, 300, false),
    );
    actions.startListening();
    await advanceTime(100);

    actions.pauseListening();
    await advanceTime(300);

    expect(services.audioFrameSource.maxStreamCount).toBe(1);
    expect(services.audioFrameSource.getStreamCount()).toBe(0);
  });

  test("closes after 10 minutes without a click", async () => {
    const phone = await launchRuntime();
    const quietFrame = renderWarmUp().slice(0, 1024);
    await startListening(phone);

    for (let elapsedMs = 0; elapsedMs < 10 * MINUTE_MS; elapsedMs += 500) {
      expect(phone.getCaptureStatus()).toBe("listening");
      phone.services.audioFrameSource.playSamples(quietFrame);
      await advanceTime(500);
    }

    expect(phone.services.audioFrameSource.getStreamCount()).toBe(0);
  });
});
