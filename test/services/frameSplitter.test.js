import * as fc from "fast-check";

import { createFrameSplitter } from "../../services/frameSplitter";

function createRamp(sampleCount) {
  return Array.from({ length: sampleCount }, (_, index) => index);
}

function encodeSamples(samples) {
  return new Uint8Array(Float32Array.from(samples).buffer);
}

function splitBuffers(buffers) {
  const frames = [];
  const splitBuffer = createFrameSplitter(({ samples }) =>
    frames.push([...samples]),
  );
  buffers.forEach((bytes) => splitBuffer(bytes, 48000));
  return frames;
}

test("emits only complete frames of 1,024 samples", () => {
  const frames = splitBuffers([encodeSamples(createRamp(4800))]);

  expect(frames.map(({ length }) => length)).toEqual([1024, 1024, 1024, 1024]);
});

test("emits every sample once and in order, for any buffer boundaries", () => {
  const samples = createRamp(3072);

  fc.assert(
    fc.property(fc.array(fc.nat(samples.length)), (splitIndices) => {
      const startIndices = [0, ...splitIndices].sort(
        (first, second) => first - second,
      );
      const buffers = startIndices.map((startIndex, index) =>
        encodeSamples(samples.slice(startIndex, startIndices[index + 1])),
      );

      expect(splitBuffers(buffers).flat()).toEqual(samples);
    }),
    { seed: 1 },
  );
});

test("reads a buffer at an unaligned byte offset", () => {
  const samples = createRamp(1024);
  const bytes = Uint8Array.of(255, ...encodeSamples(samples)).subarray(1);

  expect(splitBuffers([bytes])).toEqual([samples]);
});
