import { execFileSync } from "node:child_process";

function runAutolinking(command, platform) {
  const output = execFileSync(
    "npx",
    ["expo-modules-autolinking", command, "--platform", platform, "--json"],
    { encoding: "utf8" },
  );
  return JSON.parse(output);
}

/** Returns the native libraries that the build links for `platform`, "ios" or "android". */
export function getLinkedLibraries(platform) {
  const expoPlatform = platform === "ios" ? "apple" : platform;
  const { dependencies } = runAutolinking("react-native-config", platform);
  return {
    expoModules: runAutolinking("resolve", expoPlatform).modules,
    reactNativeModules: Object.values(dependencies),
  };
}
