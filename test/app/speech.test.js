import {
  enterText,
  playClicks,
  playQuietRoom,
  pressControl,
  renderApp,
  renderListeningApp,
  runAction,
  startListening,
} from "../support/app";
import { installFakeClock } from "../support/clock";

const REACHED_MESSAGE = "Target reached — check the dose window on your pen.";

installFakeClock();

function renderSpeakingApp(options) {
  return renderListeningApp({ ...options, settings: { speechEnabled: true } });
}

test("is off by default", async () => {
  const services = await renderListeningApp({ target: 3 });

  await playClicks(services, 3);

  expect(services.speech.utterances).toEqual([]);
});

test("says the count once, after a pause in dialling", async () => {
  const services = await renderSpeakingApp();
  await playClicks(services, 2);
  await playQuietRoom(services, 500);
  await playClicks(services, 2);

  await playQuietRoom(services, 1000);

  expect(services.speech.utterances).toEqual(["Listening", "4"]);
});

test("says where the count continues from", async () => {
  const { speech } = await renderSpeakingApp({ count: 4 });

  expect(speech.utterances).toEqual(["Listening\nContinuing from 4"]);
});

test.each([
  [3, REACHED_MESSAGE],
  [4, "1 click over the target."],
])("speaks at once at %i of 3", async (clickCount, expectedText) => {
  const services = await renderSpeakingApp({ target: 3 });

  await playClicks(services, clickCount);

  expect(services.speech.utterances.at(-1)).toBe(expectedText);
});

test("never says a doubtful count without its warning", async () => {
  const services = await renderSpeakingApp({
    count: 9,
    warnings: ["highNoiseLevel"],
  });

  await playClicks(services, 1);

  expect(services.speech.utterances.at(-1)).toBe(
    `${REACHED_MESSAGE}\nIt was noisy. This count may be wrong.`,
  );
});

test("says at once that listening has stopped unexpectedly", async () => {
  const { audioFrameSource, speech } = await renderSpeakingApp();

  await runAction(audioFrameSource.emitInterruption);

  expect(speech.utterances.at(-1)).toBe("Paused — tap Start to resume");
});

describe("with a screen reader on", () => {
  async function dialToTarget(screenReaderState) {
    const services = await renderApp();
    Object.assign(services.screenReader, screenReaderState);
    await startListening(services);
    await playClicks(services, 10);
    return services;
  }

  test("announces the key moments through it, not each click", async () => {
    const { screenReader, speech } = await dialToTarget({ isOn: true });

    expect(screenReader.announcements).toEqual(["Listening", REACHED_MESSAGE]);
    expect(speech.utterances).toEqual([]);
  });

  test("speaks them if the reader is silent during capture", async () => {
    const { speech } = await dialToTarget({
      isOn: true,
      isSilentDuringCapture: true,
    });

    expect(speech.utterances).toEqual(["Listening", REACHED_MESSAGE]);
  });

  test("announces an input error", async () => {
    const { screenReader } = await renderApp();
    screenReader.isOn = true;
    await pressControl("0 of 10");

    await enterText("Target", "0");

    expect(screenReader.announcements).toEqual([
      "The target must be from 1 to 999.",
    ]);
  });
});
