export interface TaskQueue {
  /** Runs `task` once every earlier task with the same `key` has settled. */
  run<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves when no task is queued or running. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  const lastTasks = new Map<string, Promise<unknown>>();
  let pendingCount = 0;

  return {
    run(key, task) {
      pendingCount += 1;
      const result = (lastTasks.get(key) ?? Promise.resolve())
        .then(task)
        .finally(() => {
          pendingCount -= 1;
        });
      // The caller handles a rejection; it must not fail the next task.
      lastTasks.set(
        key,
        result.catch(() => undefined),
      );
      return result;
    },
    async waitUntilIdle() {
      while (pendingCount > 0) {
        await Promise.all(lastTasks.values());
      }
    },
  };
}
