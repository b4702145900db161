import { deleteAllBatches } from '../../db/research/batches';

/** Makes every unsent record due at once, with a new allowance of attempts. */
export function retryUploads({ database }) {
  return database.write(deleteAllBatches);
}
