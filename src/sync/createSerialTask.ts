/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made during
 * one run share the next. The promise resolves when a run that began after the request has ended.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  function startRun() {
    nextRun = undefined;
    return task();
  }
  return () => {
    nextRun ??= lastRun.then(startRun, startRun);
    lastRun = nextRun;
    return nextRun;
  };
}
