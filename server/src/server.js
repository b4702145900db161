import { once } from 'node:events';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { createApp } from './app.js';
import { createPool } from './db/pool.js';
import { readTutorialManifest } from './tutorial-manifest.js';

const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Starts listening. `close` lets requests in progress finish, then releases all resources. */
export async function startServer(config, logger) {
  const tutorials = await readTutorialManifest(config.mediaDirectory);
  const pool = createPool(config, logger);
  const server = serve({
    fetch: createApp({ config, logger, pool, tutorials }).fetch,
    hostname: config.host,
    port: config.port,
    serverOptions: { requestTimeout: REQUEST_TIMEOUT_MS },
  });
  await once(server, 'listening');

  async function close() {
    // server.close() leaves a keep-alive connection open if it becomes idle after the call.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await promisify(server.close).call(server);
    clearInterval(idleCheck);
    clearTimeout(timeout);
    await pool.end();
  }

  return { port: server.address().port, close };
}

/** Serves until the process receives SIGINT or SIGTERM, then shuts down gracefully. */
export async function serveUntilSignal(config, logger) {
  // The listeners stay registered because npm and the terminal may both deliver the signal.
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(config, logger);
  logger.info({ port: server.port }, `listening on port ${server.port}`);

  logger.info({ signal: await signalReceived }, 'shutting down');
  await server.close();
}
