import { readFileSync } from "node:fs";

import {
  AUDIO_FRAME_SOURCE_INTERFACE,
  SHARED_STORE_INTERFACE,
} from "./nativeInterfaces";

const KOTLIN_ROOT = "android/src/main/java/com/pentally";

function readInterface(sourcePath) {
  const source = readFileSync(`modules/${sourcePath}`, "utf8");
  const findNames = (pattern) =>
    [...source.matchAll(pattern)].map((match) => match[1]);
  return {
    name: findNames(/\bName\("(\w+)"\)/g)[0],
    functionNames: findNames(/AsyncFunction(?:<.+>)?\("(\w+)"\)/g),
    eventNames: findNames(/event = "(\w+)"/gi),
  };
}

test.each([
  [
    "audio-frame-source/ios/AudioFrameSourceModule.swift",
    AUDIO_FRAME_SOURCE_INTERFACE,
  ],
  [
    `audio-frame-source/${KOTLIN_ROOT}/audioframesource/AudioFrameSourceModule.kt`,
    AUDIO_FRAME_SOURCE_INTERFACE,
  ],
  ["shared-store/ios/SharedStoreModule.swift", SHARED_STORE_INTERFACE],
  [
    `shared-store/${KOTLIN_ROOT}/sharedstore/SharedStoreModule.kt`,
    SHARED_STORE_INTERFACE,
  ],
])("%s declares the names that its adapter uses", (sourcePath, expected) => {
  expect(readInterface(sourcePath)).toEqual(expected);
});
