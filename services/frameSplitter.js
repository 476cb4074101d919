import { FRAME_LENGTH } from "../detector/config";

/**
 * Returns a function that takes float32 samples as a Uint8Array of any length and alignment, and calls `onFrame`
 * for each complete frame. Every frame reuses one `samples` array.
 */
export function createFrameSplitter(onFrame) {
  const samples = new Float32Array(FRAME_LENGTH);
  const frameBytes = new Uint8Array(samples.buffer);
  let frameOffset = 0;

  return function splitBuffer(bytes, sampleRate) {
    let offset = 0;
    while (offset < bytes.length) {
      const missingByteCount = frameBytes.length - frameOffset;
      const chunk = bytes.subarray(offset, offset + missingByteCount);
      frameBytes.set(chunk, frameOffset);
      offset += chunk.length;
      frameOffset += chunk.length;
      if (frameOffset === frameBytes.length) {
        frameOffset = 0;
        onFrame({ samples, sampleRate });
      }
    }
  };
}
