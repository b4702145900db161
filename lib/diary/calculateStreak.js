import { countRangeDays } from '../dateRanges';
import { countDaysBetween } from '../dates';

/**
 * Returns the length of run in days if it ends today or yesterday, and otherwise 0.
 * @param {{startDate: string, endDate: string} | null} run The latest run of saved entries.
 */
export function calculateStreak(run, today) {
  if (run === null || countDaysBetween(run.endDate, today) > 1) return 0;
  return countRangeDays(run);
}
