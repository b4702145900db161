import { utf8ToBytes } from '@noble/hashes/utils.js';
// Metro does not tree-shake, and the main entry point brings some 60 locales.
import { z } from 'zod/v3';

import { MAX_RECORD_BYTES } from '../../constants/backup';
import { BackupError } from './BackupError';

const PLAIN_FILE_NAME = /^\w[\w-]{0,127}(\.\w{1,8})?$/;

const countSchema = z.number().int().safe().nonnegative();

const manifestSchema = z.object({
  createdAt: z.string().datetime({ offset: true }),
  appVersion: z.string(),
  participantId: z.string().min(1).max(200).nullable(),
  summary: z.object({
    entryCount: countSchema,
    findingCount: countSchema,
    medicineCount: countSchema,
    photoCount: countSchema,
    firstEntryDate: z.string().date().nullable(),
    lastEntryDate: z.string().date().nullable(),
  }),
});

/** @typedef {z.infer<typeof manifestSchema>} BackupManifest */

const isCell = (cell) => cell === null || typeof cell === 'string' || Number.isFinite(cell);

const rowPageSchema = z
  .object({ table: z.string(), columns: z.array(z.string()).min(1), rows: z.array(z.unknown()) })
  .refine(({ columns, rows }) =>
    rows.every((row) => Array.isArray(row) && row.length === columns.length && row.every(isCell)),
  );

const photoSchema = z.object({ fileName: z.string(), byteCount: countSchema });

export function encodeJson(value) {
  return utf8ToBytes(JSON.stringify(value));
}

/**
 * Encodes page as one payload, or as several where it exceeds MAX_RECORD_BYTES.
 * @param {import('../../db/tableRows').RowPage} page
 */
export function encodeRowPage(page) {
  const payload = encodeJson(page);
  if (payload.length <= MAX_RECORD_BYTES || page.rows.length === 1) return [payload];
  const middleIndex = Math.ceil(page.rows.length / 2);
  return [page.rows.slice(0, middleIndex), page.rows.slice(middleIndex)].flatMap((rows) =>
    encodeRowPage({ ...page, rows }),
  );
}

function parseJson(payload, schema, recordName) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(payload)));
  } catch (cause) {
    throw new BackupError('invalidContents', `a ${recordName} record is malformed`, { cause });
  }
}

function assertPlainFileName(fileName) {
  if (typeof fileName !== 'string' || !PLAIN_FILE_NAME.test(fileName)) {
    throw new BackupError('unsafePhotoName', `fileName ${fileName} is not a plain file name`);
  }
}

/** @returns {BackupManifest} */
export function parseManifest(payload) {
  return parseJson(payload, manifestSchema, 'manifest');
}

/** @returns {import('../../db/tableRows').RowPage} */
export function parseRowPage(payload) {
  const page = parseJson(payload, rowPageSchema, 'rows');
  if (page.table === 'attachments') {
    const columnIndex = page.columns.indexOf('file_name');
    page.rows.forEach((row) => assertPlainFileName(row[columnIndex]));
  }
  return page;
}

export function parsePhoto(payload) {
  const photo = parseJson(payload, photoSchema, 'photo');
  assertPlainFileName(photo.fileName);
  return photo;
}
