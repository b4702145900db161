import { MAX_BATCH_BYTES } from '../../constants/research';

// An upper bound for the fields of a batch other than its records.
const ENVELOPE_BYTES = 256;

/**
 * Returns how many leading records fit in one request, and at least 1 if there is any. A record
 * holds only ASCII, so its JSON length equals its size in bytes.
 */
export function countFittingRecords(records) {
  let byteCount = ENVELOPE_BYTES;
  const overflowIndex = records.findIndex((record) => {
    byteCount += JSON.stringify(record).length + ','.length;
    return byteCount > MAX_BATCH_BYTES;
  });
  return overflowIndex === -1 ? records.length : Math.max(overflowIndex, 1);
}
