import { screen } from "@testing-library/react-native";

import {
  playClicks,
  playQuietRoom,
  playSamples,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  renderCounter,
  renderListeningApp,
  runAction,
  startListening,
} from "../support/app";
import { renderWarningAudio } from "../support/audio/warningAudio";
import { installFakeClock } from "../support/clock";

const INTERRUPTED_TITLE = "Some clicks may have been missed.";
const NOISE_TITLE = "It was noisy. This count may be wrong.";

installFakeClock();

async function provokeWarning(warning) {
  const services = await renderListeningApp({
    settings: { speechEnabled: true },
  });
  // Until then, the detector takes a sound for the spoken "Listening".
  await playQuietRoom(services, 4000);
  await playSamples(services, renderWarningAudio(warning));
  return services;
}

describe.each([
  ["highClickRate", "Too fast. This count may be wrong."],
  ["highNoiseLevel", NOISE_TITLE],
  ["lowSignalLevel", "Some clicks were too quiet to count."],
])("%s", (warning, expectedTitle) => {
  test("shows a banner", async () => {
    await provokeWarning(warning);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("is spoken", async () => {
    const { speech } = await provokeWarning(warning);

    expect(speech.utterances.at(-1)).toContain(expectedTitle);
  });
});

test("lowSignalLevel offers Learn my pen", async () => {
  await provokeWarning("lowSignalLevel");

  await pressControl(/Learn my pen$/);

  expect(screen.getByText("For pens with quiet clicks")).toBeOnTheScreen();
});

describe("interrupted", () => {
  test("is raised by a stop within 2 s of a click", async () => {
    const services = await renderListeningApp();
    await playClicks(services, 4);
    await playQuietRoom(services, 2000);

    await runAction(services.audioFrameSource.emitInterruption);

    expect(screen.getByText(INTERRUPTED_TITLE)).toBeOnTheScreen();
  });

  test("is not raised by a later stop", async () => {
    const services = await renderListeningApp();
    await playClicks(services, 4);
    await playQuietRoom(services, 2500);

    await runAction(services.audioFrameSource.emitInterruption);

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("is not raised by Pause", async () => {
    const services = await renderListeningApp();
    await playClicks(services, 4);

    await pressControl("Pause");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("is raised by dialling during the warm-up", async () => {
    const services = await renderApp();
    await pressControl("Start");

    await playClicks(services, 8, { intervalS: 0.14 });

    expect(screen.getByText(INTERRUPTED_TITLE)).toBeOnTheScreen();
  });
});

describe("a warning", () => {
  const warnings = ["highNoiseLevel"];

  test("stays through a relaunch and Start", async () => {
    const services = await relaunchApp(await provokeWarning("highNoiseLevel"));

    await startListening(services);

    expect(screen.getByText(NOISE_TITLE)).toBeOnTheScreen();
  });

  test("contains the Target reached sentence at the target", async () => {
    await renderCounter({ count: 10, warnings });

    expect(screen.getByRole("alert")).toHaveTextContent(
      /It was noisy.*check the dose window/,
    );
  });

  test("is cleared by Reset", async () => {
    await renderCounter({ count: 4, warnings });

    await pressButtons("Reset", "Reset");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("is cleared by Start at count 0", async () => {
    await renderListeningApp({ warnings });

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("marks the History row", async () => {
    await renderCounter({ count: 4, warnings });

    await pressButtons("Reset", "Reset", "History");

    expect(screen.getByRole("listitem")).toHaveTextContent(/May be wrong/);
  });
});
