/** Runs the tasks that share a key one at a time, in order, within this process. */
export class KeyedQueue {
  private readonly lastRuns = new Map<string, Promise<unknown>>();

  async runTask<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const run = Promise.allSettled([this.lastRuns.get(key)]).then(task);
    this.lastRuns.set(key, run);
    try {
      return await run;
    } finally {
      if (this.lastRuns.get(key) === run) {
        this.lastRuns.delete(key);
      }
    }
  }
}
