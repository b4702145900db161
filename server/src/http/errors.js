import { HTTPException } from 'hono/http-exception';
import { DatabaseUnavailableError } from '../db/pool.js';

const DATABASE_RETRY_AFTER_SECONDS = 30;
const MAX_MESSAGE_LENGTH = 300;

export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  withdrawn: 410,
  payload_too_large: 413,
  internal_error: 500,
  // Not 429: the app fails a batch permanently on any 4xx and retries on 5xx.
  rate_limited: 503,
  database_unavailable: 503,
};

export class ApiError extends Error {
  constructor(code, message, headers = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

export function createValidationError(zodError, pathPrefix = []) {
  const [issue] = zodError.issues;
  const path = [...pathPrefix, ...issue.path];
  return new ApiError('invalid_request', `${path.join('.') || 'body'}: ${issue.message}`);
}

function convertToApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  logger.error({ error }, 'request failed');
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('database_unavailable', 'The database is unavailable', {
      'Retry-After': String(DATABASE_RETRY_AFTER_SECONDS),
    });
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Creates the handler that writes every error response. */
export function createErrorHandler(logger) {
  return (error, c) => {
    const { code, message, headers } = convertToApiError(error, logger);
    const body = { error: { code, message: message.slice(0, MAX_MESSAGE_LENGTH) } };
    return c.json(body, ERROR_STATUSES[code], headers);
  };
}
