import { createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { FREE_PLAN_ITEM_LIMIT } from '../content/limits.ts';
import { Database } from '../database/database.ts';
import { FileStore } from '../files/file-store.ts';
import { ApiError } from '../http/api-error.ts';
import { describeError } from '../logging/describe-error.ts';
import { WorkerPool, WorkerTimeoutError } from '../workers/worker-pool.ts';
import { ArchiveSource } from './archive/archive-source.ts';
import { openArchive } from './archive/archive.ts';
import { EntryLoader } from './entry-loader.ts';
import { EntryWriter } from './entry-writer.ts';
import { FatalImportError, ImportError } from './import-error.ts';
import {
  ImportJobStore,
  LeaseLostError,
  type Outcome,
} from './import-job-store.ts';
import type { ImportSource } from './import-source.ts';
import type { ImportEntryRow, ImportJobRow } from './imports.tables.ts';
import { planEntries } from './plan-entries.ts';
import { QuipClient } from './quip/quip-client.ts';
import { QuipSource } from './quip/quip-source.ts';

const QUIP_ATTEMPT_COUNT = 5;
const LIMIT_REACHED: Outcome = {
  status: 'skipped',
  reasonCode: 'item_limit_reached',
  reason: `The Free plan holds ${FREE_PLAN_ITEM_LIMIT} items.`,
};

/** A claimed job in this process. The runner writes `progress`, and the scheduler stores it. */
export interface ImportRun {
  job: ImportJobRow;
  signal: AbortSignal;
  progress: Pick<ImportJobRow, 'current' | 'waitingUntil'>;
}

@Injectable()
export class ImportRunner {
  private readonly logger = new Logger(ImportRunner.name);

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly fileStore: FileStore,
    private readonly jobs: ImportJobStore,
    private readonly writer: EntryWriter,
  ) {}

  /** Lists the source unless an earlier run did, then imports the pending entries in order. */
  async runJob(run: ImportRun): Promise<void> {
    const { job } = run;
    const temporaryDirectory = await createTemporaryDirectory(job.id);
    let source: ImportSource | undefined;
    try {
      source = await this.openSource(run, temporaryDirectory);
      if (job.total === null) {
        await this.jobs.storePlan(
          job,
          await planEntries(this.database, job, await source.listEntries()),
        );
      }
      const entries = await this.jobs.listEntries(job.id);
      if (entries.length === 0) {
        throw new FatalImportError('There was nothing to import.');
      }
      await this.importEntries(
        run,
        new EntryLoader(source, this.workers, temporaryDirectory, entries),
        entries.filter(entry => entry.status === 'pending'),
      );
      await this.jobs.finishJob(job, 'done');
    } finally {
      source?.close?.();
      await rm(temporaryDirectory, {
        recursive: true,
        force: true,
        maxRetries: 3,
      });
    }
  }

  private async openSource(
    { job, signal, progress }: ImportRun,
    temporaryDirectory: string,
  ): Promise<ImportSource> {
    if (job.fileId) {
      // A zip is read from its end, so it needs a seekable file.
      const uploadPath = path.join(temporaryDirectory, 'upload');
      await pipeline(
        this.fileStore.openStream(await this.fileStore.getFile(job.fileId)),
        createWriteStream(uploadPath),
        { signal },
      );
      return new ArchiveSource(
        await openArchive(uploadPath, job.sourceName),
        this.workers,
        signal,
      );
    }
    if (!job.quipToken) {
      throw new Error(`job ${job.id} has neither fileId nor quipToken`);
    }
    const client = new QuipClient({
      baseUrl: this.settings.QUIP_API_URL,
      token: job.quipToken,
      maxAttemptCount: QUIP_ATTEMPT_COUNT,
      signal,
      onWait: endTime => {
        progress.waitingUntil = endTime;
      },
    });
    return new QuipSource(client, job.quipFolderIds);
  }

  private async importEntries(
    { job, signal, progress }: ImportRun,
    loader: EntryLoader,
    entries: ImportEntryRow[],
  ): Promise<void> {
    const skippedIndexes: number[] = [];
    for (const [index, entry] of entries.entries()) {
      // Rooms do not count toward the item limit.
      if (skippedIndexes.length > 0 && entry.type !== 'chat') {
        skippedIndexes.push(entry.entryIndex);
        continue;
      }
      signal.throwIfAborted();
      progress.current = { title: entry.title, type: entry.type };
      // A request to Quip is made only when it is needed, because it counts toward the rate limit.
      const nextEntry =
        job.source === 'upload' ? entries.at(index + 1) : undefined;
      try {
        await this.writer.storeEntry(
          job,
          entry,
          await loader.loadEntry(entry, nextEntry),
        );
      } catch (error) {
        signal.throwIfAborted();
        if (
          error instanceof ApiError &&
          error.body.code === 'item_limit_reached'
        ) {
          skippedIndexes.push(entry.entryIndex);
        } else {
          await this.recordOutcome(job, [entry.entryIndex], {
            status: 'failed',
            reasonCode: 'unreadable',
            reason: this.describeFailure(error),
          });
        }
      }
    }
    await this.recordOutcome(job, skippedIndexes, LIMIT_REACHED);
  }

  private recordOutcome(
    job: ImportJobRow,
    entryIndexes: number[],
    outcome: Outcome,
  ): Promise<void> {
    return this.database.transaction(transaction =>
      this.jobs.recordOutcome(transaction, job, entryIndexes, outcome),
    );
  }

  /** Rethrows an error that ends the run. */
  private describeFailure(error: unknown): string {
    if (error instanceof FatalImportError || error instanceof LeaseLostError) {
      throw error;
    }
    if (error instanceof ImportError) {
      return error.message;
    }
    if (error instanceof ApiError && error.body.code === 'payload_too_large') {
      return 'It is too large for one item. Split it into smaller files.';
    }
    if (error instanceof WorkerTimeoutError) {
      return 'It took too long to convert. Split it into smaller files.';
    }
    this.logger.error(describeError(error));
    return 'Something went wrong on the server. Import again to retry.';
  }
}

/** Also removes the directories that killed runs of the job left on this host. */
async function createTemporaryDirectory(jobId: string): Promise<string> {
  const prefix = `sheaf-import-${jobId}-`;
  const staleNames = (await readdir(tmpdir())).filter(name =>
    name.startsWith(prefix),
  );
  await Promise.all(
    staleNames.map(name =>
      rm(path.join(tmpdir(), name), { recursive: true, force: true }),
    ),
  );
  return mkdtemp(path.join(tmpdir(), prefix));
}
