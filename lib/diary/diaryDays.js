import { getDraftValues } from './getDraftValues';

/**
 * @typedef {object} DiaryDay
 * @property {string} date
 * @property {import('../../db/entries').Entry | null} entry
 * @property {import('../../db/entryDrafts').Draft | null} draft
 * @property {'open' | 'draft' | 'done'} status
 */

function getStatus(entry, draft) {
  if (draft) return 'draft';
  return entry ? 'done' : 'open';
}

/** @returns {DiaryDay[]} One item per date, in the order of dates. */
export function buildDiaryDays(dates, entries, drafts) {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const draftsByDate = new Map(drafts.map((draft) => [draft.date, draft]));
  return dates.map((date) => {
    const entry = entriesByDate.get(date) ?? null;
    const draft = draftsByDate.get(date) ?? null;
    return { date, entry, draft, status: getStatus(entry, draft) };
  });
}

/** Returns the saved values of day, or the values of its draft if it was never saved. */
export function getDayValues(day, modules, formatter) {
  return day.entry?.values ?? getDraftValues(day.draft, modules, formatter);
}
