import * as fc from "fast-check";

import { createLinkedCompanion } from "../fakes/companion";
import {
  cancelTimers,
  installFakeClock,
  MINUTE_MS,
  shiftClock,
} from "../support/clock";
import { renderClicks, renderWarmUp } from "../support/penSounds";
import {
  advanceTime,
  copyPersistedData,
  launchRuntime,
  waitUntilSettled,
} from "../support/runtime";

const QUIET_SAMPLES = renderWarmUp();
const TWO_CLICKS = renderClicks(2);

installFakeClock();

/** The counter's rules in their plainest form. */
function createModel() {
  const model = {
    count: 0,
    target: 10,
    finalCounts: [],
    isListening: false,
    keepHistory: true,
    hasSession: false,
    idleMinutes: 0,

    addToCount(delta) {
      if (model.count + delta < 0) return;
      Object.assign(model, {
        count: model.count + delta,
        hasSession: true,
        idleMinutes: 0,
      });
    },
    closeSession() {
      if (!model.hasSession) return;
      if (model.keepHistory && model.count > 0)
        model.finalCounts.unshift(model.count);
      Object.assign(model, { count: 0, hasSession: false, isListening: false });
    },
  };
  return model;
}

function createWatch({ services }) {
  return createLinkedCompanion(services.sharedStore, {
    deviceId: `watch-${Date.now()}`,
  });
}

// Each event acts on the phone and makes the expected change to the model. `relaunch` returns the new phone.
const EVENTS = {
  pressPlus(model, { actions }) {
    actions.incrementCount();
    model.addToCount(1);
  },
  pressMinus(model, { actions }) {
    actions.decrementCount();
    model.addToCount(-1);
  },
  pressReset(model, { actions }) {
    if (model.hasSession) actions.resetCount();
    model.closeSession();
  },
  async pressStart(model, { actions, services }) {
    actions.startListening();
    await advanceTime();
    services.audioFrameSource.playSamples(QUIET_SAMPLES);
    model.isListening = true;
  },
  async pressStartWhileBusy(_model, { actions, services }) {
    services.audioFrameSource.isBusy = true;
    actions.startListening();
    await advanceTime();
    services.audioFrameSource.isBusy = false;
  },
  pressPause(model, { actions }) {
    actions.pauseListening();
    model.isListening = false;
  },
  changeTarget(model, { actions }) {
    model.target = (model.target % 7) + 1;
    actions.setTarget(model.target);
  },
  toggleHistory(model, { actions }) {
    model.keepHistory = !model.keepHistory;
    actions.updateSettings({ keepHistory: model.keepHistory });
  },
  dialPen(model, { services }) {
    services.audioFrameSource.playSamples(TWO_CLICKS);
    if (model.isListening) model.addToCount(2);
  },
  interruptCapture(model, { services }) {
    services.audioFrameSource.emitInterruption();
    model.isListening = false;
  },
  async suspendApp(model, { services }) {
    services.appState.changeState("background");
    await advanceTime();
    shiftClock(6 * MINUTE_MS);
    services.appState.changeState("active");
    model.isListening = false;
    model.idleMinutes += 6;
    if (model.idleMinutes >= 10) model.closeSession();
  },
  relaunch(model, { services }) {
    cancelTimers();
    model.isListening = false;
    return launchRuntime(copyPersistedData(services));
  },
  turnCrown(model, phone) {
    createWatch(phone).adjustCount(1);
    model.addToCount(1);
  },
  resetOnWatch(model, phone) {
    if (model.hasSession) createWatch(phone).resetCount();
    model.closeSession();
  },
};

test("the store follows the model through random user, microphone, lifecycle and sync events", async () => {
  const eventNames = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    maxLength: 50,
    size: "max",
  });

  const property = fc.asyncProperty(eventNames, async (names) => {
    cancelTimers();
    const model = createModel();
    let phone = await launchRuntime();

    for (const name of names) {
      phone = (await EVENTS[name](model, phone)) ?? phone;
      await waitUntilSettled();
      const { audioFrameSource, sharedStore } = phone.services;
      audioFrameSource.playSamples(QUIET_SAMPLES.slice(0, 1024));

      const { count, target, finalCounts, isListening } = model;
      expect(phone.getCount()).toBe(count);
      expect(phone.getFinalCounts()).toEqual(finalCounts);
      expect(phone.getCaptureStatus() === "listening").toBe(isListening);
      expect(audioFrameSource.getStreamCount()).toBe(Number(isListening));
      expect(sharedStore.getDeliveredSnapshot()).toMatchObject({
        count,
        target,
      });
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
