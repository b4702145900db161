import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { readBackupHeader } from '../../../actions/backup/readBackup';
import { MIGRATIONS } from '../../../db/migrations';
import { BackupError } from '../../../lib/backup/BackupError';
import { HEADER_BYTES } from '../../../lib/backup/header';
import {
  buildBackupBytes,
  createBackupBytes,
  createFilledDiary,
  inspectBytes,
  PROFILE_PAGE,
  readTables,
  restoreBytes,
} from '../../support/backups';

const PROFILE_RECORD = ['rows', PROFILE_PAGE];

let services;
let validBytes;

beforeEach(async () => {
  services = await createFilledDiary();
  validBytes = await createBackupBytes(services);
});

const readDiary = async () => [await readTables(services), await services.files.list('photos')];

/** Returns the code with which the restore is refused, after checking that nothing changed. */
async function getRefusalCode(bytes, password) {
  const diaryBefore = await readDiary();
  const error = await restoreBytes(services, bytes, password).catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupError);
  expect(await readDiary()).toEqual(diaryBefore);
  return error.code;
}

const getRecordsRefusalCode = async (records) =>
  getRefusalCode(await buildBackupBytes(services, records));

function flipBit(bytes, index, bitIndex = 0) {
  const copy = bytes.slice();
  copy[index] ^= 1 << bitIndex;
  return copy;
}

function splitRecords(bytes) {
  const records = [];
  for (let offset = HEADER_BYTES; offset < bytes.length; offset += records.at(-1).length) {
    const payloadLength = new DataView(bytes.buffer).getUint32(offset + 1);
    records.push(bytes.slice(offset, offset + 5 + 28 + payloadLength));
  }
  return records;
}

test('a wrong password is refused as such', async () => {
  const bytes = await createBackupBytes(services, 'long enough');

  expect(await getRefusalCode(bytes, 'long enougH')).toBe('wrongPassword');
});

test('an altered salt is not reported as a wrong password', async () => {
  const bytes = await createBackupBytes(services, 'long enough');

  expect(await getRefusalCode(flipBit(bytes, 20), 'long enough')).toBe('altered');
});

test.each([
  ['an empty file', ''],
  ['a CSV export', 'date,status,pain\n2027-01-13,done,6\n'],
])('%s is not a backup', async (_, text) => {
  expect(await getRefusalCode(new TextEncoder().encode(text))).toBe('notBackup');
});

test('a newer schema version is refused', async () => {
  const bytes = await buildBackupBytes(services, [], MIGRATIONS.length + 1);

  expect(await getRefusalCode(bytes)).toBe('newerVersion');
});

test('a file over 16 GB is refused after its header', async () => {
  const reader = { size: 16_000_000_001, read: async () => validBytes, close: async () => {} };
  const files = { openReader: async () => reader };

  await expect(readBackupHeader({ files }, 'file:///large')).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('a file that ends at a record boundary is truncated', async () => {
  const endRecord = splitRecords(validBytes).at(-1);

  expect(await getRefusalCode(validBytes.slice(0, -endRecord.length))).toBe('truncated');
});

test('a file with a record removed is altered', async () => {
  const records = splitRecords(validBytes).filter((_, index) => index !== 2);

  const bytes = concatBytes(validBytes.slice(0, HEADER_BYTES), ...records);

  expect(await getRefusalCode(bytes)).toBe('altered');
});

test('a file with bytes appended is altered', async () => {
  expect(await getRefusalCode(concatBytes(validBytes, Uint8Array.of(0)))).toBe('altered');
});

test.each(['../okapi.db', '/etc/photo.jpg', 'a\\b.jpg', '..', '%2e%2e%2fa.jpg', ''])(
  'the photo name %j is refused',
  async (fileName) => {
    const records = [PROFILE_RECORD, ['photo', { fileName, byteCount: 0 }]];

    expect(await getRecordsRefusalCode(records)).toBe('unsafePhotoName');
  },
);

test('a path in an attachment row is refused', async () => {
  const page = { table: 'attachments', columns: ['file_name'], rows: [['../../okapi.db']] };

  expect(await getRecordsRefusalCode([PROFILE_RECORD, ['rows', page]])).toBe('unsafePhotoName');
});

test.each([
  ['SQL as a table name', { ...PROFILE_PAGE, table: 'profile"; DROP TABLE entries; --' }],
  ['an unknown column', { table: 'settings', columns: ['key', 'other'], rows: [['a', '1']] }],
  ['invalid JSON', { table: 'settings', columns: ['key', 'value'], rows: [['a', '{']] }],
  ['a second profile', { ...PROFILE_PAGE, rows: [['b', 'documentation', '', null, null, null]] }],
  [
    'a value without its entry',
    { table: 'entry_values', columns: ['entry_id', 'module_id', 'value'], rows: [['e', 'm', '1']] },
  ],
])('rows with %s are invalid contents', async (_, page) => {
  const photoRecords = [
    ['photo', { fileName: 'a.jpg', byteCount: 1 }],
    ['photoChunk', Uint8Array.of(1)],
  ];

  const code = await getRecordsRefusalCode([PROFILE_RECORD, ['rows', page], ...photoRecords]);

  expect(code).toBe('invalidContents');
});

describe('fuzzing', () => {
  const expectRefusal = (bytes) =>
    expect(inspectBytes(services, bytes)).rejects.toThrow(BackupError);

  test('every proper prefix past the magic bytes is truncated', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: validBytes.length - 1 }), (length) =>
        expect(inspectBytes(services, validBytes.slice(0, length))).rejects.toMatchObject({
          code: 'truncated',
        }),
      ),
    ));

  test('a flipped bit in any header byte is refused', async () => {
    for (let index = 0; index < HEADER_BYTES; index += 1) {
      await expectRefusal(flipBit(validBytes, index, index % 8));
    }
  });

  test('a flipped bit in any record is refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: HEADER_BYTES, max: validBytes.length - 1 }),
        fc.nat(7),
        (index, bitIndex) => expectRefusal(flipBit(validBytes, index, bitIndex)),
      ),
    ));

  test('random bytes after any prefix are refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(400),
        fc.uint8Array({ maxLength: 300, size: 'max' }),
        (length, tail) => expectRefusal(concatBytes(validBytes.slice(0, length), tail)),
      ),
    ));

  test('authentic records with random contents are restored or refused', async () => {
    const cell = fc.oneof(fc.string(), fc.double(), fc.constant(null), fc.jsonValue());
    const page = fc.oneof(
      ...[
        ['settings', ['key', 'value']],
        ['reminders', ['id', 'time', 'weekdays', 'is_enabled']],
        ['finding_drafts', ['id', 'form']],
      ].map(([table, columns]) =>
        fc
          .array(fc.tuple(...columns.map(() => cell)), { maxLength: 2 })
          .map((rows) => ({ table, columns, rows })),
      ),
    );
    const record = fc.oneof(
      { weight: 3, arbitrary: fc.tuple(fc.constant('rows'), page) },
      fc.tuple(fc.constant('photo'), fc.record({ fileName: fc.string(), byteCount: fc.nat(3) })),
      fc.tuple(
        fc.constantFrom('manifest', 'rows', 'photo', 'photoChunk', 'end'),
        fc.oneof(fc.jsonValue(), fc.uint8Array()),
      ),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(record, { maxLength: 3 }), async (records) => {
        const bytes = await buildBackupBytes(services, [PROFILE_RECORD, ...records]);
        const outcome = await restoreBytes(services, bytes).catch((error) => error);
        expect(outcome instanceof BackupError ? undefined : outcome).toBeUndefined();
      }),
    );
  });
});
