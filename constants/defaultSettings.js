export const DEFAULT_SETTINGS = {
  isOnboarded: false,
  /** @type {'system' | 'light' | 'dark'} */
  appearance: 'system',
  /** @type {'system' | 'en' | 'de'} */
  language: 'system',
  calendarModuleId: null,
  patientName: '',
  reportQuestions: [],
  reportExclusions: { moduleIds: [], sectionIds: [] },
  isAppLockEnabled: false,
  wasReminderOffered: false,
  lastExportAt: null,
  lastUploadAt: null,
  lastBackupAt: null,
  backupPromptDismissedAt: null,
  /** True from the commit of a restore or deletion until the previous diary's files are gone. */
  isCleanupPending: false,
};
