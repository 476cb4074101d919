import { requireNativeModule } from "expo";

import { createFrameSplitter } from "./frameSplitter";

/**
 * The microphone. The native module runs `start` and `stop` in call order and holds one capture at most. Its events
 * carry the id of their capture, so that those still in flight after a stop are dropped here.
 */
export function createAudioFrameSource() {
  const nativeModule = requireNativeModule("AudioFrameSource");
  const interruptionListeners = new Set();
  let nextCaptureId = 1;
  let activeCapture = null;

  const isActive = (captureId) => activeCapture?.id === captureId;

  nativeModule.addListener("onAudioBuffer", (event) => {
    if (!isActive(event.captureId)) return;
    activeCapture.splitBuffer(event.data, event.sampleRate);
  });

  nativeModule.addListener("onCaptureInterrupted", (event) => {
    if (!isActive(event.captureId)) return;
    activeCapture = null;
    interruptionListeners.forEach((listener) => listener());
  });

  async function getPermissionStatus() {
    const { status } = await nativeModule.getPermission();
    return status;
  }

  async function requestPermission() {
    // On Android a request can pause the activity even when it shows no dialog.
    if ((await getPermissionStatus()) === "granted") return "granted";
    const { status } = await nativeModule.requestPermission();
    return status;
  }

  /** Rejects if the microphone is busy or unavailable. A frame's `samples` are valid only during `onFrame`. */
  async function start(onFrame) {
    const id = nextCaptureId++;
    const splitBuffer = createFrameSplitter((frame) => {
      // `onFrame` may stop the capture between two frames of one buffer.
      if (isActive(id)) onFrame(frame);
    });
    activeCapture = { id, splitBuffer };
    await nativeModule.start(id);
  }

  async function stop() {
    activeCapture = null;
    try {
      await nativeModule.stop();
    } catch {
      // The call fails only while the module is being destroyed, which releases the microphone too.
    }
  }

  /** Capture has already stopped when `listener` is called. Returns the unsubscribe function. */
  function onInterrupted(listener) {
    interruptionListeners.add(listener);
    return () => {
      interruptionListeners.delete(listener);
    };
  }

  return { getPermissionStatus, requestPermission, start, stop, onInterrupted };
}
