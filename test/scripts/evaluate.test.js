import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { WaveFile } from "wavefile";

import { renderEvenClicks } from "../support/audio/detection";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const directory = mkdtempSync(path.join(tmpdir(), "pentally-evaluate-"));

function writeClicks(file, options) {
  const wav = new WaveFile();
  wav.fromScratch(1, 48000, "32f", renderEvenClicks(options));
  writeFileSync(path.join(directory, file), wav.toBuffer());
}

function writeManifest(text) {
  writeFileSync(path.join(directory, "manifest.json"), text);
}

/** Runs the command as npm does for a user whose working directory is `directory`. */
function runEvaluate(...args) {
  return spawnSync(
    process.execPath,
    ["--require", "tsx/cjs", "scripts/evaluate/index.js", ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, INIT_CWD: directory },
      encoding: "utf8",
    },
  );
}

function findRow(stdout, label) {
  return stdout
    .split("\n")
    .map((line) => line.split(/ {2,}/))
    .find((cells) => cells[0] === label);
}

beforeAll(() => {
  writeClicks("three.wav", { clickCount: 3, intervalS: 0.5, durationS: 3 });
  writeClicks("quiet.wav", { clickCount: 10, peakDbfs: -40 });
});

afterEach(() => rmSync(path.join(directory, "manifest.json"), { force: true }));

afterAll(() => rmSync(directory, { recursive: true }));

test("prints the count of a file named relative to the user's directory", () => {
  expect(runEvaluate("three.wav")).toMatchObject({
    status: 0,
    stdout: "three.wav: counted 3, warnings: none\n",
  });
});

test("writes the detections as JSON", () => {
  runEvaluate("three.wav", "--json", "output.json");

  expect(
    JSON.parse(readFileSync(path.join(directory, "output.json"), "utf8")),
  ).toEqual([
    {
      file: "three.wav",
      clickCount: 3,
      clickTimesS: [1, 1.5, 2],
      warnings: [],
    },
  ]);
});

test.each([
  ["normal", "quiet.wav: counted 0, warnings: lowSignalLevel\n"],
  ["high", "quiet.wav: counted 10, warnings: none\n"],
])("applies %s sensitivity", (sensitivity, expectedOutput) => {
  expect(runEvaluate("quiet.wav", "--sensitivity", sensitivity).stdout).toBe(
    expectedOutput,
  );
});

describe("for a directory", () => {
  let stdout;

  beforeAll(() => {
    writeManifest(
      JSON.stringify([
        { file: "three.wav", clickCount: 3, condition: "kitchen" },
        { file: "three.wav", clickCount: 4, condition: "kitchen" },
        { file: "quiet.wav", clickCount: 10, condition: "kitchen" },
        { file: "three.wav", clickCount: 0 },
      ]),
    );
    ({ stdout } = runEvaluate("."));
  });

  test("shows progress", () => {
    expect(stdout).toContain("Evaluated 2 of 4 recordings");
  });

  test("lists each miscount", () => {
    expect(stdout).toContain(
      "three.wav: counted 3, expected 4, warnings: none",
    );
  });

  test("prints a row for each condition", () => {
    expect(findRow(stdout, "kitchen")).toEqual([
      "kitchen",
      "3",
      "1 (33.3%)",
      "1 (33.3%)",
      "1 (33.3%)",
      "0 (0.0%)",
      "-",
    ]);
  });

  test("gives false clicks a minute for recordings without clicks", () => {
    expect(findRow(stdout, "(no condition)").at(-1)).toBe("60.0");
  });
});

test("reads a manifest that starts with a byte order mark", () => {
  writeManifest('\ufeff[{ "file": "three.wav", "clickCount": 3 }]');

  expect(runEvaluate(".").status).toBe(0);
});

test("counts a quiet pen with the profile from its calibration file", () => {
  writeManifest(
    '[{ "file": "quiet.wav", "clickCount": 10, "calibrationFile": "quiet.wav" }]',
  );

  expect(
    findRow(runEvaluate(".", "--calibrated").stdout, "(no condition)")[2],
  ).toBe("1 (100.0%)");
});

test("says when a calibration fails", () => {
  writeManifest(
    '[{ "file": "quiet.wav", "clickCount": 10, "calibrationFile": "three.wav" }]',
  );

  expect(runEvaluate(".", "--calibrated").stdout).toContain(
    "three.wav: calibration failed (tooFewClicks)",
  );
});

test.each([
  [[], /^Expected one PATH, got 0\. Usage: .*\n$/],
  [["missing.wav"], /^.*missing\.wav: no such file or directory\n$/],
  [["."], /^.*manifest\.json: no such file or directory\n$/],
  [["three.wav", "--fast"], /^Unknown option '--fast'\. Usage: .*\n$/],
  [
    ["three.wav", "--sensitivity", "max"],
    /^--sensitivity must be low, normal or high, got "max"\n$/,
  ],
  [["three.wav", "--calibrated"], /^.*three\.wav: --calibrated needs .*\n$/],
  [
    ["three.wav", "--json", "missing/output.json"],
    /^.*output\.json: no such file or directory\n$/,
  ],
])("fails with one line for the arguments %j", (args, expectedError) => {
  expect(runEvaluate(...args)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(expectedError),
  });
});

test.each([
  ["[\n{,\n]", /^.*manifest\.json: .*JSON.*\n$/],
  ["[]", /^.*manifest\.json: lists no recordings\n$/],
  [
    '[{ "file": "three.wav", "clickCount": "3" }]',
    /^.*manifest\.json: entry 0\.clickCount: .*\n$/,
  ],
  [
    '[{ "file": "missing.wav", "clickCount": 3 }]',
    /^.*missing\.wav: no such file or directory\n$/,
  ],
])("fails with one line for the manifest %j", (manifestText, expectedError) => {
  writeManifest(manifestText);

  expect(runEvaluate(".")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(expectedError),
  });
});
