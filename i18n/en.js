import about from '../assets/i18n/en/about.json';
import backup from '../assets/i18n/en/backup.json';
import catalog from '../assets/i18n/en/catalog.json';
import common from '../assets/i18n/en/common.json';
import deletion from '../assets/i18n/en/deletion.json';
import diary from '../assets/i18n/en/diary.json';
import episodes from '../assets/i18n/en/episodes.json';
import evaluation from '../assets/i18n/en/evaluation.json';
import exportSection from '../assets/i18n/en/export.json';
import findings from '../assets/i18n/en/findings.json';
import labs from '../assets/i18n/en/labs.json';
import lock from '../assets/i18n/en/lock.json';
import medicines from '../assets/i18n/en/medicines.json';
import reminders from '../assets/i18n/en/reminders.json';
import report from '../assets/i18n/en/report.json';
import research from '../assets/i18n/en/research.json';
import search from '../assets/i18n/en/search.json';
import settings from '../assets/i18n/en/settings.json';
import setup from '../assets/i18n/en/setup.json';
import tutorials from '../assets/i18n/en/tutorials.json';
import values from '../assets/i18n/en/values.json';

export const en = {
  about,
  backup,
  catalog,
  common,
  deletion,
  diary,
  episodes,
  evaluation,
  export: exportSection,
  findings,
  labs,
  lock,
  medicines,
  reminders,
  report,
  research,
  search,
  settings,
  setup,
  tutorials,
  values,
};
