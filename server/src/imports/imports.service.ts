import { createReadStream } from 'node:fs';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { UserActor } from '../access/actor.ts';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { Database } from '../database/database.ts';
import { FileStore } from '../files/file-store.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { createSinglePage, PAGE_SIZE, type Page } from '../http/pagination.ts';
import { validateUpload } from './archive/archive.ts';
import { adaptTitle } from './convert/text.ts';
import { ImportJobStore } from './import-job-store.ts';
import { ImportScheduler } from './import-scheduler.ts';
import type {
  CreateImportInput,
  ImportJob,
  QuipAccount,
  ReadQuipAccountInput,
} from './imports.schemas.ts';
import { type ImportJobRow, importJobs } from './imports.tables.ts';
import {
  fetchAccountTree,
  fetchCurrentUser,
  summarizeAccount,
} from './quip/quip-account.ts';
import { QuipClient, QuipError } from './quip/quip-client.ts';

const MAX_INTERACTIVE_WAIT_MS = 5000;

/** A job is visible to its creator only, because its report names restricted items. */
@Injectable()
export class ImportsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly fileStore: FileStore,
    private readonly jobs: ImportJobStore,
    private readonly scheduler: ImportScheduler,
  ) {}

  /** Newest first. */
  async listImports(
    actor: UserActor,
    workspaceId: string,
  ): Promise<Page<ImportJobRow>> {
    await this.access.requireAdmin(actor, workspaceId);
    const rows = await this.database
      .select()
      .from(importJobs)
      .where(
        and(
          eq(importJobs.workspaceId, workspaceId),
          eq(importJobs.userId, actor.id),
        ),
      )
      .orderBy(desc(importJobs.createdAt))
      .limit(PAGE_SIZE);
    return createSinglePage(rows);
  }

  async createImport(
    actor: UserActor,
    input: CreateImportInput,
    upload?: Express.Multer.File,
  ): Promise<ImportJob> {
    const { workspaceId, visibility = 'restricted' } = input;
    await this.access.requireAdmin(actor, workspaceId);
    const sourceFields = upload
      ? await this.storeUpload(workspaceId, upload)
      : await this.connectAccount(input);
    const job = await this.jobs.insertJob({
      workspaceId,
      userId: actor.id,
      visibility,
      ...sourceFields,
    });
    await this.scheduler.claimJobs();
    return { ...job, report: [] };
  }

  async readQuipAccount(
    actor: UserActor,
    { workspaceId, token }: ReadQuipAccountInput,
  ): Promise<QuipAccount> {
    await this.access.requireAdmin(actor, workspaceId);
    return summarizeAccount(await this.callQuip(token, fetchAccountTree));
  }

  async getImport(actor: UserActor, jobId: string): Promise<ImportJob> {
    const job = await this.requireJob(actor, jobId);
    return {
      ...job,
      report: job.finishedAt ? await this.jobs.readReport(job.id) : [],
    };
  }

  /** What was imported stays. A job that has ended is left as it is. */
  async cancelImport(actor: UserActor, jobId: string): Promise<ImportJob> {
    await this.jobs.finishJob(await this.requireJob(actor, jobId), 'cancelled');
    return this.getImport(actor, jobId);
  }

  private async requireJob(
    actor: UserActor,
    jobId: string,
  ): Promise<ImportJobRow> {
    const [row] = await this.database
      .select()
      .from(importJobs)
      .where(and(eq(importJobs.id, jobId), eq(importJobs.userId, actor.id)));
    const job = requireFound(row, 'import');
    await this.access.requireMembership(actor, job.workspaceId);
    return job;
  }

  private async storeUpload(
    workspaceId: string,
    { path, originalname }: Express.Multer.File,
  ) {
    await validateUpload(path, originalname);
    const file = await this.fileStore.writeFile(
      this.database,
      {
        workspaceId,
        purpose: 'import',
        contentType: 'application/octet-stream',
      },
      createReadStream(path),
    );
    return {
      source: 'upload',
      sourceName: originalname.normalize().replaceAll('\0', ''),
      fileId: file.id,
    } as const;
  }

  private async connectAccount({ token, folderIds }: CreateImportInput) {
    if (!token) {
      throw new ApiError('validation_failed', 'file or token is required');
    }
    // Listing the account may have used up the quota; the job then waits for it.
    const user = await this.callQuip(token, fetchCurrentUser).catch(
      (error: unknown) => {
        if (error instanceof ApiError && error.body.code === 'rate_limited') {
          return { name: 'Quip account' };
        }
        throw error;
      },
    );
    return {
      source: 'quip',
      sourceName: adaptTitle(user.name),
      quipToken: token,
      quipFolderIds: folderIds,
    } as const;
  }

  /** For a caller that waits for the response: a long rate-limit wait is an error here. */
  private async callQuip<Result>(
    token: string,
    request: (client: QuipClient) => Promise<Result>,
  ): Promise<Result> {
    const client = new QuipClient({
      baseUrl: this.settings.QUIP_API_URL,
      token,
      maxAttemptCount: 2,
      onWait: retryAt => {
        if (
          retryAt &&
          retryAt.getTime() > Date.now() + MAX_INTERACTIVE_WAIT_MS
        ) {
          throw new ApiError('rate_limited', 'the Quip rate limit is reached', {
            reason: 'quip_rate_limited',
            details: { retryAt },
          });
        }
      },
    });
    return request(client).catch((error: unknown) => {
      if (!(error instanceof QuipError)) {
        throw error;
      }
      throw error.status === 401 || error.status === 403
        ? new ApiError('validation_failed', 'Quip refused token', {
            reason: 'quip_token_invalid',
          })
        : new ApiError('unavailable', error.message, {
            reason: 'quip_unavailable',
          });
    });
  }
}
