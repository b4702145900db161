import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { withDatabase } from '../db/pool.js';
import { describeJson, describeRetryableError } from '../schemas/responses.js';

const route = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server reaches its database',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The database answers.'),
    503: describeRetryableError('The database is unavailable.'),
  },
});

export function registerHealthRoute(app, { pool }) {
  app.openapi(route, async (c) => {
    await withDatabase(pool, (db) => db.execute(sql`select 1`));
    return c.json({ status: 'ok' }, 200);
  });
}
