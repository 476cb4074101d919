import { createFrameSplitter } from "../../services/frameSplitter";
import { SAMPLE_RATE } from "../support/audio/synthesis";
import { createEmitter } from "./emitter";

/** Replays samples as frames. Every `start` opens another stream, so a test can see a leaked one. */
export function createFakeAudioFrameSource() {
  const interruptions = createEmitter();
  const streams = [];

  const source = {
    permissionStatus: "undetermined",
    permissionResponse: "granted",
    isBusy: false,
    maxStreamCount: 0,

    getPermissionStatus: async () => source.permissionStatus,
    async requestPermission() {
      source.permissionStatus = await source.permissionResponse;
      return source.permissionStatus;
    },
    async start(onFrame) {
      if (await source.isBusy) throw new Error("The microphone is busy");
      streams.push(createFrameSplitter(onFrame));
      source.maxStreamCount = Math.max(source.maxStreamCount, streams.length);
    },
    async stop() {
      streams.pop();
    },
    onInterrupted: interruptions.subscribe,

    getStreamCount: () => streams.length,
    playSamples(samples) {
      for (const splitBuffer of [...streams])
        splitBuffer(new Uint8Array(samples.buffer), SAMPLE_RATE);
    },
    emitInterruption() {
      streams.pop();
      interruptions.emit();
    },
  };
  return source;
}
