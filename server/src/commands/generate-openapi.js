import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { createApp, createOpenApiDocument } from '../app.js';
import { loadDevelopmentConfig } from '../config.js';
import { createLogger } from '../logger.js';
import { runCommand } from './run-command.js';

const OUTPUT_PATH = fileURLToPath(new URL('../../openapi.json', import.meta.url));

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  // The app handles no request here, so it needs no pool.
  const app = createApp({ config: loadDevelopmentConfig(), logger: createLogger('silent') });
  const expectedText = await format(JSON.stringify(createOpenApiDocument(app), null, 2), {
    ...(await resolveConfig(OUTPUT_PATH)),
    filepath: OUTPUT_PATH,
  });

  if (!options.check) {
    await writeFile(OUTPUT_PATH, expectedText);
  } else if ((await readFile(OUTPUT_PATH, 'utf8')) !== expectedText) {
    throw new Error('openapi.json is stale: run `npm run generate:openapi` in server/.');
  }
});
