import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lte, notExists, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Database, type Executor } from '../database/database.ts';
import { FileStore } from '../files/file-store.ts';
import { files } from '../files/files.tables.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { ReportEntry } from './imports.schemas.ts';
import {
  importEntries,
  type ImportEntryRow,
  type ImportJobRow,
  importJobs,
  type OUTCOMES,
} from './imports.tables.ts';

const LEASE_EXPIRY = sql`clock_timestamp() + interval '10 seconds'`;
const INSERT_BATCH_SIZE = 200;
const isActive = inArray(importJobs.status, ['queued', 'running']);

export type Outcome = Partial<
  Pick<ImportEntryRow, 'title' | 'type' | 'reasonCode' | 'reason'>
> & { status: (typeof OUTCOMES)[number] };

/** The job was cancelled or deleted, or another process has claimed it. */
export class LeaseLostError extends Error {}

/** A running job has a lease, which its process renews. Any process claims a job whose lease has expired. */
@Injectable()
export class ImportJobStore {
  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly realtime: RealtimeService,
  ) {}

  async insertJob(
    values: typeof importJobs.$inferInsert,
  ): Promise<ImportJobRow> {
    const [job] = await this.database
      .insert(importJobs)
      .values(values)
      .returning();
    this.announceProgress(job);
    return job;
  }

  async claimJob(
    sources: ImportJobRow['source'][],
  ): Promise<ImportJobRow | undefined> {
    const nextJobId = this.database
      .select({ id: importJobs.id })
      .from(importJobs)
      .where(
        and(
          isActive,
          inArray(importJobs.source, sources),
          lte(importJobs.leaseExpiresAt, sql`now()`),
        ),
      )
      .orderBy(importJobs.createdAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const [job] = await this.database
      .update(importJobs)
      .set({
        status: 'running',
        leaseId: randomUUID(),
        leaseExpiresAt: LEASE_EXPIRY,
      })
      .where(eq(importJobs.id, nextJobId))
      .returning();
    return job;
  }

  /** Renews the lease and applies `changes`. Throws LeaseLostError, which rolls a transaction back. */
  async updateLeasedJob(
    executor: Executor,
    job: ImportJobRow,
    changes: PgUpdateSetSource<typeof importJobs>,
  ): Promise<void> {
    const { rowCount } = await executor
      .update(importJobs)
      .set({ leaseExpiresAt: LEASE_EXPIRY, ...changes })
      .where(buildLeaseCondition(job));
    if (!rowCount) {
      throw new LeaseLostError(`job ${job.id} is not leased by this process`);
    }
  }

  async releaseLease(job: ImportJobRow): Promise<void> {
    await this.database
      .update(importJobs)
      .set({ leaseId: null, leaseExpiresAt: sql`now()` })
      .where(buildLeaseCondition(job));
  }

  async storePlan(job: ImportJobRow, entries: ImportEntryRow[]): Promise<void> {
    const countEntries = (status: string) =>
      entries.filter(entry => entry.status === status).length;
    await this.database.transaction(async transaction => {
      await this.updateLeasedJob(transaction, job, {
        total: entries.length,
        skipped: countEntries('skipped'),
        failed: countEntries('failed'),
      });
      for (let index = 0; index < entries.length; index += INSERT_BATCH_SIZE) {
        await transaction
          .insert(importEntries)
          .values(entries.slice(index, index + INSERT_BATCH_SIZE));
      }
    });
  }

  listEntries(jobId: string): Promise<ImportEntryRow[]> {
    return this.database
      .select()
      .from(importEntries)
      .where(eq(importEntries.jobId, jobId))
      .orderBy(importEntries.entryIndex);
  }

  /** Call in the transaction that stores the entries' content, so that both commit or neither does. */
  async recordOutcome(
    transaction: Executor,
    job: ImportJobRow,
    entryIndexes: number[],
    outcome: Outcome,
  ): Promise<void> {
    await this.updateLeasedJob(transaction, job, {
      [outcome.status]: sql`${importJobs[outcome.status]} + ${entryIndexes.length}`,
    });
    await transaction
      .update(importEntries)
      .set(outcome)
      .where(
        and(
          eq(importEntries.jobId, job.id),
          sql`${importEntries.entryIndex} = any(${sql.param(entryIndexes)})`,
        ),
      );
  }

  /** Skips the pending entries, and erases the upload and the token. */
  async finishJob(
    job: ImportJobRow,
    status: 'done' | 'failed' | 'cancelled',
    failureReason?: string,
  ): Promise<void> {
    await this.database.transaction(async transaction => {
      const { rowCount } = await transaction
        .update(importJobs)
        .set({
          status,
          failureReason,
          skipped: sql`coalesce(${importJobs.total}, 0) - ${importJobs.imported} - ${importJobs.failed}`,
          quipToken: null,
          current: null,
          waitingUntil: null,
          leaseId: null,
          finishedAt: sql`now()`,
        })
        .where(
          status === 'cancelled'
            ? and(eq(importJobs.id, job.id), isActive)
            : buildLeaseCondition(job),
        );
      if (!rowCount) {
        return;
      }
      await transaction
        .update(importEntries)
        .set({
          status: 'skipped',
          reasonCode: 'interrupted',
          reason: 'The import stopped before this one.',
        })
        .where(
          and(
            eq(importEntries.jobId, job.id),
            eq(importEntries.status, 'pending'),
          ),
        );
      if (job.fileId) {
        await this.fileStore.deleteFile(transaction, job.fileId);
      }
    });
    this.announceProgress(job);
    this.realtime.invalidateForWorkspace(job.workspaceId, ['items']);
    this.realtime.invalidateForWorkspace(job.workspaceId, ['rooms']);
  }

  async readReport(jobId: string): Promise<ReportEntry[]> {
    const entries = await this.listEntries(jobId);
    return entries.map(
      ({ path, title, type, status, targetId, reasonCode, reason }) => ({
        path,
        title,
        type,
        status: status === 'pending' ? 'skipped' : status,
        ...((status === 'imported' || reasonCode === 'already_imported') &&
          (type === 'chat' ? { roomId: targetId } : { itemId: targetId })),
        reasonCode: reasonCode ?? undefined,
        reason: reason ?? undefined,
      }),
    );
  }

  /** An upload has no job when its process died first, or when its uploader deleted their account. */
  async deleteUnusedUploads(): Promise<void> {
    const referencingJobs = this.database
      .select()
      .from(importJobs)
      .where(eq(importJobs.fileId, files.id));
    await this.database
      .delete(files)
      .where(
        and(
          eq(files.purpose, 'import'),
          lte(files.createdAt, sql`now() - interval '1 hour'`),
          notExists(referencingJobs),
        ),
      );
  }

  announceProgress(job: ImportJobRow): void {
    this.realtime.invalidateForUser(job.userId, ['imports']);
  }
}

function buildLeaseCondition({ id, leaseId }: ImportJobRow): SQL | undefined {
  return and(eq(importJobs.id, id), sql`${importJobs.leaseId} = ${leaseId}`);
}
