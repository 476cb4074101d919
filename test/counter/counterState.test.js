import { getCounterState } from "../../counter/counterState";

test.each([
  [0, "idle", "idle"],
  [4, "starting", "paused"],
  [4, "listening", "listening"],
  [4, "unavailable", "paused"],
  [4, "denied", "micDenied"],
  [5, "paused", "reached"],
  [6, "listening", "reached"],
])(
  "count %i of 5 with capture %s is %s",
  (count, captureStatus, expectedState) => {
    expect(getCounterState({ count, target: 5, captureStatus })).toBe(
      expectedState,
    );
  },
);
