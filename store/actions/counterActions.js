import {
  changeCount,
  changeTarget,
  getCount,
  getWarnings,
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
    const hasReachedTarget = delta > 0 && count === counter.target;
    if (count === previousCount) haptics.playLimit();
    else if (!hasReachedTarget) haptics.playTick();
    else if (getWarnings(counter).length > 0) haptics.playWarning();
    else haptics.playReached();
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
