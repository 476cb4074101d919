import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { Modal } from "react-native";

import { App } from "../../App";
import { renderNoise, SAMPLE_RATE } from "./audio/synthesis";
import { renderClicks, renderWarmUp } from "./penSounds";
import { advanceTime, copyPersistedData, createServices } from "./runtime";
import { buildSession } from "./storedData";

/** Runs `action`, then lets `durationMs` pass and React render the result. */
export async function runAction(action, durationMs = 0) {
  await act(async () => {
    action();
    await advanceTime(durationMs);
  });
}

export function waitForTime(durationMs) {
  return act(() => advanceTime(durationMs));
}

export async function launchApp(services, renderOptions) {
  render(<App services={services} />, renderOptions);
  await waitForTime(0);
  return services;
}

/** Launches the app with `buildStoredValues(storedData)` in storage, and returns its fake services. */
export function renderApp(storedData) {
  return launchApp(createServices(storedData));
}

export function renderCounter({
  count = 0,
  target = 10,
  warnings = [],
  ...storedData
} = {}) {
  const hasSession = count > 0 || warnings.length > 0;
  const session = hasSession ? buildSession({ count, warnings }) : null;
  return renderApp({ counter: { target, session }, ...storedData });
}

export function relaunchApp(services) {
  const restartedServices = copyPersistedData(services);
  screen.unmount();
  return launchApp(restartedServices);
}

/** Returns the queries for what the user can reach: the open modal, or else the screen. */
function getTopLayer() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal ? within(modal) : screen;
}

export async function pressControl(name, role = "button") {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await waitForTime(0);
}

/** Presses the buttons called `names`, in order. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

export async function enterText(label, text) {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await waitForTime(0);
}

export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await waitForTime(0);
}

export function playSamples({ audioFrameSource }, samples) {
  return runAction(() => audioFrameSource.playSamples(samples));
}

/** Plays `samples` while the clock advances by their duration. */
export async function playInRealTime({ audioFrameSource }, samples) {
  const bufferLength = SAMPLE_RATE / 2;
  for (let index = 0; index < samples.length; index += bufferLength) {
    const buffer = samples.slice(index, index + bufferLength);
    await runAction(
      () => audioFrameSource.playSamples(buffer),
      (1000 * buffer.length) / SAMPLE_RATE,
    );
  }
}

export function playQuietRoom(services, durationMs) {
  return playInRealTime(
    services,
    renderNoise({ durationS: durationMs / 1000 }),
  );
}

export function playClicks(services, clickCount, options) {
  return playSamples(services, renderClicks(clickCount, options));
}

export async function startListening(services) {
  await pressControl("Start");
  await playSamples(services, renderWarmUp());
}

export async function renderListeningApp(options) {
  const services = await renderCounter(options);
  await startListening(services);
  return services;
}

export function changeAppState({ appState }, state) {
  return runAction(() => appState.changeState(state));
}

/** Opens the link that a tap on a widget opens. */
export function openCounterLink({ linking }) {
  return runAction(() => linking.emit({ url: "pentally://counter" }));
}
