import { buildStoredValues } from "../test/support/storedData";
import { renderDialling } from "./audio/simulatedPen";
import { createSampleData } from "./sampleData";

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createButton(label, onclick) {
  return createElement("button", { onclick }, label);
}

function createCheckbox(label, onChange) {
  const input = createElement("input", {
    type: "checkbox",
    onchange: () => onChange(input.checked),
  });
  return createElement("label", {}, input, ` ${label}`);
}

function restartWithData(storedValues) {
  localStorage.clear();
  for (const [key, value] of storedValues) localStorage.setItem(key, value);
  location.reload();
}

/** Fills the panel beside the app, which preview.css shows in a wide window only. */
export function mountControls({ audioFrameSource, storage, watch }) {
  const dialPen = (options) =>
    audioFrameSource.queueSound(renderDialling(options));

  document.getElementById("controls").append(
    createButton("Dial once", () => dialPen({ clickCount: 1 })),
    createButton("Dial ten times", () => dialPen({ clickCount: 10 })),
    createButton("Dial quietly", () =>
      dialPen({ clickCount: 10, peakDbfs: -46 }),
    ),
    createButton("Dial in noise", () =>
      dialPen({ clickCount: 10, startS: 2, noiseDbfs: -30 }),
    ),
    createButton("Interrupt", audioFrameSource.emitInterruption),
    createCheckbox("Deny permission", (isDenied) =>
      Object.assign(audioFrameSource, { isDenied }),
    ),
    createCheckbox("Busy microphone", (isBusy) =>
      Object.assign(audioFrameSource, { isBusy }),
    ),
    createCheckbox("Slow microphone", (isSlow) =>
      Object.assign(audioFrameSource, { isSlow }),
    ),
    createCheckbox("Full storage", (isFull) =>
      Object.assign(storage, { isFull }),
    ),
    createCheckbox("Wrist microphone on", watch.setListening),
    createButton("Turn the crown", () => watch.adjustCount(1)),
    createButton("Load sample data", () =>
      restartWithData(buildStoredValues(createSampleData())),
    ),
    createButton("Erase all data", () => restartWithData([])),
  );
}
