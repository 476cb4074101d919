import { simulateClosedLoop } from "../support/audio/closedLoop";
import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  renderBuzz,
  renderRattle,
  renderSpeech,
  renderThump,
} from "../support/audio/disturbances";
import {
  mixSound,
  renderClick,
  renderNoise,
  SAMPLE_RATE,
} from "../support/audio/synthesis";
import { renderWarningAudio } from "../support/audio/warningAudio";

const DELAYS_S = [0.02, 0.05, 0.08, 0.11, 0.14, 0.17, 0.2];
const PROBE_TICK = { kind: "tick", timeS: 0 };
const SILENCE = new Float32Array(0);

/** Dials 12 clicks towards a target of 8, then leaves a feedback loop 3 s to show itself. */
function renderOvershoot(clicksPerSecond) {
  return renderEvenClicks({
    clickCount: 12,
    intervalS: 1 / clicksPerSecond,
    durationS: 4 + 12 / clicksPerSecond,
  });
}

function simulateEachDelay(options) {
  return DELAYS_S.map((delayS) => ({
    delayS,
    ...simulateClosedLoop({ target: 8, delayS, ...options }),
  }));
}

const isSilentlyWrong = ({ clickCount, warnings }) =>
  clickCount !== 12 && warnings.length === 0;

describe.each([
  ["a thump", renderThump({ peakDbfs: -12 })],
  ["a buzz", renderBuzz({ peakDbfs: -18 })],
  ["a table rattle", renderRattle({ peakDbfs: -16 })],
  ["a sound identical to the pen's", renderClick()],
])("when each haptic makes %s", (_, hapticSound) => {
  describe.each([2, 7, 14])("at %i clicks a second", (clicksPerSecond) => {
    const samples = renderOvershoot(clicksPerSecond);

    test("the count is exact or warned", () => {
      expect(
        simulateEachDelay({ samples, hapticSound }).filter(isSilentlyWrong),
      ).toEqual([]);
    });

    test("the count is exact or warned with frames in bursts of five", () => {
      expect(
        simulateEachDelay({ samples, hapticSound, burstLength: 5 }).filter(
          isSilentlyWrong,
        ),
      ).toEqual([]);
    });

    test("the count does not run away", () => {
      const clickCounts = simulateEachDelay({ samples, hapticSound }).map(
        ({ clickCount }) => clickCount,
      );

      // Strong haptics always play, and can count: one pulse at the target and two for each of two warnings.
      expect(Math.max(...clickCounts)).toBeLessThanOrEqual(17);
    });
  });
});

describe("ticks", () => {
  test("are allowed when the probe was not heard", () => {
    const outputs = [PROBE_TICK, { kind: "tick", timeS: 1 }];

    expect(
      runDetector(renderNoise({ durationS: 2 }), { outputs }).outputPermissions,
    ).toEqual([true, true]);
  });

  test("are the only output refused between an audible probe and the first click", () => {
    const samples = mixSound(
      renderNoise({ durationS: 2 }),
      renderRattle({ peakDbfs: -20 }),
      0.1,
    );
    const laterOutputs = ["tick", "strongHaptic", "touch", "speech"].map(
      (kind) => ({ kind, timeS: 1 }),
    );

    const { outputPermissions } = runDetector(samples, {
      outputs: [PROBE_TICK, ...laterOutputs],
    });

    expect(outputPermissions).toEqual([true, false, true, true, true]);
  });

  test("that rattle leave a count below the target exact and sure", () => {
    const result = simulateClosedLoop({
      samples: renderOvershoot(7),
      hapticSound: renderRattle({ peakDbfs: -16 }),
      delayS: 0.1,
      target: 20,
    });

    expect(result).toMatchObject({
      clickCount: 12,
      warnings: [],
      tickCount: 1,
    });
  });

  test("are refused after a warning", () => {
    const samples = renderWarningAudio("highClickRate");

    expect(
      runDetector(samples, { outputs: [{ kind: "tick", timeS: 1.5 }] })
        .outputPermissions,
    ).toEqual([false]);
  });

  test("raise a warning when their thump covers a weak click", () => {
    const samples = renderEvenClicks({ clickCount: 5, durationS: 3 });
    mixSound(samples, renderClick({ peakDbfs: -28 }), 1.7);
    mixSound(samples, renderThump({ peakDbfs: -10 }), 1.705);

    expect(
      runDetector(samples, { outputs: [{ kind: "tick", timeS: 1.6 }] })
        .warnings,
    ).toEqual(["highNoiseLevel"]);
  });

  test("stop after 30 without a pause, which ends a loop that sounds like the pen", () => {
    const samples = renderEvenClicks({ clickCount: 1, durationS: 10 });

    const result = simulateClosedLoop({
      samples,
      hapticSound: samples.slice(SAMPLE_RATE, 1.02 * SAMPLE_RATE),
      delayS: 0.05,
      target: 999,
      audibleFromS: 1,
    });

    expect(result.clickCount).toBe(31);
  });
});

