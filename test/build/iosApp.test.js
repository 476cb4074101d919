import plist from "@expo/plist";
import { readFileSync } from "node:fs";

import { readLocales } from "../../scripts/nativeStrings/readLocales";

const locales = readLocales();

function readAppFile(relativePath) {
  return readFileSync(`ios/PenTally/${relativePath}`, "utf8");
}

function readPlist(relativePath) {
  return plist.parse(readAppFile(relativePath));
}

test("has no background mode", () => {
  expect(readPlist("Info.plist")).not.toHaveProperty("UIBackgroundModes");
});

// An app built with the iOS 27 SDK does not launch without it.
test("adopts the scene life cycle", () => {
  const { UISceneConfigurations } =
    readPlist("Info.plist").UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({
      UISceneDelegateClassName: "EXExpoAppSceneDelegate",
    }),
  ]);
});

test("leaves starting React Native to the scene delegate", () => {
  expect(readAppFile("AppDelegate.swift")).not.toContain("startReactNative");
});

test("excludes its storage from backups", () => {
  expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("declares no tracking and no collected data", () => {
  expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test("declares every language in i18n/locales", () => {
  expect(readPlist("Info.plist").CFBundleLocalizations).toEqual(
    Object.keys(locales),
  );
});

test("has the English microphone text by default", () => {
  expect(readPlist("Info.plist").NSMicrophoneUsageDescription).toMatch(
    /^PenTally listens for your pen’s clicks/,
  );
});

// Expo does not escape the text, so a straight double quote in a translation fails here, as it would in Xcode.
test.each(Object.keys(locales))("has the microphone text in %s", (language) => {
  const quotedText = JSON.stringify(locales[language].permission.microphone);

  expect(readAppFile(`Supporting/${language}.lproj/InfoPlist.strings`)).toBe(
    `NSMicrophoneUsageDescription = ${quotedText};`,
  );
});

test("is entitled to the app group that the shared store opens", () => {
  const source = readFileSync(
    "modules/shared-store/ios/AppGroup.swift",
    "utf8",
  );
  const [, identifier] = source.match(/identifier = "(.+)"/);

  expect(readPlist("PenTally.entitlements")).toEqual({
    "com.apple.security.application-groups": [identifier],
  });
});

test("signs with the team in APPLE_TEAM_ID", () => {
  const project = readFileSync(
    "ios/PenTally.xcodeproj/project.pbxproj",
    "utf8",
  );

  expect([...new Set(project.match(/(?<=DEVELOPMENT_TEAM = "?)\w+/g))]).toEqual(
    ["ABCDE12345"],
  );
});
