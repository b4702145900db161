/** Change it whenever the consent text in research.json changes its meaning. */
export const CONSENT_VERSION = '2027-01';

// The server's limits, from server/openapi.json.
export const MAX_BATCH_RECORD_COUNT = 200;
export const MAX_BATCH_BYTES = 256 * 1024;
export const MAX_DAY_OFFSET = 36_500;
export const MAX_ARRAY_LENGTH = 200;
export const CODE_PATTERN = /^[a-z][a-z0-9_]{0,47}$/;
