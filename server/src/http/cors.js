import { cors } from 'hono/cors';

/** `allowedOrigins` holds exact origins, or origins with `*` as the port. */
export function createCors(allowedOrigins) {
  const isAllowed = (origin) =>
    allowedOrigins.includes(origin) || allowedOrigins.includes(origin.replace(/:\d+$/, ':*'));

  return cors({
    origin: (origin) => (isAllowed(origin) ? origin : null),
    allowMethods: ['GET', 'HEAD', 'POST'],
    allowHeaders: ['Authorization', 'Content-Type', 'Range'],
    exposeHeaders: ['Retry-After', 'Content-Range', 'Accept-Ranges'],
    maxAge: 600,
  });
}
