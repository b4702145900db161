import { useState } from 'react';

/**
 * The progress of work that runs on the JavaScript thread, or null. The setter resolves in a later
 * task, so work that awaits it lets React render and handle input.
 */
export function useProgressState() {
  const [progress, setProgress] = useState(null);

  function showProgress(nextProgress) {
    setProgress(nextProgress);
    return new Promise((resolve) => setTimeout(resolve));
  }

  return [progress, showProgress];
}
