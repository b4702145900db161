import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors.js';

export function createBodyLimit(maxSize) {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError('payload_too_large', `body must not exceed ${maxSize} bytes`);
    },
  });
}
