import about from '../assets/i18n/de/about.json';
import backup from '../assets/i18n/de/backup.json';
import catalog from '../assets/i18n/de/catalog.json';
import common from '../assets/i18n/de/common.json';
import deletion from '../assets/i18n/de/deletion.json';
import diary from '../assets/i18n/de/diary.json';
import episodes from '../assets/i18n/de/episodes.json';
import evaluation from '../assets/i18n/de/evaluation.json';
import exportSection from '../assets/i18n/de/export.json';
import findings from '../assets/i18n/de/findings.json';
import labs from '../assets/i18n/de/labs.json';
import lock from '../assets/i18n/de/lock.json';
import medicines from '../assets/i18n/de/medicines.json';
import reminders from '../assets/i18n/de/reminders.json';
import report from '../assets/i18n/de/report.json';
import research from '../assets/i18n/de/research.json';
import search from '../assets/i18n/de/search.json';
import settings from '../assets/i18n/de/settings.json';
import setup from '../assets/i18n/de/setup.json';
import tutorials from '../assets/i18n/de/tutorials.json';
import values from '../assets/i18n/de/values.json';

export const de = {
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
