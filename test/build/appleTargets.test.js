import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { COUNTER_URL } from "../../constants/appInfo";
import { COLORS } from "../../constants/colors";
import englishLocale from "../../i18n/locales/en.json";
import { readLocales } from "../../scripts/nativeStrings/readLocales";

const PHONE_APP = "PenTally";
const WIDGET = "PenTallyWidget";
const WATCH_APP = "PenTallyWatch";
const WATCH_WIDGET = "PenTallyWatchWidget";
const EXTENSIONS = [WIDGET, WATCH_WIDGET];
const COMPANIONS = [WATCH_APP, ...EXTENSIONS];
const ALL_TARGETS = [PHONE_APP, ...COMPANIONS];

// Xcode's values of `dstSubfolderSpec`.
const PLUGINS_DIRECTORY = 13;
const PRODUCTS_DIRECTORY = 16;

const { knownRegions, targets } = XcodeProject.open(
  "ios/PenTally.xcodeproj/project.pbxproj",
).rootObject.props;

function getTarget(name) {
  return targets.find((target) => target.props.name === name).props;
}

/** Throws if the setting differs between Debug and Release. */
function getBuildSetting(targetName, key) {
  const [debugValue, releaseValue] = getTarget(
    targetName,
  ).buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings[key],
  );
  if (debugValue !== releaseValue) {
    throw new Error(
      `${key} of ${targetName} is both ${debugValue} and ${releaseValue}`,
    );
  }
  return debugValue;
}

function listEmbeddedProducts(targetName) {
  return getTarget(targetName)
    .buildPhases.filter(({ isa }) => isa === "PBXCopyFilesBuildPhase")
    .flatMap(({ props: { files, dstSubfolderSpec, dstPath } }) =>
      files.map((file) => [
        file.props.fileRef.props.path,
        dstSubfolderSpec,
        dstPath,
      ]),
    );
}

/** Lists the contents of the directories under targets/ that Xcode builds into the target. */
function listTargetPaths(targetName, suffix) {
  return getTarget(targetName)
    .fileSystemSynchronizedGroups.map(({ props }) => `targets/${props.path}`)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((relativePath) =>
        path.join(directory, relativePath),
      ),
    )
    .filter((filePath) => filePath.endsWith(suffix));
}

function readTargetFiles(targetName, suffix) {
  return listTargetPaths(targetName, suffix).map((filePath) =>
    readFileSync(filePath, "utf8"),
  );
}

function readSwiftSource(targetName) {
  return readTargetFiles(targetName, ".swift").join("\n");
}

function readPlistOfSetting(targetName, key) {
  const filePath = path.join("ios", getBuildSetting(targetName, key));
  return plist.parse(readFileSync(filePath, "utf8"));
}

describe("project", () => {
  test("has the phone app and three companion targets", () => {
    const productTypes = targets.map(({ props }) => [
      props.name,
      props.productType,
    ]);

    expect(Object.fromEntries(productTypes)).toEqual({
      [PHONE_APP]: "com.apple.product-type.application",
      [WIDGET]: "com.apple.product-type.app-extension",
      [WATCH_APP]: "com.apple.product-type.application",
      [WATCH_WIDGET]: "com.apple.product-type.app-extension",
    });
  });

  test("is localized in every language of i18n/locales", () => {
    expect([...knownRegions].sort()).toEqual([
      "Base",
      ...Object.keys(readLocales()),
    ]);
  });

  test("embeds the watch app and the widget in the phone app", () => {
    expect(listEmbeddedProducts(PHONE_APP)).toEqual([
      [
        "PenTallyWatch.app",
        PRODUCTS_DIRECTORY,
        "$(CONTENTS_FOLDER_PATH)/Watch",
      ],
      ["PenTallyWidget.appex", PLUGINS_DIRECTORY, ""],
    ]);
  });

  test("embeds the watch widget in the watch app", () => {
    expect(listEmbeddedProducts(WATCH_APP)).toEqual([
      ["PenTallyWatchWidget.appex", PLUGINS_DIRECTORY, ""],
    ]);
  });

  test.each([
    [PHONE_APP, [WATCH_APP, WIDGET]],
    [WATCH_APP, [WATCH_WIDGET]],
  ])("builds the embedded targets before %s", (name, expectedNames) => {
    const dependencyNames = getTarget(name).dependencies.map(
      ({ props }) => props.target.props.name,
    );

    expect(dependencyNames).toEqual(expectedNames);
  });
});

describe("build settings", () => {
  test.each([
    [WIDGET, "com.pentally.app.widget"],
    [WATCH_APP, "com.pentally.app.watch"],
    [WATCH_WIDGET, "com.pentally.app.watch.widget"],
  ])("%s has the bundle identifier %s", (name, identifier) => {
    expect(getBuildSetting(name, "PRODUCT_BUNDLE_IDENTIFIER")).toBe(identifier);
  });

  test.each([
    [WIDGET, "IPHONEOS_DEPLOYMENT_TARGET", 17],
    [WATCH_APP, "WATCHOS_DEPLOYMENT_TARGET", 10],
    [WATCH_WIDGET, "WATCHOS_DEPLOYMENT_TARGET", 10],
  ])("%s has %s %d", (name, key, version) => {
    expect(Number(getBuildSetting(name, key))).toBe(version);
  });

  test.each(COMPANIONS)("%s is displayed as PenTally", (name) => {
    expect(getBuildSetting(name, "INFOPLIST_KEY_CFBundleDisplayName")).toBe(
      "PenTally",
    );
  });

  test.each(COMPANIONS)("%s has the phone app's version", (name) => {
    expect(readPlistOfSetting(PHONE_APP, "INFOPLIST_FILE")).toMatchObject({
      CFBundleShortVersionString: getBuildSetting(name, "MARKETING_VERSION"),
      CFBundleVersion: String(getBuildSetting(name, "CURRENT_PROJECT_VERSION")),
    });
  });

  test.each(ALL_TARGETS)(
    "%s is entitled to the app group that it opens",
    (name) => {
      const [, appGroup] = readSwiftSource(name).match(/appGroup = "(.+)"/);

      expect(readPlistOfSetting(name, "CODE_SIGN_ENTITLEMENTS")).toEqual({
        "com.apple.security.application-groups": [appGroup],
      });
    },
  );

  test.each(EXTENSIONS)("%s is a WidgetKit extension", (name) => {
    expect(readPlistOfSetting(name, "INFOPLIST_FILE").NSExtension).toEqual({
      NSExtensionPointIdentifier: "com.apple.widgetkit-extension",
    });
  });
});

