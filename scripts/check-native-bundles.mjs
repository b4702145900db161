// Fails unless dist/ holds a Hermes bundle for each platform, built from production code only.
import assert from 'node:assert/strict';
import fs from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../dist/', import.meta.url);
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\//;

const readFile = (name) => fs.readFileSync(new URL(name, OUTPUT_DIRECTORY));
const { fileMetadata } = JSON.parse(readFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundleName = fileMetadata[platform].bundle;
  const bundle = readFile(bundleName);
  const { sources } = JSON.parse(readFile(`${bundleName}.map`));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${bundleName} is not bytecode`);
  assert.ok(sources.includes('/app/App.js'), `sources of ${bundleName} lack /app/App.js`);
  assert.deepEqual(developmentSources, [], `${bundleName} contains development sources`);
  assert.ok(
    !sources.some((source) => source.includes('/zod/v4/locales/')),
    `${bundleName} contains zod's locales; import 'zod/v3' instead of 'zod'`,
  );
  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB`);
}
