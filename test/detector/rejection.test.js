import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  renderBuzz,
  renderChime,
  renderKnock,
  renderSpeech,
  renderThump,
  renderTone,
} from "../support/audio/disturbances";
import {
  mixSound,
  PEN_MECHANISM,
  renderClick,
  renderNoise,
  renderSignal,
} from "../support/audio/synthesis";

const DEGENERATE_SIGNALS = [
  ["silence", () => renderSignal(2, () => 0)],
  ["DC", () => renderSignal(2, () => 0.5)],
  [
    "a pure tone",
    () => renderTone({ durationS: 2, frequencyHz: 4000, peakDbfs: -6 }),
  ],
  ["full-scale noise", () => renderNoise({ durationS: 2, rmsDbfs: -4.8 })],
  ["NaN", () => renderSignal(2, () => NaN)],
  ["Infinity", () => renderSignal(2, () => Infinity)],
];

test.each(DEGENERATE_SIGNALS)("counts nothing in %s", (_, render) => {
  expect(runDetector(render()).clickCount).toBe(0);
});

test.each(DEGENERATE_SIGNALS)("counts clicks that follow %s", (_, render) => {
  const samples = renderEvenClicks({ clickCount: 5, startS: 3 });
  samples.set(render());

  expect(runDetector(samples).clickCount).toBe(5);
});

test("counts nothing when a DC offset ends", () => {
  const samples = mixSound(
    renderNoise({ durationS: 2 }),
    renderSignal(1, () => 0.5),
    0,
  );

  expect(runDetector(samples).clickCount).toBe(0);
});

test("counts nothing when a tone stops abruptly", () => {
  const samples = mixSound(
    renderNoise({ durationS: 3 }),
    renderTone({ durationS: 2.0003, frequencyHz: 440, peakDbfs: -6 }),
    0,
  );

  expect(runDetector(samples).clickCount).toBe(0);
});

test("counts through scattered non-finite samples", () => {
  const samples = renderEvenClicks({ clickCount: 10 }).map((sample, index) =>
    index % 1000 === 0 ? NaN : sample,
  );

  expect(runDetector(samples).clickCount).toBe(10);
});

test("counts clicks that have a DC offset", () => {
  const samples = renderEvenClicks({ clickCount: 10 }).map(
    (sample) => sample + 0.3,
  );

  expect(runDetector(samples)).toMatchObject({ clickCount: 10, warnings: [] });
});

test.each([
  ["speech", () => renderSpeech({ durationS: 3, peakDbfs: -10 })],
  ["a struck glass", () => renderChime({ peakDbfs: -12 })],
  ["a knock", () => renderKnock({ peakDbfs: -6 })],
  ["a thump", () => renderThump({ peakDbfs: -6 })],
  ["a buzz", () => renderBuzz({ peakDbfs: -12 })],
  [
    "a beep",
    () => renderTone({ durationS: 0.2, frequencyHz: 3000, peakDbfs: -12 }),
  ],
  [
    "a burst of noise",
    () => renderNoise({ durationS: 0.3, rmsDbfs: -20, seed: 2 }),
  ],
])("does not count %s in a quiet room", (_, render) => {
  const samples = mixSound(renderNoise({ durationS: 4 }), render(), 1);

  expect(runDetector(samples).clickCount).toBe(0);
});

describe("a faint, slowly decaying first click", () => {
  function renderMarginalClick() {
    const mechanism = { ...PEN_MECHANISM, decayS: 0.009 };
    return mixSound(
      renderNoise({ durationS: 3 }),
      renderClick({ peakDbfs: -36, mechanism }),
      2,
    );
  }

  test("counts in a quiet room", () => {
    expect(runDetector(renderMarginalClick()).clickCount).toBe(1);
  });

  test("does not count after a stray sound", () => {
    const samples = mixSound(
      renderMarginalClick(),
      renderKnock({ peakDbfs: -10 }),
      1,
    );

    expect(runDetector(samples).clickCount).toBe(0);
  });
});
