import pino from 'pino';

export function createLogger(level, destination) {
  return pino({ level, base: undefined, serializers: { error: serializeError } }, destination);
}

// The message is omitted: Drizzle and PostgreSQL put query parameters in it.
function serializeError(error) {
  const stackFrames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    code: error.code,
    stack: stackFrames?.map((frame) => frame.trim()).filter((frame) => frame.startsWith('at ')),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
