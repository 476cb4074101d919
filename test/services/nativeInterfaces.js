// The mocks are built from these names, and nativeInterfaces.test.js compares them with the Swift and Kotlin sources.

export const AUDIO_FRAME_SOURCE_INTERFACE = {
  name: "AudioFrameSource",
  functionNames: ["getPermission", "requestPermission", "start", "stop"],
  eventNames: ["onAudioBuffer", "onCaptureInterrupted"],
};

export const SHARED_STORE_INTERFACE = {
  name: "SharedStore",
  functionNames: [
    "writeSnapshot",
    "readSnapshot",
    "readBatches",
    "deleteBatches",
  ],
  eventNames: ["onBatchStored"],
};
