import { createRoute } from '@hono/zod-openapi';
import { withdrawParticipant } from '../db/participants.js';
import { createBodyLimit } from '../http/body-limit.js';
import { createRateLimit } from '../http/rate-limit.js';
import { withdrawalResultSchema, withdrawalSchema } from '../schemas/research.js';
import { describeError, describeJson, describeRetryableError } from '../schemas/responses.js';

const MAX_BODY_BYTES = 1024;

const route = createRoute({
  method: 'post',
  path: '/research/withdraw',
  operationId: 'withdrawParticipant',
  summary: "Delete a participant's data and refuse later batches",
  request: { body: { ...describeJson(withdrawalSchema, 'The participant.'), required: true } },
  responses: {
    200: describeJson(withdrawalResultSchema, 'Withdrawn, also if repeated or the ID is unknown.'),
    400: describeError('The body is invalid.'),
    413: describeError(`Over ${MAX_BODY_BYTES} bytes.`),
    503: describeRetryableError('The rate limit is exceeded or the database is unavailable.'),
  },
});

export function registerWithdrawRoute(app, { config, pool }) {
  const middleware = [
    createRateLimit(config.withdrawRateLimit, config.trustedProxyCount),
    createBodyLimit(MAX_BODY_BYTES),
  ];

  app.openapi({ ...route, middleware }, async (c) => {
    await withdrawParticipant(pool, c.req.valid('json').participantId);
    return c.json({ withdrawn: true }, 200);
  });
}
