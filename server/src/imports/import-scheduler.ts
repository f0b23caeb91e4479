import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleInit,
} from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RepeatingTask } from '../jobs/repeating-task.ts';
import { describeError } from '../logging/describe-error.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { FatalImportError } from './import-error.ts';
import { ImportJobStore, LeaseLostError } from './import-job-store.ts';
import { type ImportRun, ImportRunner } from './import-runner.ts';
import { IMPORT_SOURCES, type ImportJobRow } from './imports.tables.ts';

const TICK_INTERVAL_MS = 1000;
/** An upload uses the CPU, while an account mostly waits for Quip. */
const MAX_RUN_COUNTS = { upload: 2, quip: 20 };

interface ActiveRun extends ImportRun {
  controller: AbortController;
}

/**
 * Claims jobs and renews their leases. The job queue is not used, because it keeps the job of a
 * killed process locked for hours.
 */
@Injectable()
export class ImportScheduler
  implements OnModuleInit, OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly logger = new Logger(ImportScheduler.name);
  /** Each run with the promise of its end. */
  private readonly runs = new Map<ActiveRun, Promise<void>>();
  private readonly tick = new RepeatingTask(TICK_INTERVAL_MS, async () => {
    await Promise.all([...this.runs.keys()].map(run => this.renewLease(run)));
    await this.claimJobs();
  });

  constructor(
    private readonly database: Database,
    private readonly jobs: ImportJobStore,
    private readonly runner: ImportRunner,
    private readonly schedules: JobsService,
  ) {}

  onModuleInit(): void {
    this.schedules.registerSchedule('delete_unused_uploads', '50 3 * * *', () =>
      this.jobs.deleteUnusedUploads(),
    );
  }

  onApplicationBootstrap(): void {
    this.tick.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.tick.stop();
    this.runs.forEach((_, run) => run.controller.abort());
    await Promise.all(this.runs.values());
  }

  async claimJobs(): Promise<void> {
    for (;;) {
      const activeSources = [...this.runs.keys()].map(run => run.job.source);
      const job = await this.jobs.claimJob(
        IMPORT_SOURCES.filter(
          source =>
            activeSources.filter(active => active === source).length <
            MAX_RUN_COUNTS[source],
        ),
      );
      if (!job) {
        return;
      }
      const controller = new AbortController();
      const run: ActiveRun = {
        job,
        controller,
        signal: controller.signal,
        progress: { current: null, waitingUntil: null },
      };
      // If the failure cannot be stored either, the lease expires and the job resumes.
      const completion = this.runner
        .runJob(run)
        .catch((error: unknown) => this.handleFailure(run, error))
        .catch((error: unknown) => this.logger.error(describeError(error)))
        .finally(() => this.runs.delete(run));
      this.runs.set(run, completion);
    }
  }

  private async renewLease({
    job,
    progress,
    controller,
  }: ActiveRun): Promise<void> {
    try {
      if (!(await this.isCreatorAdmin(job))) {
        await this.jobs.finishJob(
          job,
          'failed',
          'You’re no longer an admin of this workspace.',
        );
      }
      await this.jobs.updateLeasedJob(this.database, job, progress);
      this.jobs.announceProgress(job);
    } catch (error) {
      if (!(error instanceof LeaseLostError)) {
        throw error;
      }
      controller.abort();
    }
  }

  private async isCreatorAdmin({
    workspaceId,
    userId,
  }: ImportJobRow): Promise<boolean> {
    return (
      (await this.database.$count(
        memberships,
        and(
          eq(memberships.workspaceId, workspaceId),
          eq(memberships.userId, userId),
          ne(memberships.role, 'member'),
        ),
      )) > 0
    );
  }

  private async handleFailure(
    { job, signal }: ActiveRun,
    error: unknown,
  ): Promise<void> {
    if (signal.aborted || error instanceof LeaseLostError) {
      await this.jobs.releaseLease(job);
    } else if (error instanceof FatalImportError) {
      await this.jobs.finishJob(job, 'failed', error.message);
    } else {
      this.logger.error(describeError(error));
      await this.jobs.finishJob(
        job,
        'failed',
        'Something went wrong on the server. Import again to bring the rest.',
      );
    }
  }
}
