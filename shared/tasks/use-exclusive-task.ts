import { useRef, useState } from "react";

/** Starts `task` unless an earlier one is still running. `task` must not reject. */
export type TaskRunner<Name> = (name: Name, task: () => Promise<void>) => void;

interface ExclusiveTask<Name> {
  /** The name of the running task, for its progress indicator. */
  readonly activeTask: Name | undefined;
  readonly runTask: TaskRunner<Name>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Runs one task at a time. A system picker, share sheet or purchase fails when opened twice. */
export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [activeTask, setActiveTask] = useState<Name>();
  // A second tap can arrive before the render that updates `activeTask`.
  const isRunningRef = useRef(false);

  function runTask(name: Name, task: () => Promise<void>): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveTask(name);
    // Serializing a large wallet blocks the thread, so the indicator must be drawn first.
    void waitForPaint()
      .then(task)
      .finally(() => {
        isRunningRef.current = false;
        setActiveTask(undefined);
      });
  }

  return { activeTask, runTask };
}
