import {
  ARC_WIDTH,
  CIRCUMFERENCE,
  getArcFraction,
  getTickSegments,
} from "../../ui/ring/geometry";

test("fills half of the ring at half of the target", () => {
  expect(getArcFraction(5, 10)).toBe(0.5);
});

test.each([2, 30, 80, 999])(
  "leaves a gap between the round caps one click before %i",
  (target) => {
    const gapLength = CIRCUMFERENCE * (1 - getArcFraction(target - 1, target));

    expect(gapLength).toBeGreaterThan(ARC_WIDTH);
  },
);

test("moves the arc on the clicks just before a large target", () => {
  expect(getArcFraction(998, 999)).toBeGreaterThan(getArcFraction(997, 999));
});

test.each([
  [80, 80],
  [81, 0],
])("a target of %i has %i tick marks", (target, expectedTickCount) => {
  expect(getTickSegments(target)).toHaveLength(expectedTickCount);
});
