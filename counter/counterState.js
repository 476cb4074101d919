const STATE_BY_CAPTURE_STATUS = {
  idle: "idle",
  starting: "paused",
  listening: "listening",
  paused: "paused",
  denied: "micDenied",
  unavailable: "paused",
};

export function isCaptureActive(captureStatus) {
  return captureStatus === "starting" || captureStatus === "listening";
}

export function getCounterState({ count, target, captureStatus }) {
  return count >= target ? "reached" : STATE_BY_CAPTURE_STATUS[captureStatus];
}
