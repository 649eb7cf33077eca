/** Runs tasks one at a time, in the order of submission. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }
}
