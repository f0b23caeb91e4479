import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { createSafeBaseName } from '../content/file-names.ts';
import { Database } from '../database/database.ts';
import { FileStore } from '../files/file-store.ts';
import type { StoredFile } from '../files/files.tables.ts';
import { ApiError } from '../http/api-error.ts';
import type { Item } from '../items/items.tables.ts';
import { ContentService } from '../sync/content.service.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { selectParticipantNames } from '../workspaces/participants.service.ts';
import { MAX_CSV_FIELD_COUNT, writeCsvTask } from './convert/csv.task.ts';
import { writeXlsxTask } from './convert/xlsx.task.ts';
import type { ExportQuery } from './exports.schemas.ts';
import { MarkdownExportService } from './markdown-export.service.ts';

export interface ExportedFile {
  fileName: string;
  stream: Readable;
}

@Injectable()
export class ItemExportService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly content: ContentService,
    private readonly fileStore: FileStore,
    private readonly markdown: MarkdownExportService,
    private readonly workers: WorkerPool,
  ) {}

  async exportItem(
    actor: Actor,
    itemId: string,
    query: ExportQuery,
  ): Promise<ExportedFile> {
    const item = await this.access.requireItemAccess(actor, itemId, 'read');
    if ((item.type === 'sheet') === (query.format === 'md')) {
      throw new ApiError(
        'validation_failed',
        `format ${query.format} does not apply to item type ${item.type}`,
      );
    }
    return {
      fileName: `${createSafeBaseName(item.title)}.${query.format}`,
      stream: Readable.from(await this.convertItem(actor, item, query), {
        objectMode: false,
      }),
    };
  }

  /** The caller checks access. */
  async writeXlsx({ id, title }: Item): Promise<Uint8Array> {
    return this.workers.runBulkTask(writeXlsxTask, {
      title,
      state: await this.content.readState(id),
    });
  }

  private async convertItem(
    actor: Actor,
    item: Item,
    { format, tabId }: ExportQuery,
  ) {
    if (format !== 'md') {
      return [
        format === 'csv'
          ? await this.writeCsv(item, tabId)
          : await this.writeXlsx(item),
      ];
    }
    const { markdown, images } = await this.markdown.exportMarkdown(
      actor,
      item,
      {
        participantNames: await selectParticipantNames(
          this.database,
          item.workspaceId,
        ),
        formatImageTarget: (_image, imageIndex) => formatImageLabel(imageIndex),
      },
    );
    return this.appendImageDefinitions(markdown, images);
  }

  private async writeCsv(
    item: Item,
    tabId: string | undefined,
  ): Promise<string> {
    const result = await this.workers.runBulkTask(writeCsvTask, {
      state: await this.content.readState(item.id),
      tabId,
    });
    if ('csv' in result) {
      return result.csv;
    }
    throw result.failure === 'tab_not_found'
      ? new ApiError('not_found', 'tab not found')
      : new ApiError(
          'payload_too_large',
          `used range exceeds MAX_CSV_FIELD_COUNT (${MAX_CSV_FIELD_COUNT})`,
          { reason: 'csv_too_large' },
        );
  }

  /** A single file carries its images as data addresses, after the text so that the text stays readable. */
  private async *appendImageDefinitions(
    markdown: string,
    images: StoredFile[],
  ): AsyncGenerator<string> {
    yield markdown;
    for (const [imageIndex, image] of images.entries()) {
      const bytes = await buffer(this.fileStore.openStream(image));
      yield `\n${formatImageLabel(imageIndex)}: data:${image.contentType};base64,${bytes.toString('base64')}\n`;
    }
  }
}

function formatImageLabel(imageIndex: number): string {
  return `[image${imageIndex + 1}]`;
}
