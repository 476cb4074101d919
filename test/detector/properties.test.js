import * as fc from "fast-check";

import { renderEvenClicks, runDetector } from "../support/audio/detection";
import { renderSpeech } from "../support/audio/disturbances";
import { mixSound, renderClickTrain } from "../support/audio/synthesis";

const PARAMETERS = { seed: 1, numRuns: 25 };

function toClickTimes(intervalsMs) {
  const clickTimesS = [1];
  for (const intervalMs of intervalsMs)
    clickTimesS.push(clickTimesS.at(-1) + intervalMs / 1000);
  return clickTimesS;
}

test("any clean click train is counted exactly and without a warning", () => {
  const intervals = fc.array(fc.integer({ min: 45, max: 600 }), {
    maxLength: 15,
  });

  fc.assert(
    fc.property(
      intervals,
      fc.integer({ min: -30, max: 0 }),
      fc.nat(1000),
      (intervalsMs, peakDbfs, seed) => {
        const samples = renderClickTrain({
          clickTimesS: toClickTimes(intervalsMs),
          peakDbfs,
          seed,
        });

        expect(runDetector(samples)).toMatchObject({
          clickCount: intervalsMs.length + 1,
          warnings: [],
        });
      },
    ),
    PARAMETERS,
  );
});

test("the frame length changes neither clicks nor warnings", () => {
  const samples = mixSound(
    renderEvenClicks({ clickCount: 10 }),
    renderSpeech({ durationS: 1, peakDbfs: -12 }),
    1.5,
  );
  const { clickTimesS, warnings } = runDetector(samples);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20000 }), (frameLength) => {
      expect(runDetector(samples, { frameLength })).toMatchObject({
        clickTimesS,
        warnings,
      });
    }),
    { ...PARAMETERS, examples: [[1], [96], [samples.length]] },
  );
});

test("no valid profile changes the count of a pen well above the gate", () => {
  const samples = renderEvenClicks({ clickCount: 5 });
  const decibels = fc.double({ min: -200, max: 200, noNaN: true });

  fc.assert(
    fc.property(
      fc.record({
        levelDbfs: decibels,
        bandLevelsDb: fc.array(decibels, { maxLength: 14 }),
      }),
      (penProfile) => {
        expect(runDetector(samples, { penProfile }).clickCount).toBe(5);
      },
    ),
    PARAMETERS,
  );
});

test("a quiet pen counts with its level and any bands as its profile", () => {
  const samples = renderEvenClicks({
    clickCount: 5,
    peakDbfs: -44,
    noiseDbfs: -85,
  });

  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -200, max: 200 }), {
        maxLength: 14,
        size: "max",
      }),
      (bandLevelsDb) => {
        expect(
          runDetector(samples, { penProfile: { levelDbfs: -45, bandLevelsDb } })
            .clickCount,
        ).toBe(5);
      },
    ),
    PARAMETERS,
  );
});

test("clicks are counted after any samples", () => {
  const clicks = renderEvenClicks({ clickCount: 5, startS: 3 });

  fc.assert(
    fc.property(
      fc.float32Array({ maxLength: 500, size: "max" }),
      (arbitrarySamples) => {
        const samples = mixSound(clicks.slice(), arbitrarySamples, 1);

        expect(
          runDetector(samples).clickTimesS.filter((timeS) => timeS > 2.9),
        ).toHaveLength(5);
      },
    ),
    PARAMETERS,
  );
});
