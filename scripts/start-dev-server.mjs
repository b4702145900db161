// Starts the research server for the root `npm run dev`. The diary works without the server, so
// this script exits with code 0 after a failure and concurrently keeps the app running.
import { existsSync, readFileSync } from 'node:fs';

const serverDirectory = new URL('../server/', import.meta.url);
const { dependencies } = JSON.parse(readFileSync(new URL('package.json', serverDirectory)));
const hasAllPackages = Object.keys(dependencies).every((packageName) =>
  existsSync(new URL(`node_modules/${packageName}`, serverDirectory)),
);

if (hasAllPackages) {
  await import(new URL('src/commands/dev.js', serverDirectory));
  process.exitCode = 0;
} else {
  console.error('The research server is not running: run `npm ci --prefix server`, then restart.');
}
