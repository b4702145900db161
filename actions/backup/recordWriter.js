import { SCRYPT_PARAMETERS } from '../../constants/backup';
import { assertBackupSize, createAdditionalData, encodePrefix } from '../../lib/backup/framing';
import { createKeyCheck, encodeHeader, SALT_BYTES } from '../../lib/backup/header';
import { deriveBackupKey } from './deriveBackupKey';

/**
 * Writes the header of a new backup file.
 * @param {import('../../context/serviceTypes').FileWriter} writer
 * @param {{password: string | null, schemaVersion: number, onProgress?: Function}} options
 */
export async function createRecordWriter(services, writer, options) {
  const { password, schemaVersion, onProgress } = options;
  const salt = services.cipher.getRandomBytes(SALT_BYTES);
  const scrypt = password === null ? null : SCRYPT_PARAMETERS;
  const key = await deriveBackupKey(services, { salt, scrypt }, password, onProgress);
  const headerBytes = encodeHeader({ schemaVersion, scrypt, salt, keyCheck: createKeyCheck(key) });
  let recordIndex = 0;
  let writtenByteCount = 0;

  // The writer enforces the reader's size limit, so that every backup can be restored.
  function writeBytes(bytes) {
    writtenByteCount += bytes.length;
    assertBackupSize(writtenByteCount);
    return writer.write(bytes);
  }

  async function writeRecord(type, payload) {
    const prefix = encodePrefix(type, payload.length);
    const additionalData = createAdditionalData(headerBytes, recordIndex, prefix);
    recordIndex += 1;
    await writeBytes(prefix);
    await writeBytes(await services.cipher.encrypt(key, payload, additionalData));
  }

  await writeBytes(headerBytes);
  return { key, writeRecord };
}
