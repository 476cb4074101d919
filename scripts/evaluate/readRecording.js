import { readFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { MIN_SAMPLE_RATE } from "../../detector/config";
import { accessFile } from "./commandLine";

const MAX_SAMPLE_RATE = 96000;
const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
// wavefile's name for each supported format and sample size.
const BIT_DEPTH_CODES = {
  [FORMAT_PCM]: { 16: "16", 24: "24", 32: "32" },
  [FORMAT_FLOAT]: { 32: "32f", 64: "64" },
};
// A recorder that writes to a pipe cannot know the size, and declares one of at least this many bytes.
const MIN_PLACEHOLDER_SIZE = 0x7fff0000;

function parseWav(bytes) {
  if (bytes.length === 0) throw new Error("file is empty");
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`not a readable WAV file (${error.message})`);
  }
}

function getFormatTag({ audioFormat, subformat }) {
  return audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
}

function validateWav({ fmt, data }) {
  const formatTag = getFormatTag(fmt);
  if (!BIT_DEPTH_CODES[formatTag]?.[fmt.bitsPerSample]) {
    throw new Error(
      `samples must be 16-, 24- or 32-bit PCM or float, got format ${formatTag} with ${fmt.bitsPerSample} bits`,
    );
  }
  if (fmt.sampleRate < MIN_SAMPLE_RATE || fmt.sampleRate > MAX_SAMPLE_RATE) {
    throw new Error(
      `sample rate must be ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, got ${fmt.sampleRate}`,
    );
  }
  if (
    data.samples.length < data.chunkSize &&
    data.chunkSize < MIN_PLACEHOLDER_SIZE
  ) {
    throw new Error(
      `file is truncated: expected ${data.chunkSize} bytes of samples, got ${data.samples.length}`,
    );
  }
  if (fmt.numChannels === 0 || data.samples.length === 0)
    throw new Error("file has no samples");
}

/** Returns interleaved samples in [-1, 1]. */
function decodeSamples({ container, fmt, data }) {
  const formatTag = getFormatTag(fmt);
  // wavefile takes extensible float samples for integers, so they are decoded under a plain header.
  const plainWav = new WaveFile();
  plainWav.fromScratch(
    1,
    fmt.sampleRate,
    BIT_DEPTH_CODES[formatTag][fmt.bitsPerSample],
    [],
    { container },
  );
  const surplusLength = data.samples.length % (fmt.bitsPerSample / 8);
  plainWav.data.samples = data.samples.subarray(
    0,
    data.samples.length - surplusLength,
  );
  const fullScale =
    formatTag === FORMAT_FLOAT ? 1 : 2 ** (fmt.bitsPerSample - 1);
  return plainWav.getSamples(true).map((sample) => sample / fullScale);
}

function mixToMono(interleaved, channelCount) {
  const samples = new Float32Array(
    Math.floor(interleaved.length / channelCount),
  );
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++)
      sum += interleaved[index * channelCount + channel];
    samples[index] = sum / channelCount;
  }
  return samples;
}

/** Reads a WAV file as `{ samples, sampleRate }`, with its channels averaged. */
export function readRecording(filePath) {
  return accessFile(filePath, () => {
    const wav = parseWav(readFileSync(filePath));
    validateWav(wav);
    return {
      samples: mixToMono(decodeSamples(wav), wav.fmt.numChannels),
      sampleRate: wav.fmt.sampleRate,
    };
  });
}
