// The Android resource compiler and the launcher would report these faults only on a machine with the SDK.
import { readFileSync } from "node:fs";
import path from "node:path";

import { COUNTER_URL } from "../../constants/appInfo";
import { COLORS } from "../../constants/colors";
import { listSourceFiles } from "../../scripts/native/listSourceFiles";
import { readXml } from "./support/readXml";

const SOURCE_DIRECTORY = "modules/shared-store/android/src/main";
const REMOTE_VIEWS_TAGS = [
  "FrameLayout",
  "ImageButton",
  "ImageView",
  "LinearLayout",
  "TextView",
  "include",
];

function listFiles(pattern) {
  return listSourceFiles(`${SOURCE_DIRECTORY}/${pattern}`);
}

/** Returns the capture groups of every match of `regExp`, joined with "/". */
function findInFiles(pattern, regExp) {
  return listFiles(pattern)
    .flatMap((filePath) => [...readFileSync(filePath, "utf8").matchAll(regExp)])
    .map(([, ...groups]) => groups.join("/"));
}

function getDefinedResources() {
  const fileResources = listFiles("res/*.xml").map((filePath) => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir)}/${name}`;
  });
  return [
    ...fileResources,
    ...findInFiles("res/values/*.xml", /<(\w+) name="(\w+)"/g),
    ...findInFiles("res/layout/*.xml", /@\+(id)\/(\w+)/g),
  ];
}

test.each(listFiles("*.xml"))("%s is well-formed", async (filePath) => {
  expect(Object.keys(await readXml(filePath))).toHaveLength(1);
});

test.each([
  ["*.xml", /@(\w+)\/(\w+)/g],
  ["*.kt", /(?<!android\.)\bR\.(\w+)\.(\w+)/g],
])("every resource that %s references is defined", (pattern, regExp) => {
  const definedResources = getDefinedResources();
  const references = findInFiles(pattern, regExp);

  expect(references).not.toEqual([]);
  expect(references.filter((name) => !definedResources.includes(name))).toEqual(
    [],
  );
});

test("the layouts use only views that RemoteViews supports", () => {
  const tags = findInFiles("res/layout/*.xml", /<([\w.]+)/g);

  expect(tags.filter((tag) => !REMOTE_VIEWS_TAGS.includes(tag))).toEqual([]);
});

test("a tap opens the URL that the app handles", () => {
  expect(findInFiles("*.kt", /COUNTER_URL = "(.+)"/g)).toEqual([COUNTER_URL]);
});

test("the colours equal the app's design tokens", async () => {
  const { resources } = await readXml(
    `${SOURCE_DIRECTORY}/res/values/colors.xml`,
  );
  const getTokenName = (name) =>
    name
      .replace("widget_", "")
      .replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

  expect(COLORS).toMatchObject(
    Object.fromEntries(
      resources.color.map((color) => [getTokenName(color.$.name), color._]),
    ),
  );
});
