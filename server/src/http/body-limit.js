import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors.js';

export function createBodyLimit(maxSize) {
  function refuseBody() {
    throw new ApiError('payload_too_large', `body must not exceed ${maxSize} bytes`);
  }
  const limitChunkedBody = bodyLimit({ maxSize, onError: refuseBody });

  return (c, next) => {
    // bodyLimit wraps the body in a web stream, which is slow. Node's HTTP parser already ends
    // the body at Content-Length, and refuses that header together with Transfer-Encoding.
    const contentLength = c.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(c, next);
    return Number(contentLength) > maxSize ? refuseBody() : next();
  };
}
