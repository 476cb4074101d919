import { isSessionExpired } from "../../counter/session";
import { createFakeCompanion } from "../fakes/companion";
import { cancelTimers, MINUTE_MS, START_TIME_MS } from "../support/clock";
import {
  advanceTime,
  copyPersistedData,
  createServices,
  launchRuntime,
  waitUntilSettled,
} from "../support/runtime";

export const COMPANION_NAMES = ["watch", "widget"];

const EXCHANGE_STEPS = COMPANION_NAMES.map((device) => ({
  name: "exchangeMessages",
  device,
}));

/** Each device expires a session by its own clock, so around that moment they differ by design. */
function isCloseToExpiry(session) {
  return session !== null && isSessionExpired(session, Date.now() + MINUTE_MS);
}

/** What has reached one installation of the phone app, recorded apart from the code under test. */
function createInputLog() {
  return {
    clickIdsBySessionId: new Map(),
    resetSessionIds: new Set(),
  };
}

/** A phone, a watch and a widget, with a network in which a message arrives only when a step delivers it. */
export async function createSimulation(watchClockOffsetMs) {
  cancelTimers();
  jest.setSystemTime(START_TIME_MS);

  const companions = {};
  const messages = [];
  const startedSessionIds = new Set();
  const reopenedSessionIds = new Set();
  let inheritedSessionIds = new Set();
  let phone = await launchRuntime();
  let inputLog = createInputLog();
  let lastId = 0;

  const getOpenSession = () => phone.stores.counter.getState().session;

  function installCompanion(device) {
    companions[device] = createFakeCompanion({
      device,
      deviceId: `${device}-${++lastId}`,
      clockOffsetMs: device === "watch" ? watchClockOffsetMs : 0,
    });
  }

  function logClick(sessionId, clickId) {
    const clickIds = inputLog.clickIdsBySessionId.get(sessionId) ?? new Set();
    inputLog.clickIdsBySessionId.set(sessionId, clickIds.add(clickId));
  }

  function deliverBatch(operations) {
    for (const {
      type,
      source,
      sessionId,
      deviceId,
      sequenceNumber,
    } of operations) {
      if (source === "mic")
        logClick(sessionId, `${deviceId}/${sequenceNumber}`);
      if (type === "reset") inputLog.resetSessionIds.add(sessionId);
    }
    phone.services.sharedStore.sendBatch(operations);
  }

  function sendBatch(device) {
    const operations = companions[device].getQueue();
    messages.push(() => deliverBatch(operations));
  }

  function sendSnapshot(device) {
    const snapshot = phone.services.sharedStore.getDeliveredSnapshot();
    messages.push(() => companions[device].receiveSnapshot(snapshot));
  }

  async function exchangeMessages(device) {
    deliverBatch(companions[device].getQueue());
    await waitUntilSettled();
    companions[device].receiveSnapshot(
      phone.services.sharedStore.getDeliveredSnapshot(),
    );
  }

  async function replacePhone(services) {
    cancelTimers();
    phone = await launchRuntime(services);
  }

  // Clicks have the source "mic" and minus has "manual", so `micClicks` counts the applied clicks exactly.
  const steps = {
    clickOnPhone() {
      phone.actions.countClick();
      startedSessionIds.add(getOpenSession().id);
      logClick(getOpenSession().id, `phone/${++lastId}`);
    },
    decrementOnPhone: () => phone.actions.decrementCount(),
    resetOnPhone() {
      if (!getOpenSession()) return;
      inputLog.resetSessionIds.add(getOpenSession().id);
      phone.actions.resetCount();
    },
    clickOnCompanion({ device }) {
      startedSessionIds.add(companions[device].adjustCount(1, "mic").sessionId);
      sendBatch(device);
    },
    decrementOnCompanion({ device }) {
      companions[device].adjustCount(-1);
      sendBatch(device);
    },
    resetOnWatch() {
      companions.watch.resetCount();
      sendBatch("watch");
    },
    toggleHistory() {
      const { keepHistory } = phone.stores.settings.getState();
      phone.actions.updateSettings({ keepHistory: !keepHistory });
    },
    advanceClock: ({ durationMs }) => advanceTime(durationMs),

    sendSnapshot: ({ device }) => sendSnapshot(device),
    exchangeMessages: ({ device }) => exchangeMessages(device),
    // Any message, however old, and it stays deliverable: this delays, reorders and repeats. The rest are dropped.
    deliverMessage: ({ index }) => messages[index % messages.length]?.(),

    restartPhone: () => replacePhone(copyPersistedData(phone.services)),
    restartCompanion({ device }) {
      companions[device] = companions[device].relaunch();
      sendBatch(device);
    },
    reinstallPhone() {
      inputLog = createInputLog();
      inheritedSessionIds = new Set(startedSessionIds);
      return replacePhone(createServices());
    },
    reinstallCompanion: ({ device }) => installCompanion(device),
  };

  async function runStep(step) {
    await steps[step.name](step);
    await advanceTime(1);
    const sessionId = getOpenSession()?.id;
    // A new installation skips a repeat of a reset that the one before it acknowledged.
    if (
      inputLog.resetSessionIds.has(sessionId) &&
      !inheritedSessionIds.has(sessionId)
    )
      reopenedSessionIds.add(sessionId);
  }

  function describeSessions() {
    const storedSessions = [
      getOpenSession(),
      ...phone.stores.history.getState().entries,
    ];
    return [...inputLog.clickIdsBySessionId].map(([id, clickIds]) => ({
      deliveredClickCount: clickIds.size,
      appliedClickCount: storedSessions
        .filter((session) => session?.id === id)
        .reduce((sum, { micClicks }) => sum + micClicks, 0),
    }));
  }

  COMPANION_NAMES.forEach(installCompanion);

  return {
    /** Runs `schedule`, then lets the link work until nothing is pending, and returns the outcome. */
    async runSchedule(schedule) {
      for (const step of [...schedule, ...EXCHANGE_STEPS]) await runStep(step);
      if (isCloseToExpiry(getOpenSession())) await advanceTime(MINUTE_MS);
      for (const step of EXCHANGE_STEPS) await runStep(step);

      return {
        phone,
        companions: Object.values(companions),
        sessions: describeSessions(),
        reopenedSessionIds: [...reopenedSessionIds],
      };
    },
  };
}
