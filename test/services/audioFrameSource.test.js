import { createAudioFrameSource } from "../../services/audioFrameSource";
import { mockNativeModule } from "./mockNativeModule";
import { AUDIO_FRAME_SOURCE_INTERFACE } from "./nativeInterfaces";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

let nativeModule;
let source;
let onFrame;
let onInterrupted;

beforeEach(() => {
  nativeModule = mockNativeModule(AUDIO_FRAME_SOURCE_INTERFACE);
  source = createAudioFrameSource();
  onFrame = jest.fn();
  onInterrupted = jest.fn();
  source.onInterrupted(onInterrupted);
});

function getLastCaptureId() {
  return nativeModule.start.mock.lastCall[0];
}

function emitBuffer(sampleCount, captureId = getLastCaptureId()) {
  const data = new Uint8Array(new Float32Array(sampleCount).fill(0.5).buffer);
  nativeModule.emit("onAudioBuffer", { captureId, data, sampleRate: 44100 });
}

function emitInterruption(captureId = getLastCaptureId()) {
  nativeModule.emit("onCaptureInterrupted", { captureId });
}

describe("permission", () => {
  test("returns the native status", async () => {
    nativeModule.getPermission.mockResolvedValue({ status: "undetermined" });

    expect(await source.getPermissionStatus()).toBe("undetermined");
  });

  test("asks again after a denial", async () => {
    nativeModule.getPermission.mockResolvedValue({ status: "denied" });
    nativeModule.requestPermission.mockResolvedValue({ status: "granted" });

    expect(await source.requestPermission()).toBe("granted");
  });

  test("does not ask when already granted", async () => {
    nativeModule.getPermission.mockResolvedValue({ status: "granted" });

    expect(await source.requestPermission()).toBe("granted");
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });
});

describe("start", () => {
  test("delivers frames at the native sample rate", async () => {
    await source.start(onFrame);

    emitBuffer(1024);

    expect(onFrame.mock.calls).toEqual([
      [{ samples: new Float32Array(1024).fill(0.5), sampleRate: 44100 }],
    ]);
  });

  test("delivers a frame that arrives before it resolves", async () => {
    const startPromise = source.start(onFrame);

    emitBuffer(1024);
    await startPromise;

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  test("rejects when the microphone is busy", async () => {
    nativeModule.start.mockRejectedValue(new Error("busy"));

    await expect(source.start(onFrame)).rejects.toThrow("busy");
  });

  test("drops a late buffer of the previous capture", async () => {
    await source.start(onFrame);
    const previousCaptureId = getLastCaptureId();
    await source.start(onFrame);

    emitBuffer(1024, previousCaptureId);

    expect(onFrame).not.toHaveBeenCalled();
  });

  test("discards the incomplete frame of the previous capture", async () => {
    await source.start(onFrame);
    emitBuffer(1000);
    await source.start(onFrame);

    emitBuffer(1000);

    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe("stop", () => {
  test("reaches the native module while start is pending", async () => {
    nativeModule.start.mockReturnValue(new Promise(() => {}));
    source.start(onFrame);

    await source.stop();

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test("drops the frames of a start that was pending", async () => {
    await Promise.all([source.start(onFrame), source.stop()]);

    emitBuffer(1024);

    expect(onFrame).not.toHaveBeenCalled();
  });

  test("drops the rest of the buffer when called from onFrame", async () => {
    onFrame.mockImplementation(source.stop);
    await source.start(onFrame);

    emitBuffer(4800);

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  test("resolves when the native call fails", async () => {
    nativeModule.stop.mockRejectedValue(new Error("destroyed"));

    await expect(source.stop()).resolves.toBeUndefined();
  });
});

describe("interruption", () => {
  beforeEach(() => source.start(onFrame));

  test("is reported once per capture", () => {
    emitInterruption();
    emitInterruption();

    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  test("ends the delivery of frames", () => {
    emitInterruption();

    emitBuffer(1024);

    expect(onFrame).not.toHaveBeenCalled();
  });

  test("of the previous capture is ignored", async () => {
    const previousCaptureId = getLastCaptureId();
    await source.start(onFrame);

    emitInterruption(previousCaptureId);

    expect(onInterrupted).not.toHaveBeenCalled();
  });

  test("is not reported to an unsubscribed listener", () => {
    const listener = jest.fn();
    const unsubscribe = source.onInterrupted(listener);
    unsubscribe();

    emitInterruption();

    expect(listener).not.toHaveBeenCalled();
  });
});
