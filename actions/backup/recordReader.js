import { MIGRATIONS } from '../../db/migrations';
import { BackupError } from '../../lib/backup/BackupError';
import {
  assertBackupSize,
  createAdditionalData,
  parsePrefix,
  PREFIX_BYTES,
  SEAL_BYTES,
} from '../../lib/backup/framing';
import { HEADER_BYTES, parseHeader } from '../../lib/backup/header';

/**
 * Reads and checks the header of a backup file.
 * @param {import('../../context/serviceTypes').FileReader} reader
 */
export async function createRecordReader({ cipher }, reader) {
  const headerBytes = await reader.read(Math.min(HEADER_BYTES, reader.size));
  const header = parseHeader(headerBytes, MIGRATIONS.length);
  assertBackupSize(reader.size);
  let recordIndex = 0;
  let offset = HEADER_BYTES;

  async function readExactly(byteCount) {
    const bytes = offset < reader.size ? await reader.read(byteCount) : [];
    offset += bytes.length;
    if (bytes.length < byteCount) {
      throw new BackupError('truncated', `the file ends in record ${recordIndex}`);
    }
    return bytes;
  }

  async function readRecord(key) {
    const prefix = await readExactly(PREFIX_BYTES);
    const { type, payloadLength } = parsePrefix(prefix);
    const sealed = await readExactly(payloadLength + SEAL_BYTES);
    const additionalData = createAdditionalData(headerBytes, recordIndex, prefix);
    const payload = await cipher.decrypt(key, sealed, additionalData).catch((cause) => {
      throw new BackupError('altered', `record ${recordIndex} fails authentication`, { cause });
    });
    recordIndex += 1;
    return { type, payload };
  }

  return { header, readRecord, getReadFraction: () => offset / reader.size };
}
