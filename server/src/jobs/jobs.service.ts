import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  type JobHelpers,
  Logger as JobLogger,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { z } from 'zod';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { createPool, type Executor } from '../database/database.ts';
import { describeError } from '../logging/describe-error.ts';
import { RepeatingTask } from './repeating-task.ts';

const JOB_CONCURRENCY = 4;
const SUPERVISION_INTERVAL_MS = 2000;

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
}

/** Durable jobs and schedules; each runs on one of the processes that share the database. */
@Injectable()
export class JobsService
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly logger = new Logger(JobsService.name);
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private readonly pool: pg.Pool;
  // The runner stops by itself after a database error that it cannot retry.
  private readonly supervision = new RepeatingTask(
    SUPERVISION_INTERVAL_MS,
    () => this.startRunnerIfStopped(),
  );
  private runner?: Runner;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.pool = createPool(settings.DATABASE_URL, JOB_CONCURRENCY);
  }

  /** Call from `onModuleInit`. */
  registerJob<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload, helpers: JobHelpers) => Promise<void>,
  ): void {
    this.registerTask(job.name, (payload, helpers) =>
      handler(job.payloadSchema.parse(payload), helpers),
    );
  }

  /** Call from `onModuleInit`. `cronPattern` is in UTC. The runs that an outage missed in the last day happen at the next start. */
  registerSchedule(
    name: string,
    cronPattern: string,
    handler: () => Promise<void>,
  ): void {
    this.registerTask(name, handler);
    this.crontabLines.push(`${cronPattern} ${name} ?fill=1d`);
  }

  /** When `executor` is a transaction, the job exists only if it commits. */
  async enqueueJob<Payload>(
    executor: Executor,
    job: JobDefinition<Payload>,
    payload: Payload,
    { key, runAt, maxAttempts }: EnqueueOptions = {},
  ): Promise<void> {
    await executor.execute(sql`
      select graphile_worker.add_job(
        ${job.name}, ${JSON.stringify(payload)}::json,
        job_key := ${key ?? null}, run_at := ${runAt ?? null}, max_attempts := ${maxAttempts ?? null})`);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.startRunnerIfStopped();
    this.supervision.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.supervision.stop();
    await this.runner?.stop();
    await this.pool.end();
  }

  private async startRunnerIfStopped(): Promise<void> {
    if (this.runner) {
      return;
    }
    this.runner = await run({
      pgPool: this.pool,
      concurrency: JOB_CONCURRENCY,
      taskList: this.taskList,
      crontab: this.crontabLines.join('\n'),
      noHandleSignals: true,
      // Unbatched, a failure to record a job's result is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new JobLogger(() => (level: string, message) => {
        if (level === 'error') {
          this.logger.error(message);
        }
      }),
    });
    void this.runner.promise
      .catch((error: unknown) => this.logger.error(describeError(error)))
      .finally(() => {
        this.runner = undefined;
      });
  }

  private registerTask(
    name: string,
    handler: (payload: unknown, helpers: JobHelpers) => Promise<void>,
  ): void {
    // The runner stores and logs the error's message, which must hold no query parameters.
    this.taskList[name] = (payload, helpers) =>
      handler(payload, helpers).catch((error: unknown) => {
        throw new Error(describeError(error));
      });
  }
}
