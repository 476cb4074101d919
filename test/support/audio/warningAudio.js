import { renderChime } from "./disturbances";
import { createClickTimes, mixSound, renderClickTrain } from "./synthesis";

const RENDERERS = {
  highClickRate: (clickCount) =>
    renderClickTrain({
      clickTimesS: createClickTimes({ clickCount, intervalS: 0.032 }),
    }),

  highNoiseLevel(clickCount) {
    const clickTimesS = createClickTimes({ clickCount });
    const samples = renderClickTrain({
      clickTimesS,
      durationS: clickTimesS.at(-1) + 1.5,
    });
    return mixSound(
      samples,
      renderChime({ peakDbfs: -14 }),
      clickTimesS.at(-1) + 0.14,
    );
  },

  lowSignalLevel: (clickCount) =>
    renderClickTrain({
      clickTimesS: createClickTimes({ clickCount }),
      peakDbfs: -47,
      noiseDbfs: -85,
    }),
};

/**
 * Renders `clickCount` clicks (at least 4), starting at 1 s, that make the detector report `warning`. The clicks
 * count for "highClickRate" and "highNoiseLevel", and not for "lowSignalLevel".
 */
export function renderWarningAudio(warning, { clickCount = 6 } = {}) {
  return RENDERERS[warning](clickCount);
}
