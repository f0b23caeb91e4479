import { z } from 'zod';
import { adaptTitle } from '../convert/text.ts';
import { FatalImportError, ImportError } from '../import-error.ts';
import type {
  EntryContent,
  ImportSource,
  SourceEntry,
} from '../import-source.ts';
import { type ImportEntryRow, SOURCE_TYPES } from '../imports.tables.ts';
import { getBlobPath, getQuipId } from './addresses.ts';
import { fetchAccountTree, type RootFolder } from './quip-account.ts';
import { type QuipClient, QuipError } from './quip-client.ts';
import { fetchMessages } from './quip-messages.ts';

const flatThreadSchema = z.object({
  id: z.string(),
  title: z.string().nullish(),
  type: z.string().default('DOCUMENT'),
  secret_path: z.string().nullish(),
});
/** Quip documents the flat form and sends the nested one. */
const threadSchema = z.union([
  z.object({ thread: flatThreadSchema }).transform(({ thread }) => thread),
  flatThreadSchema,
]);

const MESSAGES_BY_STATUS: Record<number, string | undefined> = {
  403: 'This account can’t open it in Quip.',
  404: 'It no longer exists in Quip.',
  413: 'It is larger than 50 MB.',
};

export class QuipSource implements ImportSource {
  private readonly userNames = new Map<string, string>();

  /** Null `folderIds` selects every folder. */
  constructor(
    private readonly client: QuipClient,
    private readonly folderIds: string[] | null,
  ) {}

  async listEntries(): Promise<SourceEntry[]> {
    const { roots, starredThreadIds } = await fetchAccountTree(
      this.client,
    ).catch(throwFatalError);
    const selectedRoots = roots.filter(
      root => this.folderIds?.includes(root.id) ?? true,
    );
    const sharedIds = new Set(
      roots
        .filter(root => !root.isPrivate)
        .flatMap(root => [...root.threadPaths.keys()]),
    );
    const folderPaths = new Map<string, string[]>();
    for (const [threadId, folderPath] of selectedRoots.flatMap(root => [
      ...root.threadPaths,
    ])) {
      folderPaths.set(threadId, folderPaths.get(threadId) ?? folderPath);
    }
    const threads = await this.client
      .fetchByIds('/2/threads/', threadSchema, [...folderPaths.keys()])
      .catch(throwFatalError);
    const entries = [...folderPaths].map(
      ([threadId, folderPath]): SourceEntry => {
        const thread = threads.get(threadId);
        const title = adaptTitle(
          thread ? (thread.title ?? '') : `Quip document ${threadId}`,
        );
        return {
          key: `quip:${threadId}`,
          path: [...folderPath, title].join('/'),
          title,
          sourceType:
            SOURCE_TYPES.find(type => type === thread?.type.toLowerCase()) ??
            'document',
          addresses: thread?.secret_path
            ? [threadId, thread.secret_path]
            : [threadId],
          folderPath,
          isPrivate: !sharedIds.has(threadId),
          isStarred: starredThreadIds.has(threadId),
        };
      },
    );
    return [...entries, ...selectedRoots.flatMap(describeUnreadableFolders)];
  }

  async readEntry({
    addresses: [threadId],
    sourceType,
  }: ImportEntryRow): Promise<EntryContent> {
    const pages =
      sourceType === 'chat'
        ? []
        : await this.client
            .fetchPages(
              `/2/threads/${encodeURIComponent(threadId)}/html`,
              z.object({ html: z.string() }),
            )
            .catch(throwImportError);
    const { messages, notes } = await fetchMessages(
      this.client,
      threadId,
      this.userNames,
    ).catch((error: unknown) => {
      const isRefused =
        error instanceof QuipError &&
        (error.status === 403 || error.status === 404);
      return isRefused && sourceType !== 'chat'
        ? { messages: [], notes: ['Quip didn’t allow reading the comments.'] }
        : throwImportError(error);
    });
    return {
      file: {
        format: 'html',
        bytes: Buffer.from(pages.map(page => page.html).join('')),
      },
      messages,
      notes:
        sourceType === 'slides'
          ? [
              'The slides’ text was kept as a document, without the layout.',
              ...notes,
            ]
          : notes,
    };
  }

  async readImage(
    _entry: ImportEntryRow,
    address: string,
  ): Promise<Uint8Array> {
    const blobPath = getBlobPath(address);
    if (!blobPath) {
      throw new ImportError('It is on another site.');
    }
    return this.client.fetchBytes(blobPath).catch(throwImportError);
  }

  listTargetAddresses(_entry: ImportEntryRow, href: string): string[] {
    return [getQuipId(href) ?? ''];
  }
}

function describeUnreadableFolders({
  unreadablePaths,
}: RootFolder): SourceEntry[] {
  return unreadablePaths.map(folderPath => ({
    key: `quip:${folderPath.join('/')}`,
    path: folderPath.join('/'),
    title: folderPath[folderPath.length - 1],
    sourceType: 'other',
    addresses: [],
    folderPath: [],
    isPrivate: true,
    isStarred: false,
    outcome: {
      status: 'skipped',
      reasonCode: 'unreadable',
      reason: 'This account can’t open the folder in Quip.',
    },
  }));
}

function throwFatalError(error: unknown): never {
  if (!(error instanceof QuipError)) {
    throw error;
  }
  throw new FatalImportError(
    error.status === 401
      ? 'Quip no longer accepts the token. Get a new one and import again to bring the rest.'
      : 'Quip isn’t answering. Import again later to bring the rest.',
  );
}

function throwImportError(error: unknown): never {
  if (error instanceof QuipError && error.isAboutResource) {
    throw new ImportError(
      MESSAGES_BY_STATUS[error.status] ?? 'Quip couldn’t send it.',
    );
  }
  return throwFatalError(error);
}
