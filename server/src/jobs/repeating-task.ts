import { Logger } from '@nestjs/common';
import { describeError } from '../logging/describe-error.ts';

/** Repeats `task` in this process with `intervalMs` between runs, which never overlap. */
export class RepeatingTask {
  private timer?: NodeJS.Timeout;
  private currentRun = Promise.resolve();

  constructor(
    private readonly intervalMs: number,
    private readonly task: () => Promise<void>,
  ) {}

  start(): void {
    this.timer = setTimeout(() => {
      this.currentRun = this.runTask();
    }, this.intervalMs);
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.currentRun;
  }

  private async runTask(): Promise<void> {
    await this.task().catch((error: unknown) =>
      Logger.error(describeError(error), RepeatingTask.name),
    );
    if (this.timer) {
      this.start();
    }
  }
}