describe.each([
  ["before the first click", { audibleFromS: 0.6 }],
  ["during the dialling", { audibleFromS: 1.3 }],
  ["at uneven delays", { audibleFromS: 0.6, burstLength: 5, jitterS: 0.03 }],
])("ticks that start to rattle after the probe, %s,", (_, options) => {
  describe.each([2, 7, 14])("at %i clicks a second", (clicksPerSecond) => {
    let results;

    beforeAll(() => {
      results = simulateEachDelay({
        samples: renderOvershoot(clicksPerSecond),
        hapticSound: renderRattle({ peakDbfs: -16 }),
        ...options,
      });
    });

    test("leave the count exact or warned", () => {
      expect(results.filter(isSilentlyWrong)).toEqual([]);
    });

    test("add at most 9 clicks, the strong haptics included", () => {
      const overcounts = results.map(({ clickCount }) => clickCount - 12);

      expect(Math.max(...overcounts)).toBeLessThanOrEqual(9);
    });
  });
});

describe("a pen whose sound changes after its first click", () => {
  function simulateChangingPen({ clickCount, target }) {
    const samples = renderEvenClicks({
      clickCount: clickCount - 1,
      startS: 1.14,
      durationS: 5,
    });
    mixSound(samples, renderRattle({ peakDbfs: -16 }), 1);
    return simulateClosedLoop({
      samples,
      hapticSound: SILENCE,
      delayS: 0.1,
      target,
    });
  }

  test("is counted without a warning once it has been heard without ticks", () => {
    expect(simulateChangingPen({ clickCount: 12, target: 20 })).toMatchObject({
      clickCount: 12,
      warnings: [],
    });
  });

  test("gets its haptics back", () => {
    expect(simulateChangingPen({ clickCount: 12, target: 12 })).toMatchObject({
      tickCount: 10,
      strongHapticCount: 1,
    });
  });
});

test("suspected feedback raises its warning as soon as the count reaches the target", () => {
  const samples = renderEvenClicks({ clickCount: 1, durationS: 3 });
  for (const timeS of [1.15, 1.3, 1.45])
    mixSound(samples, renderRattle({ peakDbfs: -16 }), timeS);
  const ticks = [1.05, 1.2, 1.35].map((timeS) => ({ kind: "tick", timeS }));

  const { events } = runDetector(samples, {
    outputs: [...ticks, { kind: "strongHaptic", timeS: 1.5 }],
  });

  expect(events.at(-1)).toMatchObject({
    warning: "highNoiseLevel",
    reportedAtS: expect.closeTo(1.5, 1),
  });
});

