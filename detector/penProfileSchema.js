import * as v from "valibot";

const decibelsSchema = v.pipe(v.number(), v.finite());

export const penProfileSchema = v.object({
  levelDbfs: decibelsSchema,
  bandLevelsDb: v.array(decibelsSchema),
});
