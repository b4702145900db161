import { routePath } from 'hono/route';

/** Logs the route pattern instead of the URL, which could contain an identifier. */
export function createRequestLog(logger) {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        method: c.req.method,
        route: routePath(c),
        status: c.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'request completed',
    );
  };
}
