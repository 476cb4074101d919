import {
  changeCount,
  changeTarget,
  getCount,
  raiseWarning,
  resetCounter,
} from "../../counter/counter";
import {
  applyCounterRule,
  applySessionExpiry,
  updateCounter,
} from "../updateCounter";

export function createCounterActions({ stores, haptics }) {
  function adjustCount(delta, source) {
    applySessionExpiry(stores);
    const previousCount = getCount(stores.counter.getState());
    applyCounterRule(stores, (counter, context) =>
      changeCount(counter, { ...context, delta, source }),
    );

    const counter = stores.counter.getState();
    const count = getCount(counter);
    if (count === previousCount) haptics.playLimit();
    else if (delta > 0 && count === counter.target) haptics.playReached();
    else haptics.playTick();
  }

  return {
    countClick: () => adjustCount(1, "mic"),
    incrementCount: () => adjustCount(1, "manual"),
    decrementCount: () => adjustCount(-1, "manual"),

    reportWarning(warning) {
      updateCounter(stores, (counter, context) =>
        raiseWarning(counter, { ...context, warning }),
      );
    },

    resetCount() {
      updateCounter(stores, (counter, { nowMs }) =>
        resetCounter(counter, nowMs),
      );
    },

    setTarget(target) {
      updateCounter(stores, (counter) => changeTarget(counter, target));
    },
  };
}
