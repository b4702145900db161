import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const toBytes = (...buffers) => concatBytes(...buffers.map((buffer) => new Uint8Array(buffer)));

/** WebCrypto answers from a thread pool, so flushPromises would return in the middle of a backup. */
export const synchronousAesGcm = {
  async encrypt(key, plaintext, additionalData) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    return toBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
  },

  async decrypt(key, sealed, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_LENGTH));
    decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_LENGTH));
    return toBytes(decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final());
  },
};
