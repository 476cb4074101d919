import uuid from "react-native-uuid";

import { projectDisplay } from "../fakes/companion";
import mergeVectors from "../fixtures/sync/mergeVectors.json";
import snapshotCount3 from "../fixtures/sync/snapshotCount3.json";
import snapshotTarget8 from "../fixtures/sync/snapshotTarget8.json";
import { installFakeClock, shiftClock } from "../support/clock";
import {
  createServices,
  launchRuntime,
  waitUntilSettled,
} from "../support/runtime";

// The Swift and Kotlin tests read the same fixtures.

installFakeClock();

test.each(mergeVectors)(
  "the merge $name",
  ({ snapshot, operations, now, expected }) => {
    expect(projectDisplay(snapshot, operations, Date.parse(now))).toEqual(
      expected,
    );
  },
);

test("the phone writes the snapshot fixture for a target of 8", async () => {
  const { services } = await launchRuntime(
    createServices({ counter: { target: 8 } }),
  );

  expect(services.sharedStore.getDeliveredSnapshot()).toEqual(snapshotTarget8);
});

test("the phone writes the snapshot fixture for a count of 3", async () => {
  jest.spyOn(uuid, "v4").mockReturnValueOnce(snapshotCount3.sessionId);
  shiftClock(-1000);
  const { services, actions } = await launchRuntime();
  shiftClock(1000);

  for (let index = 0; index < 3; index++) actions.incrementCount();
  await waitUntilSettled();

  expect(services.sharedStore.getDeliveredSnapshot()).toEqual(snapshotCount3);
});
