import { BackupScreen } from './BackupScreen';
import { DeleteAllScreen } from './DeleteAllScreen';
import { RestoreScreen } from './RestoreScreen';

export const BACKUP_SCREENS = {
  Backup: BackupScreen,
  Restore: RestoreScreen,
  DeleteAll: DeleteAllScreen,
};
