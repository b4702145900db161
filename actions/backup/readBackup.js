import { BackupError } from '../../lib/backup/BackupError';
import { RECORD_TYPES } from '../../lib/backup/framing';
import { parseManifest, parsePhoto, parseRowPage } from '../../lib/backup/payloads';
import { createRecordReader } from './recordReader';
import { withHandle } from './withHandle';

function getPayload(record, expectedType) {
  if (record.type !== expectedType) {
    throw new BackupError('invalidContents', `record type ${record.type} is not ${expectedType}`);
  }
  return record.payload;
}

async function readPhotoChunks(readNextRecord, { fileName, byteCount }, writer) {
  let readByteCount = 0;
  while (readByteCount < byteCount) {
    const chunk = getPayload(await readNextRecord(), RECORD_TYPES.photoChunk);
    readByteCount += chunk.length;
    await writer?.write(chunk);
  }
  if (readByteCount > byteCount) {
    throw new BackupError('invalidContents', `${fileName} is longer than byteCount ${byteCount}`);
  }
}

/** @returns {Promise<import('../../lib/backup/header').BackupHeader>} */
export async function readBackupHeader(services, uri) {
  return withHandle(await services.files.openReader(uri), async (reader) => {
    const { header } = await createRecordReader(services, reader);
    return header;
  });
}

/**
 * Authenticates and parses a whole backup file, one record at a time. Without onRowPage and
 * openPhotoWriter it only verifies the file.
 * @param {{uri: string, key: Uint8Array}} backup
 * @param {object} [listeners]
 * @param {(page: import('../../db/tableRows').RowPage) => Promise<void>} [listeners.onRowPage]
 * @param {(fileName: string) => Promise<object>} [listeners.openPhotoWriter]
 * @param {(fraction: number) => Promise<void> | void} [listeners.onFraction] Awaited per record.
 * @returns {Promise<import('../../lib/backup/payloads').BackupManifest>}
 */
export async function readBackup(services, { uri, key }, listeners = {}) {
  const { onRowPage, openPhotoWriter, onFraction } = listeners;
  return withHandle(await services.files.openReader(uri), async (reader) => {
    const { readRecord, getReadFraction } = await createRecordReader(services, reader);

    async function readNextRecord() {
      const record = await readRecord(key);
      await onFraction?.(getReadFraction());
      return record;
    }

    const manifest = parseManifest(getPayload(await readNextRecord(), RECORD_TYPES.manifest));
    let record = await readNextRecord();
    for (; record.type === RECORD_TYPES.rows; record = await readNextRecord()) {
      const page = parseRowPage(record.payload);
      await onRowPage?.(page);
    }
    for (; record.type === RECORD_TYPES.photo; record = await readNextRecord()) {
      const photo = parsePhoto(record.payload);
      const readChunks = (writer) => readPhotoChunks(readNextRecord, photo, writer);
      if (openPhotoWriter) await withHandle(await openPhotoWriter(photo.fileName), readChunks);
      else await readChunks(null);
    }
    getPayload(record, RECORD_TYPES.end);
    if (getReadFraction() < 1) throw new BackupError('altered', 'bytes follow the end record');
    return manifest;
  });
}
