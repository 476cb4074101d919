import { createLinkedCompanion } from "../fakes/companion";
import { installFakeClock, MINUTE_MS } from "../support/clock";
import { renderClicks } from "../support/penSounds";
import {
  advanceTime,
  createServices,
  launchRuntime,
  startListening,
} from "../support/runtime";
import { buildSession } from "../support/storedData";

installFakeClock();

/** Returns a phone and a watch that agreed on `count`, and then lost their link. */
async function launchUnlinkedDevices(count) {
  const session = count > 0 ? buildSession({ count }) : null;
  const phone = await launchRuntime(createServices({ counter: { session } }));
  const { sharedStore } = phone.services;
  sharedStore.setReachable(false);
  await advanceTime(1000);

  async function restoreLink() {
    sharedStore.setReachable(true);
    await advanceTime();
  }

  return { phone, watch: createLinkedCompanion(sharedStore), restoreLink };
}

test("deltas to one session add up", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(3);
  watch.adjustCount(2);
  phone.actions.incrementCount();

  await restoreLink();

  expect(phone.getCount()).toBe(6);
});

test("a reset on the phone drops a later delta from the watch", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(3);
  phone.actions.resetCount();
  await advanceTime(1000);
  watch.adjustCount(1);

  await restoreLink();

  expect(phone.getCount()).toBe(0);
  expect(phone.getFinalCounts()).toEqual([3]);
});

test("a reset on the watch stops the phone's microphone", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(3);
  await startListening(phone);
  watch.resetCount();

  await restoreLink();

  expect(phone.services.audioFrameSource.getStreamCount()).toBe(0);
});

test("a late delta updates the History row of an expired session", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(3);
  watch.adjustCount(1);
  await advanceTime(30 * MINUTE_MS);

  await restoreLink();

  expect(phone.getFinalCounts()).toEqual([4]);
});

test("of two open sessions the newer wins, with a warning, and the older goes to History", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(0);
  phone.actions.incrementCount();
  await advanceTime(1000);
  watch.adjustCount(5);

  await restoreLink();

  expect(phone.getCount()).toBe(5);
  expect(phone.getWarnings()).toEqual(["syncConflict"]);
  expect(phone.getFinalCounts()).toEqual([1]);
});

test("a session that both microphones counted gets a warning", async () => {
  const { phone, watch, restoreLink } = await launchUnlinkedDevices(3);
  await startListening(phone);
  phone.services.audioFrameSource.playSamples(renderClicks(2));
  watch.adjustCount(2, "mic");

  await restoreLink();

  expect(phone.getWarnings()).toEqual(["syncConflict"]);
});
