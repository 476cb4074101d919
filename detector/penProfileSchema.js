import * as v from "valibot";

// Wider than any level that audio can have, and narrow enough to keep the detector's arithmetic finite.
const MAX_ABSOLUTE_DB = 200;

const decibelsSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_ABSOLUTE_DB),
  v.maxValue(MAX_ABSOLUTE_DB),
);

export const penProfileSchema = v.object({
  levelDbfs: decibelsSchema,
  bandLevelsDb: v.array(decibelsSchema),
});
