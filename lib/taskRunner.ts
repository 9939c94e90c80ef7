export type TaskRunner = (key: string, task: () => Promise<void>) => Promise<void>;

/**
 * Returns a function that runs tasks of one key in series. Calls made during a run share a single
 * following run, so each caller awaits a run that started after its call.
 */
export function createTaskRunner(): TaskRunner {
  const lastRuns = new Map<string, Promise<void>>();
  const waitingRuns = new Map<string, Promise<void>>();

  return (key, task) => {
    const waitingRun = waitingRuns.get(key);
    if (waitingRun) return waitingRun;

    function startTask() {
      waitingRuns.delete(key);
      return task();
    }

    const run = Promise.resolve(lastRuns.get(key)).then(startTask, startTask);
    waitingRuns.set(key, run);
    lastRuns.set(key, run);
    return run;
  };
}
