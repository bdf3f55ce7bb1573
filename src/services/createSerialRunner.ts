/**
 * Returns a function that runs `task` without overlap. Calls made during a run
 * share one further run, and each call resolves after a run that began after it.
 */
export function createSerialRunner(
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
