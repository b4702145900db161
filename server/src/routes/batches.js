import { createRoute } from '@hono/zod-openapi';
import { validator } from 'hono/validator';
import { storeBatch } from '../db/batches.js';
import { createBodyLimit } from '../http/body-limit.js';
import { ApiError } from '../http/errors.js';
import { parseBatch } from '../http/parse-batch.js';
import { createRateLimit } from '../http/rate-limit.js';
import { batchResultSchema, batchSchema, MAX_BATCH_RECORD_COUNT } from '../schemas/research.js';
import { describeError, describeJson, describeRetryableError } from '../schemas/responses.js';

const MAX_BODY_BYTES = 256 * 1024;

const route = createRoute({
  method: 'post',
  path: '/research/batches',
  operationId: 'uploadBatch',
  summary: 'Store a batch of records in one transaction',
  security: [{ participantId: [] }],
  request: { body: { ...describeJson(batchSchema, 'The batch.'), required: true } },
  responses: {
    200: describeJson(batchResultSchema, 'The batch was stored whole, or ignored as outdated.'),
    400: describeError('The body is invalid.'),
    401: describeError('The bearer token is missing or differs from participantId.'),
    410: describeError('The participant has withdrawn.'),
    413: describeError(`Over ${MAX_BATCH_RECORD_COUNT} records or ${MAX_BODY_BYTES} bytes.`),
    503: describeRetryableError('The rate limit is exceeded or the database is unavailable.'),
  },
});

function createUnauthorizedError() {
  return new ApiError('unauthorized', 'Authorization must be "Bearer <participantId>"', {
    'WWW-Authenticate': 'Bearer',
  });
}

async function requireBearerToken(c, next) {
  const match = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '');
  if (!match) throw createUnauthorizedError();
  c.set('bearerToken', match[1]);
  await next();
}

export function registerBatchRoute(app, { config, pool }) {
  const middleware = [
    createRateLimit(config.batchRateLimit, config.trustedProxyCount),
    requireBearerToken,
    createBodyLimit(MAX_BODY_BYTES),
    validator('json', parseBatch),
  ];

  // app.openapi() would validate asynchronously, which bypasses Zod's compiled parser.
  app.openAPIRegistry.registerPath(route);
  app.post(route.path, ...middleware, async (c) => {
    const batch = c.req.valid('json');
    if (batch.participantId !== c.get('bearerToken')) throw createUnauthorizedError();

    const result = await storeBatch(pool, batch);
    if (result.status === 'withdrawn') {
      throw new ApiError('withdrawn', 'The participant has withdrawn');
    }
    if (result.status === 'outdated') {
      return c.json({ accepted: 0, lastSequenceNumber: result.lastSequenceNumber }, 200);
    }
    return c.json({ accepted: batch.records.length }, 200);
  });
}
