import { existsSync } from "node:fs";

import { getLinkedLibraries } from "./support/autolinking";
import { readXml } from "./support/readXml";

const { expoModules, reactNativeModules } = getLinkedLibraries("android");
const projectDirectories = [
  "android/app",
  "node_modules/react-native/ReactAndroid",
  ...expoModules.flatMap(({ projects = [] }) =>
    projects.map(({ sourceDir }) => sourceDir),
  ),
  ...reactNativeModules.map(({ platforms }) => platforms.android.sourceDir),
];

/** Reads the manifests of the app and of every linked npm library that Gradle merges for `buildType`. */
async function readManifests(buildType) {
  const filePaths = projectDirectories
    .flatMap((directory) => [
      `${directory}/src/main/AndroidManifest.xml`,
      `${directory}/src/${buildType}/AndroidManifest.xml`,
    ])
    .filter(existsSync);
  const documents = await Promise.all(filePaths.map(readXml));
  return documents.map(({ manifest }) => manifest);
}

function getName(element) {
  return element.$["android:name"];
}

async function getMergedPermissions(buildType) {
  const elements = (await readManifests(buildType)).flatMap(
    (manifest) => manifest["uses-permission"] ?? [],
  );
  const removedNames = elements
    .filter((element) => element.$["tools:node"] === "remove")
    .map(getName);
  return [...new Set(elements.map(getName))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

async function getApplicationAttributes() {
  const { manifest } = await readXml(
    "android/app/src/main/AndroidManifest.xml",
  );
  return manifest.application[0].$;
}

test("the release build has only the microphone and vibration permissions", async () => {
  expect(await getMergedPermissions("release")).toEqual([
    "android.permission.RECORD_AUDIO",
    "android.permission.VIBRATE",
  ]);
});

test("the debug build can reach Metro", async () => {
  expect(await getMergedPermissions("debug")).toContain(
    "android.permission.INTERNET",
  );
});

test("backups are off", async () => {
  expect(await getApplicationAttributes()).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test.each(["cloud-backup", "device-transfer"])(
  "%s excludes every storage domain",
  async (section) => {
    const rules = await readXml(
      "android/app/src/main/res/xml/data_extraction_rules.xml",
    );
    const [{ exclude }] = rules["data-extraction-rules"][section];

    expect(exclude.map((element) => element.$)).toEqual([
      { domain: "root", path: "." },
      { domain: "file", path: "." },
      { domain: "database", path: "." },
      { domain: "sharedpref", path: "." },
      { domain: "external", path: "." },
    ]);
  },
);

test("right-to-left layouts are enabled", async () => {
  expect(await getApplicationAttributes()).toMatchObject({
    "android:supportsRtl": "true",
  });
});

describe("the widget receiver", () => {
  let receiver;

  beforeAll(async () => {
    receiver = (await readManifests("release"))
      .flatMap((manifest) => manifest.application?.[0].receiver ?? [])
      .find((element) => getName(element).endsWith(".CounterWidgetProvider"));
  });

  test("names an existing class", () => {
    const classPath = getName(receiver).replaceAll(".", "/");

    expect(
      existsSync(`modules/shared-store/android/src/main/java/${classPath}.kt`),
    ).toBe(true);
  });

  test("is declared as a widget provider", () => {
    expect(receiver["intent-filter"][0].action.map(getName)).toContain(
      "android.appwidget.action.APPWIDGET_UPDATE",
    );
    expect(receiver["meta-data"][0].$).toEqual({
      "android:name": "android.appwidget.provider",
      "android:resource": "@xml/widget_provider",
    });
  });

  test("accepts no broadcast from other apps", () => {
    expect(receiver.$["android:exported"]).toBe("false");
  });
});
