import uuid from "react-native-uuid";

import { expireSession } from "../counter/counter";
import { formatTimestamp } from "../counter/timestamps";

const createId = () => uuid.v4();

/** Stores the result of the pure function `rule(counter, { nowMs, createId })`, if it changed anything. */
export function applyCounterRule(stores, rule) {
  const nowMs = Date.now();
  const counter = stores.counter.getState();
  const changedCounter = rule(counter, { nowMs, createId });
  if (changedCounter === counter) return;
  stores.counter.setState(
    { ...changedCounter, updatedAt: formatTimestamp(nowMs) },
    true,
  );
}

export function applySessionExpiry(stores) {
  applyCounterRule(stores, (counter, { nowMs }) =>
    expireSession(counter, nowMs),
  );
}

/** Timers do not run in a suspended app, so every change on the phone checks expiry first. */
export function updateCounter(stores, rule) {
  applySessionExpiry(stores);
  applyCounterRule(stores, rule);
}
