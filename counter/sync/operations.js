import * as v from "valibot";

import { MAX_COUNT } from "../../constants/limits";
import {
  createIntegerSchema,
  idSchema,
  targetSchema,
  timestampSchema,
  warningSchema,
} from "../fieldSchemas";
import { compareStrings, getLatest } from "../timestamps";

const addressSchema = v.object({
  deviceId: idSchema,
  sequenceNumber: createIntegerSchema(1),
});

const headerSchema = v.object({
  device: v.picklist(["watch", "widget"]),
  createdAt: timestampSchema,
  snapshotUpdatedAt: v.nullish(timestampSchema),
  target: targetSchema,
});

const payloadSchema = v.variant("type", [
  v.object({
    type: v.literal("delta"),
    sessionId: idSchema,
    delta: createIntegerSchema(-MAX_COUNT, MAX_COUNT),
    source: v.picklist(["mic", "manual"]),
  }),
  v.object({
    type: v.literal("warning"),
    sessionId: idSchema,
    warning: warningSchema,
  }),
  v.object({ type: v.literal("reset"), sessionId: idSchema }),
  v.object({ type: v.literal("captureStatus"), isListening: v.boolean() }),
]);

function isValidOperation(operation) {
  return v.is(headerSchema, operation) && v.is(payloadSchema, operation);
}

function compareAddresses(first, second) {
  return (
    compareStrings(first.deviceId, second.deviceId) ||
    first.sequenceNumber - second.sequenceNumber
  );
}

/** Interleaves devices by time. Each device keeps its own order, even if its clock moved back. */
function sortOperations(operations) {
  const latestTimeByDevice = new Map();
  const timedOperations = [];
  for (const operation of [...operations].sort(compareAddresses)) {
    const time = getLatest(
      latestTimeByDevice.get(operation.deviceId),
      operation.createdAt,
    );
    latestTimeByDevice.set(operation.deviceId, time);
    timedOperations.push({ operation, time });
  }
  return timedOperations
    .sort(
      (first, second) =>
        compareStrings(first.time, second.time) ||
        compareAddresses(first.operation, second.operation),
    )
    .map(({ operation }) => operation);
}

/**
 * Returns the valid, unacknowledged operations among `receivedValues`, once each and in merge order, and the
 * sequence numbers to acknowledge. An invalid operation is acknowledged too, or its sender would resend it forever.
 */
export function selectPendingOperations(
  receivedValues,
  acknowledgedSequenceNumbers,
) {
  const operationsByAddress = new Map();
  const sequenceNumbers = {};
  for (const value of receivedValues) {
    if (!v.is(addressSchema, value)) continue;
    const { deviceId, sequenceNumber } = value;
    if (sequenceNumber <= (acknowledgedSequenceNumbers[deviceId] ?? 0))
      continue;

    sequenceNumbers[deviceId] = Math.max(
      sequenceNumbers[deviceId] ?? 0,
      sequenceNumber,
    );
    const address = `${deviceId}/${sequenceNumber}`;
    if (!operationsByAddress.has(address) && isValidOperation(value)) {
      operationsByAddress.set(address, value);
    }
  }
  return {
    operations: sortOperations([...operationsByAddress.values()]),
    sequenceNumbers,
  };
}
