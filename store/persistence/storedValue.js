import { Allow, parse as parsePartialJson } from "partial-json";
import * as v from "valibot";

export const FORMAT_VERSION = 1;

export function encodeStoredValue(state) {
  return JSON.stringify({ version: FORMAT_VERSION, state });
}

// A number cut short (1 of 18) or a list of warnings cut short would pass for a valid value.
const INCOMPLETE_ENDING = /(\d+|\[[^\]{]*)$/;

/** Reads the complete values of truncated JSON. */
function parseTruncatedJson(text) {
  try {
    return parsePartialJson(
      text.replace(INCOMPLETE_ENDING, ""),
      Allow.COLLECTION,
    );
  } catch {
    return null;
  }
}

function selectValidFields(state, schema) {
  const validFields = {};
  for (const [name, fieldSchema] of Object.entries(schema.entries)) {
    const value = state?.[name];
    if (v.is(fieldSchema, value)) {
      validFields[name] = value;
    } else if (fieldSchema.type === "array" && Array.isArray(value)) {
      validFields[name] = value.filter((record) =>
        v.is(fieldSchema.item, record),
      );
    }
  }
  return validFields;
}

/**
 * Returns `{ state, isIntact }`. If `text` is truncated, wrong-typed or of a newer format version, `state` holds
 * only the fields and records that satisfy `schema`.
 */
export function decodeStoredValue(text, schema) {
  const storedValueSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), state: schema }),
  );
  const result = v.safeParse(storedValueSchema, text, { abortEarly: true });
  if (result.success) return { state: result.output.state, isIntact: true };
  return {
    state: selectValidFields(parseTruncatedJson(text)?.state, schema),
    isIntact: false,
  };
}
