import { screen } from "@testing-library/react-native";

import {
  playClicks,
  playSamples,
  pressButtons,
  pressControl,
  renderApp,
  renderCounter,
  openCounterLink,
} from "../support/app";
import { renderNoise } from "../support/audio/synthesis";
import { installFakeClock } from "../support/clock";
import { renderWarmUp } from "../support/penSounds";

installFakeClock();

async function renderMicrophoneTest() {
  const services = await renderCounter({ count: 2 });
  await pressButtons("Settings", "Test microphone");
  await playSamples(services, renderWarmUp());
  return services;
}

test("shows how many clicks it heard", async () => {
  const services = await renderMicrophoneTest();

  await playClicks(services, 3);

  expect(screen.getByText("3")).toBeOnTheScreen();
});

test("stores nothing and leaves the count alone", async () => {
  const services = await renderMicrophoneTest();

  await playClicks(services, 3);
  await openCounterLink(services);

  expect(services.storage.writes).toEqual([]);
  expect(screen.getByText("2 / 10")).toBeOnTheScreen();
});

test("closes the microphone with the screen", async () => {
  const services = await renderMicrophoneTest();

  await openCounterLink(services);

  expect(services.audioFrameSource.getStreamCount()).toBe(0);
});

test("applies another sensitivity at once", async () => {
  const services = await renderMicrophoneTest();

  await pressControl("High", "radio");
  await playSamples(services, renderWarmUp());
  await playClicks(services, 3, { peakDbfs: -40 });

  expect(screen.getByText("3")).toBeOnTheScreen();
});

test("says when the room is too noisy", async () => {
  const services = await renderMicrophoneTest();

  await playSamples(services, renderNoise({ durationS: 2, rmsDbfs: -20 }));

  expect(screen.getByText("Too noisy")).toBeOnTheScreen();
});

test.each([
  [{ permissionResponse: "denied" }, "Microphone off"],
  [{ isBusy: true }, "Microphone unavailable"],
])("with %j shows %s", async (fault, name) => {
  const { audioFrameSource } = await renderApp();
  Object.assign(audioFrameSource, fault);

  await pressButtons("Settings", "Test microphone");

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});
