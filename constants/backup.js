export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/octet-stream';

export const MAX_BACKUP_GIGABYTES = 16;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1_000_000_000;

/** Bounds the memory that one record takes, whatever length a file declares. */
export const MAX_RECORD_BYTES = 8 * 1024 * 1024;
export const PHOTO_CHUNK_BYTES = 1024 * 1024;

export const SCRYPT_PARAMETERS = { N: 32768, r: 8, p: 1 };
export const MIN_PASSWORD_LENGTH = 8;

export const BACKUP_PROMPT_DAYS = 30;

export const STAGING_DATABASE_NAME = 'restore-staging.db';
