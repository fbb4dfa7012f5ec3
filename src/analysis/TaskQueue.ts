/** Runs asynchronous tasks one at a time, in order. A failed task does not stop the others. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives the error through `result`.
    this.tail = result.catch(() => {});
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.tail;
  }
}
