// Writes this version's device storage and backup files to test/fixtures/<version>/.
// Usage: npx jiti scripts/generate-fixtures.js [--force]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { saveBackup } from '../actions/backup/createBackup';
import { openDiary } from '../actions/openDiary';
import { MIGRATIONS } from '../db/migrations';
import { createWebCryptoCipher } from '../dev/fakes/cipher';
import { createFakeClock } from '../dev/fakes/clock';
import { createFakeDocuments } from '../dev/fakes/documents';
import { createFakeFiles } from '../dev/fakes/files';
import { createFakeLocale } from '../dev/fakes/locale';
import { createFakePhotoPicker } from '../dev/fakes/photoPicker';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';
import { version } from '../package.json';
import { fillFixtureDiary, FIXTURE_PASSWORD } from '../test/support/fillFixtureDiary';
import { closeAllDatabases, createSqliteStorage } from '../test/support/sqlite';

const OUTPUT_DIRECTORY = fileURLToPath(new URL(`../test/fixtures/${version}`, import.meta.url));
const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, 'okapi.db');

function createServices() {
  const files = createFakeFiles();
  let idCount = 0;
  return {
    ...createSqliteStorage({ directory: OUTPUT_DIRECTORY }),
    appInfo: { version },
    cipher: createWebCryptoCipher(),
    clock: createFakeClock('2027-01-14T10:00:00+01:00', 'Europe/Berlin'),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    documents: createFakeDocuments(files),
    files,
    locale: createFakeLocale(),
    photoPicker: createFakePhotoPicker(files),
    secureStorage: createFakeSecureStorage(),
  };
}

function writeFile(name, content) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, name), content);
}

function writeJson(name, value) {
  writeFile(name, `${JSON.stringify(value, null, 2)}\n`);
}

async function writeBackupFile(services, name, password) {
  await saveBackup(services, { password });
  writeFile(name, services.documents.listSavedFiles().at(-1).bytes);
}

async function writeDeviceFiles({ files, secureStorage }) {
  const photos = {};
  for (const name of await files.list('photos')) {
    photos[name] = Buffer.from(await files.readBytes('photos', name)).toString('hex');
  }
  writeJson('device.json', { photos, secureStorage: Object.fromEntries(secureStorage.items) });
}

const { values: options } = parseArgs({ options: { force: { type: 'boolean' } } });
if (fs.existsSync(DATABASE_PATH) && !options.force) {
  throw new Error(`${DATABASE_PATH} exists. Pass --force only if version ${version} is unreleased`);
}
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
fs.rmSync(DATABASE_PATH, { force: true });

const deviceServices = createServices();
const services = { ...deviceServices, database: await openDiary(deviceServices) };
await fillFixtureDiary(services);
await writeBackupFile(services, 'plain.okapi', null);
await writeBackupFile(services, 'protected.okapi', FIXTURE_PASSWORD);
await writeDeviceFiles(services);
writeJson(
  'migration-hashes.json',
  MIGRATIONS.map((sql) => createHash('sha256').update(sql).digest('hex')),
);
closeAllDatabases();
