import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  renderRattle,
  renderSpeech,
  renderTone,
} from "../support/audio/disturbances";
import {
  createClickTimes,
  mixSound,
  renderClick,
  renderClickTrain,
  renderNoise,
} from "../support/audio/synthesis";

function renderClicksAtLevels(peakLevelsDbfs) {
  const samples = renderNoise({ durationS: 2 + 0.14 * peakLevelsDbfs.length });
  peakLevelsDbfs.forEach((peakDbfs, index) =>
    mixSound(samples, renderClick({ peakDbfs, seed: index }), 1 + 0.14 * index),
  );
  return samples;
}

function renderTenClicksWithRepeats({ delayS, peakDbfs }) {
  const clickTimesS = createClickTimes({ clickCount: 10, intervalS: 0.2 });
  const samples = renderClickTrain({ clickTimesS, peakDbfs: -14 });
  for (const timeS of clickTimesS)
    mixSound(samples, renderClick({ peakDbfs }), timeS + delayS);
  return samples;
}

test.each([2, 7, 14, 20])(
  "counts %i clicks a second exactly and without a warning",
  (clicksPerSecond) => {
    const samples = renderEvenClicks({
      clickCount: 12,
      intervalS: 1 / clicksPerSecond,
    });

    expect(runDetector(samples)).toMatchObject({
      clickCount: 12,
      warnings: [],
    });
  },
);

test.each([16000, 22050, 44100, 96000])(
  "counts audio sampled at %i Hz",
  (sampleRate) => {
    const samples = renderEvenClicks({ clickCount: 12, sampleRate });

    expect(runDetector(samples, { sampleRate })).toMatchObject({
      clickCount: 12,
      warnings: [],
    });
  },
);

test("takes a click's time from its sample index at the actual sample rate", () => {
  const samples = renderClickTrain({ clickTimesS: [10], sampleRate: 44100 });

  expect(runDetector(samples, { sampleRate: 44100 }).clickTimesS).toEqual([
    expect.closeTo(10, 2),
  ]);
});

test("reports every click within 60 ms", () => {
  const clickTimesS = createClickTimes({ clickCount: 30, intervalS: 0.0713 });

  const clicks = runDetector(renderClickTrain({ clickTimesS })).events.filter(
    ({ type }) => type === "click",
  );

  const latenciesS = clickTimesS.map(
    (timeS, index) => clicks[index].reportedAtS - timeS,
  );
  expect(Math.max(...latenciesS)).toBeLessThanOrEqual(0.06);
});

test("counts a full-strength click 30 ms after another", () => {
  const samples = renderClickTrain({ clickTimesS: [1, 1.14, 1.17, 1.31] });

  expect(runDetector(samples).clickCount).toBe(4);
});

test("counts a click and its bounce once", () => {
  const samples = renderTenClicksWithRepeats({ delayS: 0.02, peakDbfs: -20 });

  expect(runDetector(samples)).toMatchObject({ clickCount: 10, warnings: [] });
});

test("counts a click of two equally loud parts once", () => {
  const samples = renderTenClicksWithRepeats({ delayS: 0.01, peakDbfs: -14 });

  expect(runDetector(samples)).toMatchObject({ clickCount: 10, warnings: [] });
});

test("counts a click and its echo once", () => {
  const samples = renderTenClicksWithRepeats({ delayS: 0.05, peakDbfs: -24 });

  expect(runDetector(samples)).toMatchObject({ clickCount: 10, warnings: [] });
});

test("counts a click and its echo once when the pen's level varies", () => {
  const samples = renderNoise({ durationS: 4 });
  [-20, -20, -21, -16, -22, -23, -22, -17, -20, -21].forEach(
    (peakDbfs, index) => {
      const timeS = 1 + 0.2 * index;
      mixSound(samples, renderClick({ peakDbfs, seed: index }), timeS);
      mixSound(
        samples,
        renderClick({ peakDbfs: peakDbfs - 10, seed: index }),
        timeS + 0.05,
      );
    },
  );

  expect(runDetector(samples)).toMatchObject({ clickCount: 10, warnings: [] });
});

test("counts a weak odd click in a quiet room, with a warning", () => {
  const mechanism = { frequenciesHz: [2300, 11000], decayS: 0.0015 };
  const samples = mixSound(
    renderEvenClicks({ clickCount: 8, durationS: 3 }),
    renderClick({ peakDbfs: -35, mechanism }),
    2.12,
  );

  expect(runDetector(samples)).toMatchObject({
    clickCount: 9,
    warnings: ["lowSignalLevel"],
  });
});

test("follows a pen that moves away by 24 dB", () => {
  const samples = renderClicksAtLevels([
    -6, -8, -10, -12, -14, -16, -18, -20, -22, -24, -26, -28, -30,
  ]);

  expect(runDetector(samples).clickCount).toBe(13);
});

test("counts a matching click slightly under the gate", () => {
  expect(
    runDetector(renderClicksAtLevels([-32, -33, -34, -39, -33])).clickCount,
  ).toBe(5);
});

test("counts the pen after one odd first sound", () => {
  const samples = mixSound(
    renderEvenClicks({ clickCount: 10, startS: 2 }),
    renderRattle({ peakDbfs: -3 }),
    1,
  );

  expect(
    runDetector(samples).clickTimesS.filter((timeS) => timeS > 1.9),
  ).toHaveLength(10);
});

test("counts clicks over speech", () => {
  const samples = mixSound(
    renderEvenClicks({ clickCount: 20 }),
    renderSpeech({ durationS: 4, peakDbfs: -26 }),
    0,
  );

  expect(runDetector(samples).clickCount).toBe(20);
});

test("counts clicks over a mains hum that is louder than they are", () => {
  const hum = renderTone({ durationS: 3, frequencyHz: 100, peakDbfs: -12 });

  expect(
    runDetector(mixSound(renderEvenClicks({ clickCount: 10 }), hum, 0))
      .clickCount,
  ).toBe(10);
});

test("counts clicks over steady noise", () => {
  expect(
    runDetector(renderEvenClicks({ clickCount: 10, noiseDbfs: -42 }))
      .clickCount,
  ).toBe(10);
});

test.each([
  { sensitivity: "low", peakDbfs: -25, expectedCount: 8 },
  { sensitivity: "low", peakDbfs: -33, expectedCount: 0 },
  { sensitivity: "normal", peakDbfs: -33, expectedCount: 8 },
  { sensitivity: "normal", peakDbfs: -40, expectedCount: 0 },
  { sensitivity: "high", peakDbfs: -40, expectedCount: 8 },
  { sensitivity: "high", peakDbfs: -48, expectedCount: 0 },
])(
  "counts $expectedCount of 8 clicks of $peakDbfs dBFS at $sensitivity sensitivity",
  ({ sensitivity, peakDbfs, expectedCount }) => {
    const samples = renderEvenClicks({ clickCount: 8, peakDbfs });

    expect(runDetector(samples, { sensitivity }).clickCount).toBe(
      expectedCount,
    );
  },
);

test("recovers from a series of loud odd sounds within five pen clicks", () => {
  const samples = renderEvenClicks({
    clickCount: 10,
    startS: 4,
    peakDbfs: -30,
  });
  for (const timeS of createClickTimes({ clickCount: 10 }))
    mixSound(samples, renderRattle({ peakDbfs: -6 }), timeS);

  expect(
    runDetector(samples).clickTimesS.filter((timeS) => timeS > 4.6),
  ).toHaveLength(5);
});
