import { availableParallelism } from 'node:os';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiError } from '../http/api-error.ts';
import type { WorkerTask } from './worker-task.ts';

const BULK_THREAD_COUNT = 2;
export const TASK_TIMEOUT_MS = 60_000;
export const BULK_TASK_TIMEOUT_MS = 10 * 60_000;

const POOL_OPTIONS = {
  idleTimeout: 5 * 60_000,
  // The default young generation keeps about 40 MB more resident in each busy thread.
  resourceLimits: { maxYoungGenerationSizeMb: 12 },
  // Otherwise a waiting task can lose its position in the queue until it times out.
  stricterFIFO: true,
};

export class WorkerTimeoutError extends ApiError {
  constructor(taskName: string, timeoutMs: number) {
    super(
      'unavailable',
      `worker task ${taskName} exceeded its timeout (${timeoutMs} ms)`,
    );
  }
}

/** Keeps CPU-heavy work off the event loop that serves sockets. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  private readonly threads = new Piscina({
    minThreads: 1,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    ...POOL_OPTIONS,
  });
  private readonly bulkThreads = new Piscina({
    minThreads: 0,
    maxThreads: BULK_THREAD_COUNT,
    ...POOL_OPTIONS,
  });

  runTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Awaited<Output>> {
    return runOnThreads(this.threads, task, input, TASK_TIMEOUT_MS);
  }

  /** For a file conversion, which can take a minute. It has its own threads, so that opening an item never waits for it. */
  runBulkTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Awaited<Output>> {
    return runOnThreads(this.bulkThreads, task, input, BULK_TASK_TIMEOUT_MS);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.threads.destroy(), this.bulkThreads.destroy()]);
  }
}

/** `timeoutMs` includes the wait for a thread. A task that exceeds it is ended with its thread, which is replaced. */
async function runOnThreads<Input, Output>(
  threads: Piscina,
  { moduleUrl, handler }: WorkerTask<Input, Output>,
  input: Input,
  timeoutMs: number,
): Promise<Awaited<Output>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await threads.run(input, {
      filename: moduleUrl,
      name: handler.name,
      signal: controller.signal,
    });
  } catch (error) {
    if (!controller.signal.aborted) {
      throw error;
    }
    const timeoutError = new WorkerTimeoutError(handler.name, timeoutMs);
    Logger.error(timeoutError.message, WorkerPool.name);
    throw timeoutError;
  } finally {
    clearTimeout(timer);
  }
}
