/**
 * @callback ProgressListener
 * @param {{step: 'key' | 'rows' | 'photos' | 'check' | 'read' | 'replace', fraction: number}} progress
 * @returns {Promise<void> | void} A pause, which a loop without native calls must await.
 */

/**
 * A file without a password uses its salt as the key, so AES-GCM still detects any alteration.
 * @param {Pick<import('../../lib/backup/header').BackupHeader, 'salt' | 'scrypt'>} header
 * @param {ProgressListener} [onProgress]
 */
export async function deriveBackupKey({ cipher }, { salt, scrypt }, password, onProgress) {
  if (!scrypt) return salt;
  // Keyboards differ in whether they send an umlaut as one code point or as two.
  return cipher.deriveKey(password.normalize('NFKC'), salt, scrypt, (fraction) =>
    onProgress?.({ step: 'key', fraction }),
  );
}
