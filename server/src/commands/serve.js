import { loadConfig } from '../config.js';
import { createLogger } from '../logger.js';
import { serveUntilSignal } from '../server.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  if (config.publicBaseUrl === undefined) {
    logger.warn('PUBLIC_BASE_URL is unset; tutorial URLs use http:// and the Host header');
  }
  await serveUntilSignal(config, logger);
});
