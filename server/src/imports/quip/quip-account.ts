import { z } from 'zod';
import { adaptTitle } from '../convert/text.ts';
import type { QuipAccount } from '../imports.schemas.ts';
import type { QuipClient } from './quip-client.ts';

const UNFILED_ID = 'unfiled';

const userSchema = z.object({
  name: z.string().default('Quip account'),
  private_folder_id: z.string().optional(),
  desktop_folder_id: z.string().optional(),
  archive_folder_id: z.string().optional(),
  starred_folder_id: z.string().optional(),
  trash_folder_id: z.string().optional(),
  shared_folder_ids: z.array(z.string()).default([]),
  group_folder_ids: z.array(z.string()).default([]),
});

const folderSchema = z.object({
  folder: z.object({ title: z.string().default('') }),
  children: z
    .array(
      z.object({
        thread_id: z.string().optional(),
        folder_id: z.string().optional(),
        restricted: z.boolean().optional(),
      }),
    )
    .default([]),
});

const threadPageSchema = z.object({
  threads: z.record(
    z.string(),
    z.object({ is_deleted: z.boolean().nullish() }),
  ),
});

type Folders = Map<string, z.infer<typeof folderSchema>>;

/** A top-level folder, which the admin can choose. */
export interface RootFolder {
  id: string;
  name: string;
  isPrivate: boolean;
  /** The folder names that lead to each thread, by thread id. */
  threadPaths: Map<string, string[]>;
  /** The paths of subfolders that the account cannot open. */
  unreadablePaths: string[][];
}

interface AccountTree {
  name: string;
  /** Shared folders come first. */
  roots: RootFolder[];
  starredThreadIds: Set<string>;
}

export function fetchCurrentUser(client: QuipClient) {
  return client.fetchJson('/1/users/current', userSchema);
}

export async function fetchAccountTree(
  client: QuipClient,
): Promise<AccountTree> {
  const user = await fetchCurrentUser(client);
  const sharedIds = [
    ...new Set([...user.group_folder_ids, ...user.shared_folder_ids]),
  ];
  const privateIds = [
    user.private_folder_id,
    user.desktop_folder_id,
    user.archive_folder_id,
  ].flatMap(id => id ?? []);
  const viewIds = [user.starred_folder_id, user.trash_folder_id].flatMap(
    id => id ?? [],
  );
  const folders = await fetchFolders(client, [
    ...sharedIds,
    ...privateIds,
    ...viewIds,
  ]);
  const pages = await client.fetchPages(
    '/1/users/current/threads',
    threadPageSchema,
    { threads_meta: 'true', limit: '100' },
  );
  const listedThreads = pages.flatMap(page => Object.entries(page.threads));

  const visitedIds = new Set<string>();
  const trash = walkFolder(
    folders,
    user.trash_folder_id ?? '',
    visitedIds,
    true,
  );
  // A shared folder inside another one is reached through its parent, unless they form a cycle.
  const nestedIds = new Set(
    sharedIds.flatMap(id => [...listDescendantIds(folders, id)]),
  );
  const rootIds = [
    ...sharedIds.filter(id => !nestedIds.has(id)),
    ...sharedIds,
    ...privateIds,
  ];
  const roots = rootIds.flatMap(id =>
    visitedIds.has(id)
      ? []
      : walkFolder(folders, id, visitedIds, !sharedIds.includes(id)),
  );
  const starredThreadIds = new Set(
    folders
      .get(user.starred_folder_id ?? '')
      ?.children.flatMap(child => child.thread_id ?? []),
  );

  const filedIds = new Set(roots.flatMap(root => [...root.threadPaths.keys()]));
  const unfiledIds = [
    ...listedThreads.map(([id]) => id),
    ...starredThreadIds,
  ].filter(id => !filedIds.has(id));
  roots.push({
    id: UNFILED_ID,
    name: 'Chats and documents in no folder',
    isPrivate: true,
    threadPaths: new Map(unfiledIds.map(id => [id, []])),
    unreadablePaths: [],
  });

  const deletedIds = [
    ...trash.threadPaths.keys(),
    ...listedThreads
      .filter(([, thread]) => thread.is_deleted)
      .map(([id]) => id),
  ];
  for (const root of roots) {
    deletedIds.forEach(id => root.threadPaths.delete(id));
  }
  return { name: user.name, roots, starredThreadIds };
}

export function summarizeAccount({ name, roots }: AccountTree): QuipAccount {
  const folders = roots.map(root => ({
    id: root.id,
    name: root.name,
    isPrivate: root.isPrivate,
    itemCount: root.threadPaths.size,
  }));
  return { name, folders: folders.filter(folder => folder.itemCount > 0) };
}

async function fetchFolders(
  client: QuipClient,
  rootIds: string[],
): Promise<Folders> {
  const folders: Folders = new Map();
  const requestedIds = new Set<string>();
  for (let ids = rootIds; ids.length > 0;) {
    ids.forEach(id => requestedIds.add(id));
    const level = await client.fetchByIds('/1/folders/', folderSchema, ids, {
      include_chats: 'true',
    });
    level.forEach((folder, id) => folders.set(id, folder));
    const childIds = [...level.values()].flatMap(({ children }) =>
      children.flatMap(child =>
        child.restricted ? [] : (child.folder_id ?? []),
      ),
    );
    ids = [...new Set(childIds)].filter(id => !requestedIds.has(id));
  }
  return folders;
}

function listDescendantIds(
  folders: Folders,
  folderId: string,
  ids = new Set<string>(),
): Set<string> {
  for (const { folder_id: childId } of folders.get(folderId)?.children ?? []) {
    if (childId && !ids.has(childId)) {
      listDescendantIds(folders, childId, ids.add(childId));
    }
  }
  return ids;
}

function walkFolder(
  folders: Folders,
  rootId: string,
  visitedIds: Set<string>,
  isPrivate: boolean,
): RootFolder {
  const root: RootFolder = {
    id: rootId,
    name: adaptTitle(folders.get(rootId)?.folder.title ?? ''),
    isPrivate,
    threadPaths: new Map(),
    unreadablePaths: [],
  };
  const visitFolder = (folderId: string, parentPath: string[]) => {
    visitedIds.add(folderId);
    const folder = folders.get(folderId);
    if (!folder) {
      root.unreadablePaths.push([...parentPath, `Folder ${folderId}`]);
      return;
    }
    const folderPath = [...parentPath, adaptTitle(folder.folder.title)];
    for (const { thread_id: threadId, folder_id: childId } of folder.children) {
      if (threadId && !root.threadPaths.has(threadId)) {
        root.threadPaths.set(threadId, folderPath);
      } else if (childId && !visitedIds.has(childId)) {
        visitFolder(childId, folderPath);
      }
    }
  };
  visitFolder(rootId, []);
  return root;
}
