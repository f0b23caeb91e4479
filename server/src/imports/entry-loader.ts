import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Block } from '../content/document/block-types.ts';
import { flattenBlocks } from '../content/document/blocks.ts';
import { isAllowedLink } from '../content/links.ts';
import { truncateText } from '../content/text.ts';
import { readImageBytes } from '../files/image-bytes.ts';
import { ApiError } from '../http/api-error.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';
import type { LinkTarget } from './convert/build-document.task.ts';
import {
  type ConvertedContent,
  convertFileTask,
} from './convert/convert.task.ts';
import { createParagraph } from './convert/parsed-content.ts';
import { ImportError } from './import-error.ts';
import type { ImportSource } from './import-source.ts';
import type { ImportEntryRow } from './imports.tables.ts';
import { deriveId } from './plan-entries.ts';
import { getBlobPath } from './quip/addresses.ts';

const MAX_LABEL_LENGTH = 80;

/** An image on disk, so that a document's images are never in memory together. */
interface StagedImage {
  address: string;
  contentType: string;
  filePath: string;
}

export interface LoadedEntry extends ConvertedContent {
  tableSheetId: string;
  images: StagedImage[];
  linkTargets: Map<string, LinkTarget>;
}

/** Does the slow part of an entry's import, before its transaction: reading, converting and downloading. */
export class EntryLoader {
  private readonly targetsByAddress = new Map<string, LinkTarget>();
  private prefetch?: {
    entry: ImportEntryRow;
    results: Promise<PromiseSettledResult<LoadedEntry>[]>;
  };
  private stagedEntryCount = 0;

  constructor(
    private readonly source: ImportSource,
    private readonly workers: WorkerPool,
    private readonly temporaryDirectory: string,
    entries: ImportEntryRow[],
  ) {
    for (const { addresses, targetId, title } of entries.filter(
      ({ type, status }) =>
        (type === 'doc' || type === 'sheet') && status !== 'failed',
    )) {
      addresses.forEach(address =>
        this.targetsByAddress.set(address, { itemId: targetId, title }),
      );
    }
  }

  /** Then starts on `nextEntry`, so that it is converted while the caller stores `entry`. */
  async loadEntry(
    entry: ImportEntryRow,
    nextEntry?: ImportEntryRow,
  ): Promise<LoadedEntry> {
    const [result] = await (this.prefetch?.entry === entry
      ? this.prefetch.results
      : Promise.allSettled([this.convertEntry(entry)]));
    this.prefetch = nextEntry && {
      entry: nextEntry,
      results: Promise.allSettled([this.convertEntry(nextEntry)]),
    };
    if (result.status === 'rejected') {
      throw result.reason;
    }
    return result.value;
  }

  private async convertEntry(entry: ImportEntryRow): Promise<LoadedEntry> {
    const { file, messageFile, messages, notes } =
      await this.source.readEntry(entry);
    const tableSheetId = deriveId(entry.targetId, 'tables');
    const content = await this.workers.runBulkTask(convertFileTask, {
      ...file,
      messageFile,
      title: entry.title,
      isSpreadsheet: entry.sourceType === 'spreadsheet',
      tableSheetId,
    });
    if ('failureReason' in content) {
      throw new ImportError(content.failureReason);
    }
    notes.forEach(note => content.notes.add(note));
    if (entry.sourceType === 'chat' && entry.type === 'doc') {
      content.blocks.unshift(
        createParagraph(
          'This conversation came from Quip. Open this document’s chat to read it.',
        ),
      );
      content.notes.add(
        'The conversation is private, so it is in this document’s chat.',
      );
    }
    const blocks = flattenBlocks(content.blocks);
    return {
      ...content,
      messages: [...content.messages, ...messages],
      tableSheetId,
      linkTargets: this.resolveLinks(entry, blocks, content.notes),
      images: await this.stageImages(entry, blocks, content.notes),
    };
  }

  private resolveLinks(
    entry: ImportEntryRow,
    blocks: Block[],
    notes: Set<string>,
  ): Map<string, LinkTarget> {
    const linkTargets = new Map<string, LinkTarget>();
    for (const inline of blocks.flatMap(block =>
      'inlines' in block ? block.inlines : [],
    )) {
      if (inline.type !== 'text' || !inline.marks.href) {
        continue;
      }
      const { href } = inline.marks;
      const target = this.source
        .listTargetAddresses(entry, href)
        .map(address => this.targetsByAddress.get(address))
        .find(Boolean);
      if (getBlobPath(href)) {
        notes.add(
          `The attachment ${formatLabel(inline.text)} wasn’t imported; download it from Quip.`,
        );
      } else if (target) {
        linkTargets.set(href, target);
      } else if (!isAllowedLink(href)) {
        notes.add(
          href.startsWith('#')
            ? 'Links within the document became plain text.'
            : `The link ${formatLabel(inline.text)} leads to nothing that was imported, so it became plain text.`,
        );
      }
    }
    return linkTargets;
  }

  private async stageImages(
    entry: ImportEntryRow,
    blocks: Block[],
    notes: Set<string>,
  ): Promise<StagedImage[]> {
    const images: StagedImage[] = [];
    // Two entries are in progress at most, so two sets of file names are reused.
    const slotIndex = this.stagedEntryCount++ % 2;
    const altsByAddress = new Map(
      blocks.flatMap(block =>
        block.type === 'image' ? [[block.fileId, block.alt]] : [],
      ),
    );
    for (const [address, alt] of altsByAddress) {
      try {
        const isEmbedded = address.startsWith('data:');
        const source = isEmbedded
          ? Buffer.from(address.slice(address.indexOf(',') + 1), 'base64')
          : await this.source.readImage(entry, address);
        const { contentType, bytes } = await readImageBytes([source]);
        const filePath = path.join(
          this.temporaryDirectory,
          `image-${slotIndex}-${images.length}`,
        );
        await writeFile(filePath, bytes);
        images.push({ address, contentType, filePath });
      } catch (error) {
        notes.add(
          `${alt ? `The image ${formatLabel(alt)}` : 'An image'} wasn’t imported. ${describeImageError(error)}`,
        );
      }
    }
    return images;
  }
}

function formatLabel(text: string): string {
  return `“${truncateText(text.trim(), MAX_LABEL_LENGTH)}”`;
}

/** Rethrows an error that does not concern the image. */
function describeImageError(error: unknown): string {
  if (error instanceof ImportError) {
    return error.message;
  }
  if (error instanceof ApiError) {
    return error.body.reason === 'image_too_large'
      ? 'It is larger than 20 MB.'
      : 'It isn’t a PNG, JPEG, GIF or WebP image.';
  }
  throw error;
}
