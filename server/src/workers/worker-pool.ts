import { availableParallelism } from 'node:os';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { WorkerTask } from './worker-task.ts';

const IDLE_TIMEOUT_MS = 5 * 60_000;
const BULK_THREAD_COUNT = 2;
/** The default young generation keeps about 40 MB more resident in each busy thread. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12 };

/** Keeps CPU-heavy work off the event loop that serves sockets. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  private readonly threads = new Piscina({
    minThreads: 1,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
  });
  private readonly bulkThreads = new Piscina({
    minThreads: 0,
    maxThreads: BULK_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
  });

  runTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Awaited<Output>> {
    return runOnThreads(this.threads, task, input);
  }

  /** For a file conversion, which can take a minute. It has its own threads, so that opening an item never waits for it. */
  runBulkTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Awaited<Output>> {
    return runOnThreads(this.bulkThreads, task, input);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.threads.destroy(), this.bulkThreads.destroy()]);
  }
}

function runOnThreads<Input, Output>(
  threads: Piscina,
  { moduleUrl, handler }: WorkerTask<Input, Output>,
  input: Input,
): Promise<Awaited<Output>> {
  return threads.run(input, { filename: moduleUrl, name: handler.name });
}
