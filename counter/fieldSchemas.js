import * as v from "valibot";

import { MAX_COUNT, MAX_TARGET, MIN_TARGET } from "../constants/limits";
import { COUNT_WARNINGS } from "../constants/options";

export function createIntegerSchema(min, max = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
export const countSchema = createIntegerSchema(0, MAX_COUNT);
export const targetSchema = createIntegerSchema(MIN_TARGET, MAX_TARGET);
export const warningSchema = v.picklist(COUNT_WARNINGS);

export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);
