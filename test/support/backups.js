import { saveBackup } from '../../actions/backup/createBackup';
import { inspectBackup, pickBackupFile } from '../../actions/backup/inspectBackup';
import { createRecordWriter } from '../../actions/backup/recordWriter';
import { restoreBackup } from '../../actions/backup/restoreBackup';
import { listAttachmentFileNames } from '../../db/findingChildren';
import { MIGRATIONS } from '../../db/migrations';
import { readAllRows } from '../../db/tableRows';
import { RECORD_TYPES } from '../../lib/backup/framing';
import { encodeJson } from '../../lib/backup/payloads';
import { createDiary } from './diary';
import { storeEntry } from './entries';
import { storeFinding } from './findings';

/** Returns a diary with one entry, and one finding that has one photo per item of photos. */
export async function createFilledDiary({
  note = 'A note',
  photos = [[1, 2, 3]],
  ...overrides
} = {}) {
  const services = await createDiary({ dailyItems: ['pain'], ...overrides });
  const attachments = photos.map((_, index) => ({ id: `a${index}`, fileName: `p${index}.jpg` }));
  for (const [index, { fileName }] of attachments.entries()) {
    await services.files.writeBytes('photos', fileName, Uint8Array.from(photos[index]));
  }
  await storeEntry(services, '2027-01-13', { pain: 6 }, note);
  await storeFinding(services, { id: services.createId(), type: 'lab', title: note, attachments });
  return services;
}

export async function createBackupBytes(services, password = null) {
  await saveBackup(services, { password });
  return services.documents.listSavedFiles().at(-1).bytes;
}

export async function inspectBytes(services, bytes, password) {
  services.documents.setFileToPick({ name: 'diary.okapi', bytes });
  return inspectBackup(services, await pickBackupFile(services), { password });
}

export async function restoreBytes(services, bytes, password) {
  await restoreBackup(services, await inspectBytes(services, bytes, password));
}

/** Returns the bytes of each attachment's file, in the order in which they were attached. */
export async function readPhotos({ database, files }) {
  const rows = await database.read((connection) =>
    connection.getAllAsync('SELECT file_name FROM attachments ORDER BY rowid'),
  );
  return Promise.all(
    rows.map(async (row) => [...(await files.readBytes('photos', row.file_name))]),
  );
}

export async function countUnreferencedPhotos({ database, files }) {
  const referencedNames = await database.read(listAttachmentFileNames);
  return (await files.list('photos')).filter((name) => !referencedNames.includes(name)).length;
}

/** Returns the rows of every table that has any, by table name. */
export async function readTables({ database }) {
  const tables = {};
  await database.read((connection) =>
    readAllRows(connection, async ({ table, rows }) => {
      tables[table] = [...(tables[table] ?? []), ...rows];
    }),
  );
  return tables;
}

const EMPTY_MANIFEST = {
  createdAt: '2026-12-01T09:00:00+01:00',
  appVersion: '1.0.0',
  participantId: null,
  summary: {
    entryCount: 0,
    findingCount: 0,
    medicineCount: 0,
    photoCount: 0,
    firstEntryDate: null,
    lastEntryDate: null,
  },
};

export const PROFILE_PAGE = {
  table: 'profile',
  columns: ['id', 'mode', 'created_at', 'birth_year_range', 'condition_code', 'condition_label'],
  rows: [['profile-1', 'documentation', '2026-01-01T09:00:00+01:00', null, null, null]],
};

/**
 * Builds an authentic file without a password around any records.
 * @param {[keyof typeof RECORD_TYPES, unknown][]} records Between the manifest and the end record.
 */
export async function buildBackupBytes(services, records, schemaVersion = MIGRATIONS.length) {
  const chunks = [];
  const writer = { write: async (bytes) => void chunks.push(...bytes) };
  const options = { password: null, schemaVersion };
  const { writeRecord } = await createRecordWriter(services, writer, options);
  for (const [typeName, value] of [['manifest', EMPTY_MANIFEST], ...records, ['end', {}]]) {
    await writeRecord(
      RECORD_TYPES[typeName],
      value instanceof Uint8Array ? value : encodeJson(value),
    );
  }
  return Uint8Array.from(chunks);
}
