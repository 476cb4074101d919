import * as v from "valibot";

import { createPenCalibrator } from "../../detector/penCalibrator";
import { penProfileSchema } from "../../detector/penProfileSchema";
import { renderEvenClicks, runDetector } from "../support/audio/detection";
import {
  createClickTimes,
  mixSound,
  renderClick,
  renderNoise,
  SAMPLE_RATE,
} from "../support/audio/synthesis";

const QUIET_PEN = { peakDbfs: -46, noiseDbfs: -80 };

function calibratePen(samples) {
  const calibrator = createPenCalibrator({ sampleRate: SAMPLE_RATE });
  calibrator.processFrame(samples);
  return calibrator.buildProfile();
}

describe("a quiet pen's profile", () => {
  const { penProfile } = calibratePen(
    renderEvenClicks({ clickCount: 10, ...QUIET_PEN }),
  );

  test("passes the stored profile's schema", () => {
    expect(v.is(penProfileSchema, JSON.parse(JSON.stringify(penProfile)))).toBe(
      true,
    );
  });

  test("holds a level and ten bands", () => {
    expect(penProfile).toEqual({
      levelDbfs: expect.closeTo(-46, -1),
      bandLevelsDb: new Array(10).fill(expect.any(Number)),
    });
  });

  test.each([48000, 16000])(
    "lets the pen count under the gate at %i Hz",
    (sampleRate) => {
      const samples = renderEvenClicks({
        clickCount: 15,
        seed: 2,
        sampleRate,
        ...QUIET_PEN,
      });

      expect(runDetector(samples, { penProfile, sampleRate })).toMatchObject({
        clickCount: 15,
        warnings: [],
      });
    },
  );

  test("does not keep the pen from counting when it is held closer", () => {
    expect(
      runDetector(renderEvenClicks({ clickCount: 15 }), { penProfile })
        .clickCount,
    ).toBe(15);
  });
});

test("a loud pen's profile leaves the gate in place", () => {
  const { penProfile } = calibratePen(
    renderEvenClicks({ clickCount: 10, peakDbfs: -26 }),
  );

  expect(
    runDetector(renderEvenClicks({ clickCount: 5, peakDbfs: -41 }), {
      penProfile,
    }).clickCount,
  ).toBe(0);
});

test.each([
  [0, "tooFewClicks"],
  [9, "tooFewClicks"],
  [11, "tooManyClicks"],
  [20, "tooManyClicks"],
])("%i clicks fail with %s", (clickCount, failure) => {
  expect(calibratePen(renderEvenClicks({ clickCount, durationS: 5 }))).toEqual({
    failure,
  });
});

test("clicks hidden by noise fail with highNoiseLevel", () => {
  const samples = mixSound(
    renderEvenClicks({ clickCount: 10 }),
    renderNoise({ durationS: 0.4, rmsDbfs: -15 }),
    1.6,
  );

  expect(calibratePen(samples)).toEqual({ failure: "highNoiseLevel" });
});

test("clicks at two very different levels fail with inconsistentClicks", () => {
  const samples = renderEvenClicks({
    clickCount: 5,
    intervalS: 0.6,
    peakDbfs: -12,
  });
  for (const timeS of createClickTimes({
    clickCount: 5,
    intervalS: 0.6,
    startS: 1.3,
  })) {
    mixSound(samples, renderClick({ peakDbfs: -32 }), timeS);
  }

  expect(calibratePen(samples)).toEqual({ failure: "inconsistentClicks" });
});
