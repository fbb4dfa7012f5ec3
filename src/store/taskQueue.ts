export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
