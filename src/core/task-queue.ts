/** Runs tasks one at a time, in order. A task must not await another task of the same queue. */
export interface TaskQueue {
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      // The caller handles the rejection through `result`; later tasks run regardless.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
