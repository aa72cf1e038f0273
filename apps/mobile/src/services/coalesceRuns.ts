/**
 * Wraps `task` so that one run happens at a time. Calls made during a run share a single further
 * run, so each returned promise settles with a run that began after the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
