import { z } from '@hono/zod-openapi';
import { recordSchema } from './record.js';

export const MAX_BATCH_RECORD_COUNT = 200;

const participantIdSchema = z.uuidv4();

const birthYearRangeSchema = z
  .string()
  .regex(/^(19|20)\d0-(19|20)\d9$/)
  .refine((range) => range.slice(0, 3) === range.slice(5, 8), 'must span one decade');

export const batchSchema = z
  .strictObject({
    participantId: participantIdSchema,
    consentVersion: z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
      .openapi({ example: '2027-01' }),
    birthYearRange: birthYearRangeSchema.nullable().openapi({ example: '1980-1989' }),
    sequenceNumber: z
      .int()
      .min(0)
      .optional()
      .openapi({ description: 'Rises with every attempt, so that a delayed request is ignored.' }),
    records: z.array(recordSchema).max(MAX_BATCH_RECORD_COUNT),
  })
  .openapi('Batch');

export const batchResultSchema = z
  .object({
    accepted: z.int().min(0),
    lastSequenceNumber: z.int().min(0).optional().openapi({
      description: 'Present only if sequenceNumber was lower than this one. Nothing was stored.',
    }),
  })
  .openapi('BatchResult');

export const withdrawalSchema = z
  .strictObject({ participantId: participantIdSchema })
  .openapi('Withdrawal');

export const withdrawalResultSchema = z
  .object({ withdrawn: z.literal(true) })
  .openapi('WithdrawalResult');
