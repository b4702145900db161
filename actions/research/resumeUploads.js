import { updatePaused } from '../../db/research/identity';

/** Ends the pause that follows a restore. */
export function resumeUploads({ database }) {
  return database.write((connection) => updatePaused(connection, false));
}
