import path from 'node:path/posix';
import type { WorkerPool } from '../../workers/worker-pool.ts';
import type { SourceFile } from '../convert/convert.task.ts';
import { adaptTitle } from '../convert/text.ts';
import { ImportError } from '../import-error.ts';
import type {
  EntryContent,
  ImportSource,
  SourceEntry,
} from '../import-source.ts';
import type { ImportEntryRow } from '../imports.tables.ts';
import { getBlobPath } from '../quip/addresses.ts';
import { type Archive, readArchiveFile } from './archive.ts';
import { getFileFormat, isSheetFormat } from './file-formats.ts';
import { inspectFileTask } from './inspect-file.task.ts';
import {
  detectLayout,
  getBasePath,
  getFolderPath,
  groupCopies,
  isConversation,
  isIgnoredFile,
  isMessageFile,
  isPrivatePath,
  type Layout,
  resolveRelativeAddress,
} from './layout.ts';

const IMAGE_FILE = /\.(png|jpe?g|gif|webp)$/i;
const CONVERSATION_ID_SUFFIX = / \(\w{11}\)$/;

export class ArchiveSource implements ImportSource {
  private readonly layout: Layout;

  constructor(
    private readonly archive: Archive,
    private readonly workers: WorkerPool,
    private readonly signal: AbortSignal,
  ) {
    this.layout = detectLayout([...archive.files.keys()]);
  }

  async listEntries(): Promise<SourceEntry[]> {
    const entriesByKey = new Map<string, SourceEntry>();
    const usedImagePaths = new Set<string>();
    for (const filePaths of groupCopies(
      [...this.archive.files.keys()].filter(
        filePath => !isIgnoredFile(filePath),
      ),
    )) {
      this.signal.throwIfAborted();
      const entry = await this.describeFiles(filePaths, usedImagePaths);
      const duplicate = entriesByKey.get(entry.key);
      entriesByKey.set(
        entry.key,
        duplicate ? mergeEntries(duplicate, entry) : entry,
      );
    }
    return [...entriesByKey.values()].filter(
      entry => entry.sourceType !== 'other' || !usedImagePaths.has(entry.path),
    );
  }

  async readEntry({ addresses }: ImportEntryRow): Promise<EntryContent> {
    const [filePath, ...otherPaths] = addresses;
    const messagePath = otherPaths.find(isMessageFile);
    const copyNames = otherPaths
      .filter(
        other =>
          !isMessageFile(other) && getBasePath(other) === getBasePath(filePath),
      )
      .map(other => `“${path.basename(other)}”`);
    const isCopyAssumed =
      copyNames.length > 0 && this.layout.producer === 'unknown';
    return {
      file: await this.readFile(filePath),
      messageFile:
        messagePath === undefined
          ? undefined
          : await this.readFile(messagePath),
      messages: [],
      notes: isCopyAssumed
        ? [`Left out as another copy: ${copyNames.join(', ')}.`]
        : [],
    };
  }

  async readImage(entry: ImportEntryRow, address: string): Promise<Uint8Array> {
    const file = this.listTargetAddresses(entry, address)
      .map(filePath => this.archive.files.get(filePath))
      .find(Boolean);
    if (!file && getBlobPath(address)) {
      throw new ImportError(
        'It is still in Quip; connect the account to import it.',
      );
    }
    return readArchiveFile(file);
  }

  listTargetAddresses({ addresses }: ImportEntryRow, href: string): string[] {
    return resolveRelativeAddress(addresses[0], href);
  }

  close(): void {
    this.archive.close();
  }

  private async readFile(filePath: string): Promise<SourceFile> {
    const format = getFileFormat(filePath);
    if (!format) {
      throw new ImportError(
        IMAGE_FILE.test(filePath)
          ? 'No document uses this image.'
          : 'Sheaf imports HTML, Markdown, Word (.docx), Excel (.xlsx), CSV and TSV files.',
      );
    }
    return {
      format,
      bytes: await readArchiveFile(this.archive.files.get(filePath)),
    };
  }

  private async describeFiles(
    filePaths: string[],
    usedImagePaths: Set<string>,
  ): Promise<SourceEntry> {
    const [filePath] = filePaths;
    const folderPath = getFolderPath(this.layout, filePath);
    const isChat = isConversation(this.layout, folderPath);
    const name = path.basename(getBasePath(filePath));
    const entry: SourceEntry = {
      key: `file:${filePath}`,
      path: filePath,
      title: adaptTitle(
        isChat ? name.replace(CONVERSATION_ID_SUFFIX, '') : name,
      ),
      sourceType: isChat
        ? 'chat'
        : filePaths.some(copy => isSheetFormat(getFileFormat(copy)))
          ? 'spreadsheet'
          : 'document',
      addresses: filePaths,
      folderPath,
      isPrivate: isPrivatePath(this.layout, folderPath),
      isStarred:
        this.layout.producer !== 'unknown' && folderPath[0] === 'Starred',
    };
    try {
      const summary = await this.workers.runBulkTask(
        inspectFileTask,
        await this.readFile(filePath),
      );
      summary.imageAddresses
        .flatMap(address => resolveRelativeAddress(filePath, address))
        .forEach(imagePath => usedImagePaths.add(imagePath));
      const mayRepeat =
        summary.isQuipThread || this.layout.producer !== 'unknown';
      return {
        ...entry,
        key: `file:${mayRepeat ? name : filePath}:${summary.hash}`,
        title: adaptTitle(summary.title?.trim() || entry.title),
      };
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      return getFileFormat(filePath)
        ? {
            ...entry,
            outcome: {
              status: 'failed',
              reasonCode: 'unreadable',
              reason: error.message,
            },
          }
        : {
            ...entry,
            title: adaptTitle(path.basename(filePath)),
            sourceType: 'other',
            outcome: {
              status: 'skipped',
              reasonCode: 'unsupported',
              reason: error.message,
            },
          };
    }
  }
}

/** A thread in several folders is filed in a shared one if it has any. Starred is a view, not a folder. */
function mergeEntries(first: SourceEntry, second: SourceEntry): SourceEntry {
  const prefersSecond =
    !second.isStarred &&
    (first.folderPath[0] === 'Starred' ||
      (first.isPrivate && !second.isPrivate));
  const [preferred, other] = prefersSecond ? [second, first] : [first, second];
  return {
    ...preferred,
    addresses: [...preferred.addresses, ...other.addresses],
    isStarred: first.isStarred || second.isStarred,
  };
}
