import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  renderChime,
  renderRattle,
  renderSpeech,
} from "../support/audio/disturbances";
import {
  mixSound,
  renderClick,
  renderClickTrain,
  renderNoise,
} from "../support/audio/synthesis";
import { renderWarningAudio } from "../support/audio/warningAudio";

test.each([
  ["highClickRate", 6],
  ["highNoiseLevel", 6],
  ["lowSignalLevel", 0],
])("reports %s once for the audio that provokes it", (warning, clickCount) => {
  expect(runDetector(renderWarningAudio(warning))).toMatchObject({
    clickCount,
    warnings: [warning],
  });
});

describe("warm-up", () => {
  test("ends once, within 0.6 s", () => {
    expect(runDetector(renderNoise({ durationS: 2 })).events).toEqual([
      { type: "ready", reportedAtS: 0.576 },
    ]);
  });

  test("counts nothing", () => {
    expect(
      runDetector(renderClickTrain({ clickTimesS: [0.2, 0.35, 0.5] }))
        .clickCount,
    ).toBe(0);
  });

  test("reports dialling that is already under way", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 10, startS: 0.1 })).warnings,
    ).toEqual(["interrupted"]);
  });

  test("reports a pen click that coincides with the probe tick, once the pen is heard again", () => {
    const samples = renderEvenClicks({
      clickCount: 3,
      startS: 0.2,
      intervalS: 0.5,
    });

    expect(
      runDetector(samples, { outputs: [{ kind: "tick", timeS: 0 }] }).warnings,
    ).toEqual(["interrupted"]);
  });
});

describe("highClickRate", () => {
  test("is reported for clicks too close together to resolve", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 10, intervalS: 0.02 }))
        .warnings,
    ).toEqual(["highClickRate"]);
  });

  test("is reported when a supposed echo never recurs", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 5, intervalS: 0.2, peakDbfs: -12 }),
      renderClick({ peakDbfs: -22 }),
      1.05,
    );

    expect(runDetector(samples).warnings).toEqual(["highClickRate"]);
  });
});

describe("highNoiseLevel", () => {
  test("is reported when a loud sound hides clicks", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 12 }),
      renderNoise({ durationS: 0.4, rmsDbfs: -15 }),
      1.6,
    );

    expect(runDetector(samples).warnings).toEqual(["highNoiseLevel"]);
  });

  test("is reported when steady noise hides every click", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 15, noiseDbfs: -25 }))
        .warnings,
    ).toEqual(["highNoiseLevel"]);
  });

  test("is reported when the first counted sound turns out not to be the pen", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 6, startS: 2 }),
      renderRattle({ peakDbfs: -3 }),
      1,
    );

    expect(runDetector(samples).warnings).toEqual(["highNoiseLevel"]);
  });

  test("is reported for a pen that is too low in pitch to count", () => {
    const mechanism = { frequenciesHz: [250, 350, 450], decayS: 0.02 };

    expect(
      runDetector(renderEvenClicks({ clickCount: 4, mechanism })),
    ).toMatchObject({ clickCount: 0, warnings: ["highNoiseLevel"] });
  });

  test("is not reported for a loud sound well before the dialling", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 6, startS: 4 }),
      renderChime({ peakDbfs: -10 }),
      1,
    );

    expect(runDetector(samples).warnings).toEqual([]);
  });
});

describe("lowSignalLevel", () => {
  test("is reported when one of the pen's clicks is too faint to count", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 5, intervalS: 0.3 }),
      renderClick({ peakDbfs: -45 }),
      2.5,
    );

    expect(runDetector(samples).warnings).toEqual(["lowSignalLevel"]);
  });

  test("is reported for a faint pen that alternates between two sounds", () => {
    const options = { clickCount: 4, intervalS: 0.4, peakDbfs: -45 };
    const mechanism = { frequenciesHz: [2300, 11000], decayS: 0.0015 };
    const samples = mixSound(
      renderEvenClicks(options),
      renderEvenClicks({ ...options, startS: 1.2, mechanism }),
      0,
    );

    expect(runDetector(samples).warnings).toEqual(["lowSignalLevel"]);
  });

  test("is not reported for the pulses of a voice", () => {
    const samples = mixSound(
      renderNoise({ durationS: 3 }),
      renderSpeech({ durationS: 1.5, peakDbfs: -24 }),
      0.8,
    );

    expect(runDetector(samples).warnings).toEqual([]);
  });

  test("is not reported for a faint clock", () => {
    expect(
      runDetector(
        renderEvenClicks({ clickCount: 6, intervalS: 1, peakDbfs: -45 }),
      ).warnings,
    ).toEqual([]);
  });
});

describe("level", () => {
  test("is the recent peak", () => {
    expect(
      runDetector(
        renderClickTrain({ clickTimesS: [1], durationS: 1.01, peakDbfs: -20 }),
      ).level.peakDbfs,
    ).toBeCloseTo(-20, -1);
  });

  test("is not noisy during dialling in a quiet room", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 10 })).level.isNoisy,
    ).toBe(false);
  });

  test("is noisy in loud steady noise", () => {
    expect(
      runDetector(renderNoise({ durationS: 2, rmsDbfs: -35 })).level.isNoisy,
    ).toBe(true);
  });

  test("is noisy during loud speech", () => {
    expect(
      runDetector(renderSpeech({ durationS: 3, peakDbfs: -12 })).level.isNoisy,
    ).toBe(true);
  });
});

test.each([-24, -20, -16, -12])(
  "slow dialling under continuous speech of %i dBFS is exact or warned",
  (peakDbfs) => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 20, intervalS: 0.5, durationS: 12 }),
      renderSpeech({ durationS: 12, peakDbfs, seed: 2 }),
      0,
    );

    const { clickCount, warnings } = runDetector(samples);

    expect(clickCount === 20 || warnings.length > 0).toBe(true);
  },
);
