import { concatBytes } from '@noble/hashes/utils.js';

import { deriveKey } from '../../device/deriveKey';

const NONCE_LENGTH = 12;

const getRandomBytes = (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount));

async function runAesGcm(operation, key, iv, additionalData, input) {
  const cryptoKey = await crypto.subtle.importKey('raw', key, 'AES-GCM', false, [operation]);
  const algorithm = { name: 'AES-GCM', iv, additionalData };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input));
}

/** Real AES-GCM on WebCrypto, which Node and browsers both have. */
export function createWebCryptoCipher() {
  return {
    getRandomBytes,
    deriveKey,
    async encrypt(key, plaintext, additionalData) {
      const nonce = getRandomBytes(NONCE_LENGTH);
      return concatBytes(nonce, await runAesGcm('encrypt', key, nonce, additionalData, plaintext));
    },
    decrypt(key, sealed, additionalData) {
      const nonce = sealed.subarray(0, NONCE_LENGTH);
      return runAesGcm('decrypt', key, nonce, additionalData, sealed.subarray(NONCE_LENGTH));
    },
  };
}
