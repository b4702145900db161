import { ABOUT_SCREENS } from '../about/screens';
import { BACKUP_SCREENS } from '../backup/screens';
import { DIARY_SCREENS } from '../diary/screens';
import { EVALUATION_SCREENS } from '../evaluation/screens';
import { EXPORT_SCREENS } from '../export/screens';
import { FINDINGS_SCREENS } from '../findings/screens';
import { MEDICINES_SCREENS } from '../medicines/screens';
import { MODULES_SCREENS } from '../modules/screens';
import { ONBOARDING_SCREENS } from '../onboarding/screens';
import { REMINDERS_SCREENS } from '../reminders/screens';
import { RESEARCH_SCREENS } from '../research/screens';
import { SEARCH_SCREENS } from '../search/screens';
import { TUTORIALS_SCREENS } from '../tutorials/screens';

/** Maps each route name above the tabs to its screen. */
export const STACK_SCREENS = {
  ...ABOUT_SCREENS,
  ...BACKUP_SCREENS,
  ...DIARY_SCREENS,
  ...EVALUATION_SCREENS,
  ...EXPORT_SCREENS,
  ...FINDINGS_SCREENS,
  ...MEDICINES_SCREENS,
  ...MODULES_SCREENS,
  ...ONBOARDING_SCREENS,
  ...REMINDERS_SCREENS,
  ...RESEARCH_SCREENS,
  ...SEARCH_SCREENS,
  ...TUTORIALS_SCREENS,
};
