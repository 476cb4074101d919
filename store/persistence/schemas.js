import * as v from "valibot";

import { SENSITIVITIES } from "../../constants/options";
import {
  countSchema,
  createIntegerSchema,
  idSchema,
  targetSchema,
  timestampSchema,
  warningSchema,
} from "../../counter/fieldSchemas";
import { penProfileSchema } from "../../detector/penProfileSchema";
import { LANGUAGE_CODES } from "../../i18n/languages";

const commonSessionFields = {
  id: idSchema,
  startedAt: timestampSchema,
  micClicks: v.pipe(v.number(), v.integer()),
  manualAdjust: v.pipe(v.number(), v.integer()),
  hasManualInput: v.boolean(),
  device: v.picklist(["phone", "watch"]),
  warnings: v.array(warningSchema),
};

const openSessionSchema = v.strictObject({
  ...commonSessionFields,
  lastChangedAt: timestampSchema,
  lastPhoneClickAt: v.nullable(timestampSchema),
  count: countSchema,
});

const historyEntrySchema = v.strictObject({
  ...commonSessionFields,
  endedAt: timestampSchema,
  finalCount: countSchema,
  target: targetSchema,
});

const presetSchema = v.strictObject({
  id: idSchema,
  label: v.pipe(v.string(), v.nonEmpty()),
  target: targetSchema,
  sortOrder: createIntegerSchema(0),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const counterSchema = v.strictObject({
  target: targetSchema,
  activePresetId: v.nullable(idSchema),
  session: v.nullable(openSessionSchema),
  lastSource: v.picklist(["mic", "manual", "watch"]),
  updatedAt: timestampSchema,
  lastResetAt: v.nullable(timestampSchema),
  acknowledgedSequenceNumbers: v.record(idSchema, createIntegerSchema(1)),
  pendingEntries: v.array(historyEntrySchema),
  closedSessions: v.array(
    v.strictObject({ id: idSchema, isReset: v.boolean() }),
  ),
});

export const settingsSchema = v.strictObject({
  disclaimerAcceptedAt: v.nullable(timestampSchema),
  language: v.nullable(v.picklist(LANGUAGE_CODES)),
  keepHistory: v.boolean(),
  speechEnabled: v.boolean(),
  haptics: v.boolean(),
  sensitivity: v.picklist(SENSITIVITIES),
  penProfile: v.nullable(penProfileSchema),
});

export const presetsSchema = v.strictObject({ presets: v.array(presetSchema) });

export const historySchema = v.strictObject({
  entries: v.array(historyEntrySchema),
});
