import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig } from '../config.js';
import { exportDataset } from '../dataset/export-dataset.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run export-dataset -- <new output directory>');
  }
  // npm runs scripts in server/; INIT_CWD is the directory from which npm was called.
  const outputDirectory = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  await exportDataset(loadConfig().databaseUrl, outputDirectory);
  console.log(`Wrote the data set to ${outputDirectory}`);
});
