import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useProgressState } from '../../hooks/useProgressState';

class CancellationError extends Error {}

/**
 * Tracks one long task. Cancelling, or going back, makes the task's next progress report throw,
 * so the task undoes its work as it does after any failure.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useProgressState();
  const isCancelledRef = useRef(false);

  function cancelTask() {
    isCancelledRef.current = true;
  }

  usePreventRemove(progress !== null, cancelTask);

  /** @param {(onProgress: import('../../actions/backup/deriveBackupKey').ProgressListener) => Promise<void>} task */
  async function runWithProgress(task) {
    let shownProgress = { step: 'start', fraction: 0 };
    isCancelledRef.current = false;
    setProgress(shownProgress);

    function reportProgress({ step, fraction }) {
      if (isCancelledRef.current) throw new CancellationError();
      // A task reports thousands of times; the bar shows whole percents.
      const roundedFraction = Math.floor(fraction * 100) / 100;
      if (step === shownProgress.step && roundedFraction === shownProgress.fraction) {
        return undefined;
      }
      shownProgress = { step, fraction: roundedFraction };
      return setProgress(shownProgress);
    }

    try {
      await task(reportProgress);
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    } finally {
      setProgress(null);
    }
  }

  return { progress, runWithProgress, cancelTask };
}
