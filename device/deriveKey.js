import { scryptAsync } from '@noble/hashes/scrypt.js';

const KEY_LENGTH = 32;

/** expo-crypto has no key derivation function, so scrypt runs in JavaScript. */
export function deriveKey(password, salt, { N, r, p }, onProgress) {
  return scryptAsync(password, salt, { N, r, p, dkLen: KEY_LENGTH, onProgress });
}
