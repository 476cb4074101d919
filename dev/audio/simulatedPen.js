import { renderEvenClicks } from "../../test/support/audio/detection";

const SILENT_DBFS = -120;

/** Renders a simulated pen that is turned by `clickCount` clicks. */
export function renderDialling({
  clickCount,
  intervalS = 0.3,
  startS = 0.1,
  peakDbfs,
  noiseDbfs = SILENT_DBFS,
}) {
  return renderEvenClicks({
    clickCount,
    intervalS,
    startS,
    durationS: startS + clickCount * intervalS,
    peakDbfs,
    noiseDbfs,
  });
}
