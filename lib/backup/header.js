import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, createView, utf8ToBytes } from '@noble/hashes/utils.js';

import { BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { BackupError } from './BackupError';

/**
 * @typedef {object} BackupHeader
 * @property {number} schemaVersion
 * @property {{N: number, r: number, p: number} | null} scrypt null in a file without a password.
 * @property {Uint8Array} salt 32 bytes. In a file without a password, the key itself.
 * @property {Uint8Array} keyCheck Tells a wrong password from an altered record.
 */

const MAGIC = utf8ToBytes('OKAPIBAK');
const OFFSETS = {
  formatVersion: 8,
  schemaVersion: 10,
  scrypt: 12,
  salt: 15,
  keyCheck: 47,
  checksum: 79,
};
export const HEADER_BYTES = 111;
export const SALT_BYTES = 32;

// These bounds limit key derivation to 128 MiB and 8 times the work of SCRYPT_PARAMETERS.
const MAX_SCRYPT = { log2N: 17, r: 8, p: 2 };

const areBytesEqual = (left, right) => bytesToHex(left) === bytesToHex(right);

export function createKeyCheck(key) {
  return hmac(sha256, key, MAGIC);
}

export function matchesKeyCheck(key, header) {
  return areBytesEqual(createKeyCheck(key), header.keyCheck);
}

/** @param {BackupHeader} header */
export function encodeHeader({ schemaVersion, scrypt, salt, keyCheck }) {
  const bytes = new Uint8Array(HEADER_BYTES);
  bytes.set(MAGIC);
  createView(bytes).setUint16(OFFSETS.formatVersion, BACKUP_FORMAT_VERSION);
  createView(bytes).setUint16(OFFSETS.schemaVersion, schemaVersion);
  if (scrypt) bytes.set([Math.log2(scrypt.N), scrypt.r, scrypt.p], OFFSETS.scrypt);
  bytes.set(salt, OFFSETS.salt);
  bytes.set(keyCheck, OFFSETS.keyCheck);
  bytes.set(sha256(bytes.subarray(0, OFFSETS.checksum)), OFFSETS.checksum);
  return bytes;
}

function parseScryptParameters([log2N, r, p]) {
  if (log2N === 0 && r === 0 && p === 0) return null;
  const isInBounds = Object.entries({ log2N, r, p }).every(
    ([name, value]) => value >= 1 && value <= MAX_SCRYPT[name],
  );
  // RFC 7914 requires N < 2 ** (16 * r).
  if (!isInBounds || log2N >= 16 * r) {
    throw new BackupError('altered', `scrypt log2N ${log2N}, r ${r}, p ${p} is out of bounds`);
  }
  return { N: 2 ** log2N, r, p };
}

function assertSupportedVersion(name, version, supportedVersion) {
  if (version < 1) throw new BackupError('altered', `${name} must be at least 1, received 0`);
  if (version > supportedVersion) {
    throw new BackupError('newerVersion', `${name} ${version} is above ${supportedVersion}`);
  }
}

/**
 * @param {Uint8Array} bytes The first HEADER_BYTES bytes of a file, or all of a shorter file.
 * @returns {BackupHeader}
 */
export function parseHeader(bytes, supportedSchemaVersion) {
  if (!areBytesEqual(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupError('notBackup', 'the file does not start with OKAPIBAK');
  }
  if (bytes.length < HEADER_BYTES) {
    throw new BackupError('truncated', `the header has ${bytes.length} of ${HEADER_BYTES} bytes`);
  }
  // formatVersion comes before the checksum, because a later format can move the checksum.
  const formatVersion = createView(bytes).getUint16(OFFSETS.formatVersion);
  assertSupportedVersion('formatVersion', formatVersion, BACKUP_FORMAT_VERSION);

  const checksum = bytes.subarray(OFFSETS.checksum, HEADER_BYTES);
  if (!areBytesEqual(sha256(bytes.subarray(0, OFFSETS.checksum)), checksum)) {
    throw new BackupError('altered', 'the header does not match its checksum');
  }
  const schemaVersion = createView(bytes).getUint16(OFFSETS.schemaVersion);
  assertSupportedVersion('schemaVersion', schemaVersion, supportedSchemaVersion);

  return {
    schemaVersion,
    scrypt: parseScryptParameters(bytes.subarray(OFFSETS.scrypt, OFFSETS.salt)),
    salt: bytes.slice(OFFSETS.salt, OFFSETS.keyCheck),
    keyCheck: bytes.slice(OFFSETS.keyCheck, OFFSETS.checksum),
  };
}
