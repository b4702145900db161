import { BACKUP_PROMPT_DAYS } from '../../constants/backup';
import { hasChangeBetween } from '../../db/backup';
import { getProfile } from '../../db/profile';
import { getSettings, updateSettings } from '../../db/settings';
import { addDays } from '../../lib/dates';
import { getCurrentTimestamp, getDatePart } from '../../lib/timestamps';

/** True when a change has gone BACKUP_PROMPT_DAYS without a backup or a dismissal. */
export async function isBackupDue(connection, today) {
  const { lastBackupAt, backupPromptDismissedAt } = await getSettings(connection);
  const thresholdDate = addDays(today, -BACKUP_PROMPT_DAYS);
  const isRecent = (timestamp) => timestamp !== null && getDatePart(timestamp) > thresholdDate;
  const { createdAt } = await getProfile(connection);
  if ([createdAt, lastBackupAt, backupPromptDismissedAt].some(isRecent)) return false;
  return hasChangeBetween(connection, lastBackupAt, thresholdDate);
}

export function dismissBackupPrompt({ database, clock }) {
  return database.write((connection) =>
    updateSettings(connection, { backupPromptDismissedAt: getCurrentTimestamp(clock) }),
  );
}
