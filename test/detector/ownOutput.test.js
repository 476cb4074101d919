import { simulateClosedLoop } from "../support/audio/closedLoop";
import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  renderBuzz,
  renderRattle,
  renderSpeech,
  renderThump,
} from "../support/audio/disturbances";
import { mixSound, renderClick, renderNoise } from "../support/audio/synthesis";

const DELAYS_S = [0.02, 0.05, 0.08, 0.11, 0.14, 0.17, 0.2];
const PROBE_TICK = { kind: "tick", timeS: 0 };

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

      // The strong haptic and the double pulses of three warnings.
      expect(Math.max(...clickCounts)).toBeLessThanOrEqual(19);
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

  test("are the only output refused when the probe was heard", () => {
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

    expect(result).toEqual({ clickCount: 12, warnings: [], tickCount: 1 });
  });

  test("that start to rattle in mid-run end with a warning", () => {
    const result = simulateClosedLoop({
      samples: renderOvershoot(2),
      hapticSound: renderRattle({ peakDbfs: -16 }),
      delayS: 0.1,
      target: 20,
      audibleFromS: 4,
    });

    // Two ticks reveal the loop, and the warning haptic's two pulses match them.
    expect(result).toMatchObject({
      clickCount: 16,
      warnings: ["highNoiseLevel"],
    });
  });

  test("stop after 30 without a pause, which ends a loop that sounds like the pen", () => {
    const samples = renderEvenClicks({ clickCount: 1, durationS: 10 });

    const result = simulateClosedLoop({
      samples,
      hapticSound: renderClick(),
      delayS: 0.05,
      target: 999,
      audibleFromS: 1,
    });

    expect(result.clickCount).toBe(31);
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
