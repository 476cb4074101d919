import { screen } from "@testing-library/react-native";

import {
  playClicks,
  playQuietRoom,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  openCounterLink,
  runAction,
  startListening,
} from "../support/app";
import { installFakeClock } from "../support/clock";

const QUIET_PEN = { peakDbfs: -45, intervalS: 0.4 };

installFakeClock();

async function dialCalibrationClicks(clickCount) {
  const services = await renderApp();
  await pressButtons("Settings", "Learn my pen, Not set");
  await startListening(services);
  await playClicks(services, clickCount, QUIET_PEN);
  return services;
}

async function learnQuietPen() {
  const services = await dialCalibrationClicks(10);
  await pressButtons("I have finished", "Yes, that was 10 clicks", "Done");
  return services;
}

test("a learned pen counts under the sensitivity's gate, after a relaunch too", async () => {
  const services = await relaunchApp(await learnQuietPen());

  await startListening(services);
  await playClicks(services, 6, QUIET_PEN);

  expect(screen.getByText("6 / 10")).toBeOnTheScreen();
});

test("asks for confirmation by itself after ten clicks and a pause", async () => {
  const services = await dialCalibrationClicks(10);

  await playQuietRoom(services, 2000);

  expect(screen.getByText("Yes, that was 10 clicks")).toBeOnTheScreen();
});

test("stores no profile without confirmation", async () => {
  const services = await dialCalibrationClicks(10);

  await pressControl("I have finished");
  await openCounterLink(services);

  expect(services.storage.writes).toEqual([]);
});

test.each([
  [7, "Too few clicks were heard"],
  [12, "Too many clicks were heard"],
])("%i clicks fail with the cause", async (clickCount, expectedText) => {
  await dialCalibrationClicks(clickCount);

  await pressControl("I have finished");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("says so when capture is interrupted", async () => {
  const { audioFrameSource } = await dialCalibrationClicks(3);

  await runAction(audioFrameSource.emitInterruption);

  expect(screen.getByText("Listening stopped")).toBeOnTheScreen();
});

test("the profile can be removed", async () => {
  const services = await learnQuietPen();

  await pressButtons("Learn my pen, Learned", "Forget my pen", "Forget");
  await openCounterLink(services);
  await pressControl("Settings");

  expect(screen.getByLabelText("Learn my pen, Not set")).toBeOnTheScreen();
});
