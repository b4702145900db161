import { getConnInfo } from '@hono/node-server/conninfo';
import { rateLimiter } from 'hono-rate-limiter';
import ipaddr from 'ipaddr.js';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = 60;

function getClientAddress(c, trustedProxyCount) {
  const socketAddress = getConnInfo(c).remote.address;
  if (trustedProxyCount === 0) return socketAddress;
  // Each proxy appends its peer's address. Entries further left are supplied by the client.
  const forwardedAddress = c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount);
  return ipaddr.isValid(forwardedAddress?.trim() ?? '') ? forwardedAddress.trim() : socketAddress;
}

function getCounterKey(address) {
  // The address is undefined when the socket has already closed.
  if (address === undefined) return 'disconnected';
  const parsed = ipaddr.process(address);
  // An IPv6 subscriber controls a whole /64 prefix.
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Limits each client address to `limit` requests a minute. Counters exist only in memory. */
export function createRateLimit(limit, trustedProxyCount) {
  return rateLimiter({
    limit,
    windowMs: WINDOW_SECONDS * 1000,
    standardHeaders: false,
    keyGenerator: (c) => getCounterKey(getClientAddress(c, trustedProxyCount)),
    handler: () => {
      throw new ApiError('rate_limited', `Rate limit of ${limit} requests per minute exceeded`, {
        'Retry-After': String(WINDOW_SECONDS),
      });
    },
  });
}
