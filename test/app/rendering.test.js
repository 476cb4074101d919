import { playClicks, playQuietRoom, waitForTime } from "../support/app";
import { installFakeClock } from "../support/clock";
import { renderProfiledApp } from "../support/profiledApp";

installFakeClock();

test("frames without a click cause no React commit", async () => {
  const { services, getCommitCount } = await renderProfiledApp();

  await playQuietRoom(services, 2000);

  expect(getCommitCount()).toBe(0);
});

test("a click causes one React commit, its writes included", async () => {
  const { services, getCommitCount } = await renderProfiledApp();

  await playClicks(services, 1);
  await waitForTime(500);

  expect(getCommitCount()).toBe(1);
});
