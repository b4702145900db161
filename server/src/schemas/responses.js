import { z } from '@hono/zod-openapi';
import { ERROR_STATUSES } from '../http/errors.js';

const errorSchema = z
  .object({ error: z.object({ code: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() }) })
  .openapi('ErrorResponse');

export function describeJson(schema, description) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description) {
  return describeJson(errorSchema, description);
}

export function describeRetryableError(description) {
  const retryAfter = z.string().openapi({ description: 'Seconds to wait before a retry.' });
  return { ...describeError(description), headers: z.object({ 'Retry-After': retryAfter }) };
}
