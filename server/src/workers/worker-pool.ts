import { availableParallelism } from 'node:os';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { WorkerTask } from './worker-task.ts';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Keeps CPU-heavy work off the event loop that serves sockets. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  private readonly threads = new Piscina({
    minThreads: 1,
    maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  runTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Awaited<Output>> {
    return this.threads.run(input, {
      filename: task.moduleUrl,
      name: task.handler.name,
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.threads.destroy();
  }
}
