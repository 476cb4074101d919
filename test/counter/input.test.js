import { parseLabel, parseTarget } from "../../counter/input";

describe("parseTarget", () => {
  test.each([
    ["1", 1],
    ["999", 999],
    ["007", 7],
    ["۱۲", 12],
    ["\u200f١٢\u200f", 12],
    ["\u3000１２\u00a0", 12],
  ])("reads %j as %i", (text, value) => {
    expect(parseTarget(text)).toEqual({ value });
  });

  test.each(["1,5", "١٫٥", "1e2", "0x10", "1 2", "½"])(
    "rejects %j as not a whole number",
    (text) => {
      expect(parseTarget(text)).toEqual({ error: "targetNotInteger" });
    },
  );
});

describe("parseLabel", () => {
  test.each([
    ["an emoji sequence", "👩‍👩‍👧"],
    ["a letter with a combining accent", "e\u0301"],
  ])("counts %s as one character", (_kind, character) => {
    const value = character.repeat(30);

    expect(parseLabel(value)).toEqual({ value });
  });

  test("measures the label after trimming", () => {
    const value = "x".repeat(30);

    expect(parseLabel(` ${value} `)).toEqual({ value });
  });

  test("rejects a label of invisible characters", () => {
    expect(parseLabel("\u200b\u200f")).toEqual({ error: "labelEmpty" });
  });
});
