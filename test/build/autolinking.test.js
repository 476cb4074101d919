import { readFileSync } from "node:fs";
import path from "node:path";

import { getLinkedLibraries } from "./support/autolinking";

// Add a native library only after checking that it is no update, analytics or crash service.
const REVIEWED_LIBRARIES = [
  "@bacons/apple-targets",
  "@expo/dom-webview",
  "@expo/log-box",
  "@react-native-async-storage/async-storage",
  "audio-frame-source",
  "expo",
  "expo-asset",
  "expo-constants",
  "expo-dev-client",
  "expo-dev-launcher",
  "expo-dev-menu",
  "expo-dev-menu-interface",
  "expo-file-system",
  "expo-font",
  "expo-haptics",
  "expo-json-utils",
  "expo-keep-awake",
  "expo-linear-gradient",
  "expo-localization",
  "expo-manifests",
  "expo-modules-core",
  "expo-modules-jsi",
  "expo-speech",
  "expo-splash-screen",
  "expo-status-bar",
  "expo-system-ui",
  // Only the interfaces that expo-dev-client compiles against, without expo-updates.
  "expo-updates-interface",
  "react-native-gesture-handler",
  "react-native-reanimated",
  "react-native-safe-area-context",
  "react-native-screens",
  "react-native-svg",
  "react-native-worklets",
  "shared-store",
];

const libraries = {
  ios: getLinkedLibraries("ios"),
  android: getLinkedLibraries("android"),
};

function findExpoModule(platform, name) {
  return libraries[platform].expoModules.find(
    ({ packageName }) => packageName === name,
  );
}

function readSwiftClass({ pods }, className) {
  return readFileSync(
    path.join(pods[0].podspecDir, `${className}.swift`),
    "utf8",
  );
}

describe.each([
  ["audio-frame-source", "AudioFrameSourceModule"],
  ["shared-store", "SharedStoreModule"],
])("%s", (name, className) => {
  test("links its Swift class", () => {
    const expoModule = findExpoModule("ios", name);

    expect(readSwiftClass(expoModule, expoModule.modules[0].class)).toContain(
      `public final class ${className}: Module`,
    );
  });

  test("links its Kotlin class", () => {
    const [{ sourceDir, modules }] = findExpoModule("android", name).projects;
    const classPath = modules[0].classifier.replaceAll(".", "/");

    expect(
      readFileSync(`${sourceDir}/src/main/java/${classPath}.kt`, "utf8"),
    ).toContain(`class ${className} : Module()`);
  });
});

test("shared-store links its app delegate subscriber", () => {
  const expoModule = findExpoModule("ios", "shared-store");
  const [className] = expoModule.appDelegateSubscribers;

  expect(readSwiftClass(expoModule, className)).toContain(
    `public final class ${className}: ExpoAppDelegateSubscriber`,
  );
});

test.each(["ios", "android"])(
  "%s links no update, analytics or crash service",
  (platform) => {
    const { expoModules, reactNativeModules } = libraries[platform];
    const names = [
      ...expoModules.map(({ packageName }) => packageName),
      ...reactNativeModules.map(({ name }) => name),
    ];

    expect(names.filter((name) => !REVIEWED_LIBRARIES.includes(name))).toEqual(
      [],
    );
  },
);
