import { useEffect } from 'react';

export const TASK_INTERVAL_MS = 50;

/** Runs `tasks` in order with a pause before each, so that a tap waits for one at most. `tasks` must be stable. */
export function useStaggeredTasks(tasks: readonly (() => void)[]): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleTask(index: number): void {
      if (index === tasks.length) return;
      timeout = setTimeout(() => {
        tasks[index]();
        scheduleTask(index + 1);
      }, TASK_INTERVAL_MS);
    }

    scheduleTask(0);
    return () => clearTimeout(timeout);
  }, [tasks]);
}
