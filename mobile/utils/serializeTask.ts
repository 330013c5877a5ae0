/**
 * Returns a function that runs `task` without overlap. All calls made during a run share one further run, so each
 * call resolves after a run that started no earlier than the call.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
