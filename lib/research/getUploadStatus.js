/**
 * Returns the state that the Research screen leads with, the most urgent one first.
 * @returns {'needsConsent' | 'paused' | 'failed' | 'delayed' | 'queued' | 'sent' | 'empty'}
 */
export function getUploadStatus({ state, failedCount, queuedCount, sentCount, isRetryScheduled }) {
  if (state !== 'on') return state;
  if (failedCount > 0) return 'failed';
  if (queuedCount > 0) return isRetryScheduled ? 'delayed' : 'queued';
  return sentCount > 0 ? 'sent' : 'empty';
}
