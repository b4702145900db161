import { z } from 'zod';
import { MAX_RECORD_VALUE_COUNT, recordSchema } from '../schemas/record.js';
import { batchSchema, MAX_BATCH_RECORD_COUNT } from '../schemas/research.js';
import { ApiError, createValidationError } from './errors.js';

// record > values > lab_values > lab value
const MAX_RECORD_DEPTH = 4;

const envelopeSchema = batchSchema.extend({ records: z.array(z.unknown()) });
const compiledRecordSchema = z.compile(recordSchema, { strict: true });

/** Counts JSON values recursively. Returns Infinity if containers nest over `remainingDepth`. */
function countValues(value, remainingDepth) {
  if (typeof value !== 'object' || value === null) return 1;
  if (remainingDepth === 0) return Infinity;
  let valueCount = 1;
  for (const child of Object.values(value)) valueCount += countValues(child, remainingDepth - 1);
  return valueCount;
}

function parseRecord(record, index) {
  if (countValues(record, MAX_RECORD_DEPTH) > MAX_RECORD_VALUE_COUNT) {
    throw new ApiError(
      'invalid_request',
      `records.${index}: must not exceed ${MAX_RECORD_VALUE_COUNT} values or depth ${MAX_RECORD_DEPTH}`,
    );
  }
  const { data, error } = compiledRecordSchema.safeParse(record);
  if (error) throw createValidationError(error, ['records', index]);
  return data;
}

/**
 * Validates a body against batchSchema and throws an ApiError at the first invalid record.
 * Zod collects every issue of its input, so the input of each parse is bounded in size.
 */
export function parseBatch(body) {
  const { data: envelope, error } = envelopeSchema.safeParse(body);
  if (error) throw createValidationError(error);

  const recordCount = envelope.records.length;
  if (recordCount > MAX_BATCH_RECORD_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `records must not exceed ${MAX_BATCH_RECORD_COUNT} items, received ${recordCount}`,
    );
  }
  return { ...envelope, records: envelope.records.map(parseRecord) };
}
