import { renderEvenClicks } from "./audio/detection";
import { renderNoise } from "./audio/synthesis";

/** Renders enough of a quiet room for the detector to finish its warm-up. */
export function renderWarmUp() {
  return renderNoise({ durationS: 1 });
}

/** Renders steady dialling. `options` go to `renderClickTrain`. */
export function renderClicks(clickCount, { intervalS = 0.2, ...options } = {}) {
  return renderEvenClicks({ clickCount, intervalS, startS: 0.1, ...options });
}
