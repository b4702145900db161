/** Bounds for queries that have no limit on one side. */
export const MIN_DATE = '0000-01-01';
export const MAX_DATE = '9999-12-31';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_DAY = 86_400_000;
