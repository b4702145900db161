import { concatBytes, createView } from '@noble/hashes/utils.js';

import { MAX_BACKUP_BYTES, MAX_RECORD_BYTES } from '../../constants/backup';
import { BackupError } from './BackupError';

export const RECORD_TYPES = { manifest: 1, rows: 2, photo: 3, photoChunk: 4, end: 5 };

export const PREFIX_BYTES = 5;

/** AES-GCM adds a 12-byte nonce and a 16-byte tag to each payload. */
export const SEAL_BYTES = 28;

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} is above ${MAX_BACKUP_BYTES}`);
  }
}

export function encodePrefix(type, payloadLength) {
  if (payloadLength > MAX_RECORD_BYTES) {
    throw new BackupError(
      'tooLarge',
      `payloadLength ${payloadLength} is above ${MAX_RECORD_BYTES}`,
    );
  }
  const prefix = new Uint8Array(PREFIX_BYTES);
  prefix[0] = type;
  createView(prefix).setUint32(1, payloadLength);
  return prefix;
}

export function parsePrefix(prefix) {
  const payloadLength = createView(prefix).getUint32(1);
  if (payloadLength > MAX_RECORD_BYTES) {
    throw new BackupError('altered', `payloadLength ${payloadLength} is above ${MAX_RECORD_BYTES}`);
  }
  return { type: prefix[0], payloadLength };
}

/** Binds a record to its file, index and type, so that it cannot be moved, repeated or dropped. */
export function createAdditionalData(headerBytes, recordIndex, prefix) {
  const indexBytes = new Uint8Array(4);
  createView(indexBytes).setUint32(0, recordIndex);
  return concatBytes(headerBytes, indexBytes, prefix);
}
