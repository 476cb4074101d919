import { spawnSync } from "node:child_process";

function getViolatedRules(filePath, source) {
  const { stdout } = spawnSync(
    "npx",
    ["eslint", "--format", "json", "--stdin", "--stdin-filename", filePath],
    {
      input: source,
      encoding: "utf8",
    },
  );
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test("ESLint bans network APIs in app code", () => {
  const source =
    'import "expo/fetch";\nfetch("");\nnew globalThis.WebSocket("");';

  expect(getViolatedRules("services/example.js", source)).toEqual([
    "no-restricted-imports",
    "no-restricted-globals",
    "no-restricted-globals",
  ]);
});

test("ESLint bans imports from a higher layer, services/ and dev/", () => {
  const source =
    'import "../ui/Icon";\nimport "../services/speech";\nimport "../dev/sampleData";';

  expect(getViolatedRules("store/example.js", source)).toEqual(
    Array(3).fill("import/no-restricted-paths"),
  );
});
