import { listBatches, makePendingBatchesDue } from '../../db/research/batches';
import { sendPendingWithdrawals } from './sendPendingWithdrawals';
import { uploadPendingBatches } from './uploadPendingBatches';

/**
 * Sends withdrawals and batches now, and again after each commit, reconnect, foreground and retry
 * delay. Runs never overlap, so one request is in flight at a time.
 * @param {(error: Error) => void} onError Receives storage errors; the next event tries again.
 * @returns {() => void} Stops the uploader.
 */
export function startUploader(services, onError) {
  const { clock, connectivity, database, lifecycle } = services;
  const withdrawalRetries = new Map();
  let shouldSkipDelays = true;
  let wasConnected = true;
  let isRunRequested = false;
  let isStopped = false;
  let isRunning = false;
  let retryTimer;

  async function skipDelays() {
    shouldSkipDelays = false;
    withdrawalRetries.clear();
    const batches = await database.read(listBatches);
    if (batches.length > 0) await database.write(makePendingBatchesDue);
  }

  async function sendDueRequests() {
    clearTimeout(retryTimer);
    if (shouldSkipDelays) await skipDelays();
    const withdrawalTimes = await sendPendingWithdrawals(services, withdrawalRetries);
    const batchTime = await uploadPendingBatches(services);
    const nextAttemptTime = Math.min(...withdrawalTimes, batchTime ?? Infinity);
    if (nextAttemptTime !== Infinity && !isStopped) {
      retryTimer = setTimeout(requestRun, nextAttemptTime - clock.getNow().getTime());
    }
  }

  async function runWhileRequested() {
    isRunning = true;
    try {
      while (isRunRequested && !isStopped) {
        isRunRequested = false;
        await sendDueRequests();
      }
    } catch (error) {
      // The loop ends here: the failed run's own commits would otherwise repeat it without limit.
      if (!isStopped) onError(error);
    }
    isRunning = false;
  }

  function requestRun() {
    isRunRequested = true;
    if (!isRunning) runWhileRequested();
  }

  const unsubscribers = [
    database.subscribe(requestRun),
    connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) shouldSkipDelays = true;
      wasConnected = isConnected;
      requestRun();
    }),
    // Timers do not fire in the background.
    lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      withdrawalRetries.clear();
      requestRun();
    }),
  ];
  requestRun();

  return function stopUploader() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
