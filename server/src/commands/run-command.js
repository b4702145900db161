import { DatabaseUnavailableError } from '../db/pool.js';

function formatError(error) {
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  const causeText = error.cause?.message || error.cause?.code;
  if (error instanceof DatabaseUnavailableError) {
    return `Cannot connect to PostgreSQL (${causeText}): start it, or set DATABASE_URL in server/.env.`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use: stop the other process, or set PORT in server/.env.`;
  }
  return causeText ? `${error.message} (${causeText})` : error.message;
}

/** Runs a command's main function and reports a failure as one message and exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
}
