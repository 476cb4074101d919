import { statSync } from "node:fs";
import path from "node:path";

import licenses from "../../assets/licenses.json";
import {
  describeBundle,
  exportBundles,
  PLATFORMS,
  readOutputJson,
} from "../../scripts/exportBundles";
import { collectLicenses } from "../../scripts/licenses/collectLicenses";
import { readLocales } from "../../scripts/nativeStrings/readLocales";

const EXPORT_TIMEOUT_MS = 15 * 60 * 1000;

beforeAll(() => exportBundles(), EXPORT_TIMEOUT_MS);

describe.each(PLATFORMS)("the %s bundle", (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    ({ bundlePath, sourcePaths } = describeBundle(platform));
  });

  test("is Hermes bytecode", () => {
    expect(path.extname(bundlePath)).toBe(".hbc");
  });

  test("is 5 MB at most", () => {
    const { size } = statSync(bundlePath);

    expect(size).toBeLessThanOrEqual(5_000_000);
  });

  test("contains the native adapters", () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        "/services/audioFrameSource.js",
        "/services/sharedStore.js",
      ]),
    );
  });

  test("contains nothing from dev/, test/ or scripts/", () => {
    expect(
      sourcePaths.filter((sourcePath) =>
        /^\/(dev|test|scripts)\//.test(sourcePath),
      ),
    ).toEqual([]);
  });

  test("contains one date-fns locale per language", () => {
    const localePaths = sourcePaths.filter((sourcePath) =>
      /\/date-fns\/locale\/[\w-]+\.c?js$/.test(sourcePath),
    );

    expect(localePaths).toHaveLength(Object.keys(readLocales()).length);
  });
});

test("the assets contain only the fonts in use", () => {
  const fontNames = Object.values(readOutputJson("assetmap.json"))
    .filter(({ type }) => ["otf", "ttf"].includes(type))
    .map(({ name }) => name);

  expect(fontNames.sort()).toEqual([
    "Ionicons",
    "Rubik_400Regular",
    "Rubik_500Medium",
    "Rubik_600SemiBold",
  ]);
});

test("the output of `npm run generate:licenses` is up to date", () => {
  expect(licenses).toEqual(collectLicenses());
});
