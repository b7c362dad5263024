import { useCallback, useRef } from "react";

/** Starts `task` unless an earlier one is still running. `task` must not reject. */
export type TaskRunner = (task: () => Promise<void>) => void;

/** The system pickers and the share sheet throw when opened twice, as by a double tap. */
export function useExclusiveTask(): TaskRunner {
  const isRunningRef = useRef(false);
  return useCallback((task) => {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      void task().finally(() => {
        isRunningRef.current = false;
      });
    }
  }, []);
}
