import { BACKUP_PROMPT_DAYS } from '../../constants/backup';
import { hasChangeBetween } from '../../db/backup';
import { getProfile } from '../../db/profile';
import { getSettings, updateSettings } from '../../db/settings';
import { getCurrentTimestamp } from '../../lib/timestamps';

const SECONDS_PER_DAY = 86_400;

const toUnixSeconds = (timestamp) => (timestamp ? Date.parse(timestamp) / 1000 : 0);

/** True when a change has gone BACKUP_PROMPT_DAYS without a backup or a dismissal. */
export async function isBackupDue(connection, clock) {
  const { lastBackupAt, backupPromptDismissedAt } = await getSettings(connection);
  const { createdAt } = await getProfile(connection);
  const thresholdSeconds =
    toUnixSeconds(getCurrentTimestamp(clock)) - BACKUP_PROMPT_DAYS * SECONDS_PER_DAY;
  const isRecent = (timestamp) => toUnixSeconds(timestamp) > thresholdSeconds;
  if ([createdAt, lastBackupAt, backupPromptDismissedAt].some(isRecent)) return false;
  return hasChangeBetween(connection, toUnixSeconds(lastBackupAt), thresholdSeconds);
}

export function dismissBackupPrompt({ database, clock }) {
  return database.write((connection) =>
    updateSettings(connection, { backupPromptDismissedAt: getCurrentTimestamp(clock) }),
  );
}
