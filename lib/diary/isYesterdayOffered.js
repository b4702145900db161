const OFFER_END_TIME = '05:00';

/**
 * Someone who records after midnight usually means the day that just ended.
 * @param {string} time The local time as HH:mm.
 * @param {import('./diaryDays').DiaryDay} yesterday
 */
export function isYesterdayOffered(time, yesterday) {
  return time < OFFER_END_TIME && yesterday.entry === null;
}
