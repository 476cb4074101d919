import {
  createClickTimes,
  renderClickTrain,
} from "../../test/support/audio/synthesis";

const SILENT_DBFS = -120;

/** Renders a simulated pen that is turned by `clickCount` clicks. */
export function renderDialling({
  clickCount,
  intervalS = 0.3,
  startS = 0.1,
  peakDbfs,
  noiseDbfs = SILENT_DBFS,
}) {
  const clickTimesS = createClickTimes({ clickCount, intervalS, startS });
  return renderClickTrain({
    clickTimesS,
    durationS: startS + clickCount * intervalS,
    peakDbfs,
    noiseDbfs,
  });
}