describe("the strong haptic", () => {
  function simulateDiallingToTarget(options) {
    return simulateClosedLoop({
      samples: renderEvenClicks({ clickCount: 8, durationS: 4 }),
      delayS: 0.1,
      target: 8,
      ...options,
    });
  }

  test("plays at the target even if the probe was as loud as the pen", () => {
    const { strongHapticCount } = simulateDiallingToTarget({
      hapticSound: renderRattle({ peakDbfs: -16 }),
    });

    expect(strongHapticCount).toBeGreaterThan(0);
  });

  test("raises a warning when its buzz hides a click past the target", () => {
    const samples = renderEvenClicks({ clickCount: 5, durationS: 2.5 });
    mixSound(samples, renderBuzz({ peakDbfs: -22 }), 1.7);
    mixSound(samples, renderClick(), 1.74);

    expect(
      runDetector(samples, { outputs: [{ kind: "strongHaptic", timeS: 1.6 }] })
        .warnings,
    ).toEqual(["highNoiseLevel"]);
  });

  test("raises no warning if it is weaker than the pen and wholly unlike it", () => {
    const result = simulateDiallingToTarget({
      hapticSound: renderClick({
        peakDbfs: -27,
        mechanism: { frequenciesHz: [1200, 1500, 2400, 14000], decayS: 0.005 },
      }),
      isTickAudible: false,
    });

    expect(result).toMatchObject({ clickCount: 8, warnings: [] });
  });
});

test("the haptic of a warm-up warning neither drops clicks nor adds a warning", () => {
  const samples = renderEvenClicks({ clickCount: 10, startS: 0.1 });

  const result = simulateClosedLoop({
    samples,
    hapticSound: renderThump({ peakDbfs: -30 }),
    delayS: 0.05,
    target: 20,
  });

  expect(result).toMatchObject({ clickCount: 6, warnings: ["interrupted"] });
});

describe("a touch", () => {
  const samples = mixSound(
    renderEvenClicks({ clickCount: 5, durationS: 5 }),
    renderRattle({ peakDbfs: -16 }),
    4,
  );

  test.each([
    ["before", 3.9],
    ["just after", 4.01],
  ])("is not counted when it is reported %s its sound", (_, timeS) => {
    expect(
      runDetector(samples, { outputs: [{ kind: "touch", timeS }] }),
    ).toMatchObject({ clickCount: 5, warnings: [] });
  });

  test("raises a warning when it is reported after its sound was counted", () => {
    const tap = mixSound(
      renderNoise({ durationS: 2 }),
      renderRattle({ peakDbfs: -16 }),
      1,
    );

    expect(
      runDetector(tap, { outputs: [{ kind: "touch", timeS: 1.08 }] }).warnings,
    ).toEqual(["highNoiseLevel"]);
  });

  test("does not hide a pen click", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 8 }), {
        outputs: [{ kind: "touch", timeS: 1.55 }],
      }).clickCount,
    ).toBe(8);
  });
});

describe("the app's speech", () => {
  test.each([-30, -20, -10, -3])(
    "at %i dBFS over the dialling leaves the count exact or warned",
    (peakDbfs) => {
      const samples = mixSound(
        renderOvershoot(7),
        renderSpeech({ durationS: 0.7, peakDbfs }),
        1.5,
      );

      expect(
        isSilentlyWrong(
          runDetector(samples, { outputs: [{ kind: "speech", timeS: 1.45 }] }),
        ),
      ).toBe(false);
    },
  );

  test("half a second before the first click leaves the count exact and sure", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 5, startS: 1.9 }),
      renderSpeech({ durationS: 0.7, peakDbfs: -6 }),
      0.7,
    );

    expect(
      runDetector(samples, { outputs: [{ kind: "speech", timeS: 0.6 }] }),
    ).toMatchObject({ clickCount: 5, warnings: [] });
  });

  test("right after the last click leaves the count exact and sure", () => {
    const samples = mixSound(
      renderEvenClicks({ clickCount: 5, durationS: 5 }),
      renderSpeech({ durationS: 3, peakDbfs: -6 }),
      1.7,
    );

    expect(
      runDetector(samples, { outputs: [{ kind: "speech", timeS: 1.62 }] }),
    ).toMatchObject({ clickCount: 5, warnings: [] });
  });
});