describe("watch app", () => {
  const infoPlist = readPlistOfSetting(WATCH_APP, "INFOPLIST_FILE");

  test("names the phone app as its companion", () => {
    expect(
      getBuildSetting(
        WATCH_APP,
        "INFOPLIST_KEY_WKCompanionAppBundleIdentifier",
      ),
    ).toBe("com.pentally.app");
  });

  test("has the English microphone usage text by default", () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toBe(
      englishLocale.permission.microphone,
    );
  });

  test("has only the audio background mode", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("declares the type of its extended runtime session", () => {
    expect(infoPlist.WKBackgroundModes).toEqual(["self-care"]);
  });

  test("declares the Control's action as an OpenIntent, so that it runs in the app", () => {
    const [, intentName] = readSwiftSource(WATCH_WIDGET).match(
      /ControlWidgetButton\(action: (\w+)/,
    );

    expect(readSwiftSource(WATCH_APP)).toContain(
      `struct ${intentName}: OpenIntent`,
    );
  });

  // The plugin only logs a warning when it cannot generate the icon, and Xcode then fails.
  test("has an icon", () => {
    expect(listTargetPaths(WATCH_APP, ".png")).toEqual([
      expect.stringContaining("AppIcon.appiconset"),
    ]);
  });
});

describe("widget", () => {
  test("opens the URL that the app handles", () => {
    expect(readSwiftSource(WIDGET)).toContain(
      `.widgetURL(URL(string: "${COUNTER_URL}"))`,
    );
  });

  test("posts the notification that the shared store observes", () => {
    const observerSource = readFileSync(
      "modules/shared-store/ios/BatchNotification.swift",
      "utf8",
    );
    const [, name] = observerSource.match(/Notification\.Name\("(.+)"\)/);

    expect(readSwiftSource(WIDGET)).toContain(`CFNotificationName("${name}"`);
  });
});

describe("privacy manifests", () => {
  test.each(EXTENSIONS)(
    "%s declares no tracking and no collected data",
    (name) => {
      const manifests = readTargetFiles(name, "PrivacyInfo.xcprivacy");

      expect(manifests.map((manifest) => plist.parse(manifest))).toEqual([
        {
          NSPrivacyAccessedAPITypes: [],
          NSPrivacyCollectedDataTypes: [],
          NSPrivacyTracking: false,
          NSPrivacyTrackingDomains: [],
        },
      ]);
    },
  );

  test("aggregation is on, so pod install adds the phone app's manifest to the watch app", () => {
    const podfileProperties = JSON.parse(
      readFileSync("ios/Podfile.properties.json", "utf8"),
    );

    expect(
      podfileProperties["apple.privacyManifestAggregationEnabled"],
    ).not.toBe("false");
  });

  test.each([PHONE_APP, WATCH_APP])(
    "%s gets no second manifest from targets/",
    (name) => {
      expect(listTargetPaths(name, "PrivacyInfo.xcprivacy")).toEqual([]);
    },
  );
});

describe("sources", () => {
  test.each(COMPANIONS)(
    "%s has no two Swift files of the same name",
    (name) => {
      const fileNames = listTargetPaths(name, ".swift").map((filePath) =>
        path.basename(filePath),
      );

      expect(fileNames).toEqual([...new Set(fileNames)]);
    },
  );

  // `swift test` compiles a target's core without its platform code and views.
  test.each(COMPANIONS)("%s has no two types of the same name", (name) => {
    const typeNames = readSwiftSource(name).match(
      /(?<=^(?:final class|class|enum|protocol|struct) )\w+/gm,
    );

    expect(typeNames).toEqual([...new Set(typeNames)]);
  });

  test.each([
    [WIDGET, "Localizable.xcstrings"],
    [WATCH_APP, "Localizable.xcstrings"],
    [WATCH_APP, "AppShortcuts.xcstrings"],
    [WATCH_WIDGET, "Localizable.xcstrings"],
  ])("%s has a string literal for each key of %s", (name, catalogName) => {
    const [catalog] = readTargetFiles(name, catalogName);
    const literals = Object.keys(JSON.parse(catalog).strings).map(
      (key) => `"${key.replace("${applicationName}", "\\(.applicationName)")}"`,
    );
    const platformSource = listTargetPaths(name, ".swift")
      .filter((filePath) => filePath.includes("/Platform/"))
      .map((filePath) => readFileSync(filePath, "utf8"))
      .join("\n");

    expect(
      literals.filter((literal) => !platformSource.includes(literal)),
    ).toEqual([]);
  });

  test("the palette has the values of constants/colors.js", () => {
    const [source] = readTargetFiles(WIDGET, "Palette.swift");
    const colors = [
      ...source.matchAll(/let (\w+) = makeColor\(0x(\w+)\)/g),
    ].map(([, name, digits]) => [name, `#${digits}`]);

    expect(colors).not.toHaveLength(0);
    expect(COLORS).toMatchObject(Object.fromEntries(colors));
  });
});
