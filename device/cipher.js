import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import { deriveKey } from './deriveKey';

const SEALED_LAYOUT = { ivLength: 12, tagLength: 16 };

export const cipher = {
  // expo-crypto's getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  deriveKey,

  async encrypt(key, plaintext, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },

  async decrypt(key, sealed, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(sealed, SEALED_LAYOUT);
    const plaintext = await aesDecryptAsync(sealedData, aesKey, { additionalData });
    // Some Android devices append zeros to the plaintext (expo/expo#54151).
    return plaintext.subarray(0, sealed.length - SEALED_LAYOUT.ivLength - SEALED_LAYOUT.tagLength);
  },
};
