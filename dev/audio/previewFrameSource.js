import { createFrameSplitter } from "../../services/frameSplitter";
import { createEmitter } from "../../test/fakes/emitter";
import { SAMPLE_RATE } from "../../test/support/audio/synthesis";

const SLOW_START_MS = 3000;

/**
 * An AudioFrameSource over `input` (`webMicrophone` or `simulatedRoom`). The preview controls can mix sounds into it
 * and make it fail. `onStart` is called whenever a stream opens.
 */
export function createPreviewFrameSource(input, onStart) {
  const interruptions = createEmitter();
  let queuedSamples = new Float32Array(0);
  let closeStream = null;

  function mixQueuedSamples(samples) {
    const mixed = samples.map(
      (sample, index) => sample + (queuedSamples[index] ?? 0),
    );
    queuedSamples = queuedSamples.subarray(samples.length);
    return mixed;
  }

  const source = {
    isDenied: false,
    isBusy: false,
    isSlow: false,

    getPermissionStatus: async () =>
      source.isDenied ? "denied" : input.getPermissionStatus(),
    requestPermission: async () =>
      source.isDenied ? "denied" : input.requestPermission(),
    async start(onFrame) {
      if (source.isSlow)
        await new Promise((resolve) => setTimeout(resolve, SLOW_START_MS));
      if (source.isBusy)
        throw new Error("The preview controls made the microphone busy");
      const splitBuffer = createFrameSplitter(onFrame);
      queuedSamples = new Float32Array(0);
      closeStream = await input.openStream((samples) =>
        splitBuffer(
          new Uint8Array(mixQueuedSamples(samples).buffer),
          SAMPLE_RATE,
        ),
      );
      onStart?.();
    },
    async stop() {
      closeStream?.();
      closeStream = null;
    },
    onInterrupted: interruptions.subscribe,

    queueSound(samples) {
      const joined = new Float32Array(queuedSamples.length + samples.length);
      joined.set(queuedSamples);
      joined.set(samples, queuedSamples.length);
      queuedSamples = joined;
    },
    async emitInterruption() {
      await source.stop();
      interruptions.emit();
    },
  };
  return source;
}
