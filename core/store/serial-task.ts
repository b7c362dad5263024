interface SerialTask {
  /** Runs the task after `delayMs`, replacing any run that is still waiting on its delay. */
  schedule(delayMs: number): void;
  /** Runs the task as soon as the current run ends. */
  runNow(): Promise<void>;
  /** Runs `operation` between runs of the task. */
  runExclusive<T>(operation: () => Promise<T>): Promise<T>;
  /** Drops the run that is waiting on its delay, if any. */
  cancel(): void;
}

/** Runs `task` one call at a time. `task` reads the latest state itself and must not reject. */
export function createSerialTask(task: () => Promise<void>): SerialTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timeoutId);
  }

  function runExclusive<T>(operation: () => Promise<T>): Promise<T> {
    const result = queueTail.then(operation, operation);
    queueTail = result;
    return result;
  }

  function runNow(): Promise<void> {
    cancel();
    return runExclusive(task);
  }

  function schedule(delayMs: number): void {
    cancel();
    timeoutId = setTimeout(runNow, delayMs);
  }

  return { schedule, runNow, runExclusive, cancel };
}
