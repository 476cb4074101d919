import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { WaveFile } from "wavefile";

import { readRecording } from "../../scripts/evaluate/readRecording";

const directory = mkdtempSync(path.join(tmpdir(), "pentally-recording-"));

afterAll(() => rmSync(directory, { recursive: true }));

function encodeWav({
  channels = [[0, 0]],
  sampleRate = 48000,
  bitDepth = "16",
  subformatTag,
}) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRate, bitDepth, channels);
  if (subformatTag) {
    Object.assign(wav.fmt, {
      audioFormat: 0xfffe,
      chunkSize: 40,
      cbSize: 22,
      validBitsPerSample: wav.fmt.bitsPerSample,
      subformat: [subformatTag, 0x00100000, 0xaa000080, 0x719b3800],
    });
  }
  return Buffer.from(wav.toBuffer());
}

function readBytes(bytes) {
  const filePath = path.join(directory, "pen.wav");
  writeFileSync(filePath, bytes);
  return [...readRecording(filePath).samples];
}

test.each([
  ["16-bit", { bitDepth: "16", channels: [[16384, -8192]] }],
  ["24-bit", { bitDepth: "24", channels: [[4194304, -2097152]] }],
  ["32-bit", { bitDepth: "32", channels: [[1073741824, -536870912]] }],
  ["float", { bitDepth: "32f", channels: [[0.5, -0.25]] }],
  ["double", { bitDepth: "64", channels: [[0.5, -0.25]] }],
  [
    "extensible 24-bit",
    { bitDepth: "24", channels: [[4194304, -2097152]], subformatTag: 1 },
  ],
  [
    "extensible float",
    { bitDepth: "32f", channels: [[0.5, -0.25]], subformatTag: 3 },
  ],
])("scales %s samples to full scale", (_, options) => {
  expect(readBytes(encodeWav(options))).toEqual([0.5, -0.25]);
});

test("averages stereo channels", () => {
  expect(
    readBytes(
      encodeWav({
        bitDepth: "32f",
        channels: [
          [0.5, 0],
          [0.25, -1],
        ],
      }),
    ),
  ).toEqual([0.375, -0.5]);
});

test("reads a streamed file whose header has a placeholder size", () => {
  const bytes = encodeWav({ channels: [[16384, -8192]] });
  bytes.writeUInt32LE(0xffffffff, bytes.indexOf("data") + 4);

  expect(readBytes(bytes)).toEqual([0.5, -0.25]);
});

test.each([
  ["an empty file", Buffer.alloc(0), "pen.wav: file is empty"],
  [
    "another kind of file",
    Buffer.from("ID3 and then an MP3 stream"),
    "pen.wav: not a readable WAV file",
  ],
  [
    "a header without samples",
    encodeWav({ channels: [[]] }),
    "pen.wav: file has no samples",
  ],
  [
    "a truncated file",
    encodeWav({}).subarray(0, -1),
    "pen.wav: file is truncated: expected 4 bytes of samples, got 3",
  ],
  [
    "a low sample rate",
    encodeWav({ sampleRate: 8000 }),
    "pen.wav: sample rate must be 16000 to 96000 Hz, got 8000",
  ],
  [
    "a high sample rate",
    encodeWav({ sampleRate: 192000 }),
    "pen.wav: sample rate must be 16000 to 96000 Hz, got 192000",
  ],
  ["8-bit samples", encodeWav({ bitDepth: "8" }), "got format 1 with 8 bits"],
])("rejects %s and names the cause", (_, bytes, expectedMessage) => {
  expect(() => readBytes(bytes)).toThrow(expectedMessage);
});
