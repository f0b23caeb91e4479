import { buffer } from 'node:stream/consumers';
import pg from 'pg';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import yazl from 'yazl';
import { readBlocks } from '../../src/content/document/blocks.ts';
import { serializeMarkdown } from '../../src/content/document/markdown/serialize.ts';
import { createDocFromState } from '../../src/content/yjs-state.ts';
import { ContentService } from '../../src/sync/content.service.ts';
import { createTestWorkspace } from './factories.ts';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

export function createZip(files: Record<string, string | Buffer>) {
  const zip = new yazl.ZipFile();
  Object.entries(files).forEach(([filePath, content]) =>
    zip.addBuffer(Buffer.from(content), filePath),
  );
  zip.end();
  return buffer(zip.outputStream);
}

export function createNumberedFiles(count: number) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `Note ${index}.md`,
      `Text ${index}`,
    ]),
  );
}

export function sendUpload(
  server,
  user,
  workspace,
  fileName: string,
  content: string | Buffer,
  fields: object = { visibility: 'workspace' },
) {
  return supertest(server.url)
    .post('/imports')
    .auth(user.token, { type: 'bearer' })
    .field({ workspaceId: workspace.id, ...fields })
    .attach('file', Buffer.from(content), fileName);
}

export async function waitForJob(
  user,
  jobId: string,
  isReached = job => job.finishedAt !== null,
) {
  const fetchJob = async () =>
    (await user.get(`/imports/${jobId}`).expect(200)).body;
  let job;
  await expect
    .poll(async () => isReached((job = await fetchJob())), {
      timeout: 60_000,
      interval: 150,
    })
    .toBe(true);
  return job;
}

/** A workspace with functions that import into it and read the result as its owner. */
export async function createImportWorkspace(
  server,
  plan: 'free' | 'team' = 'team',
) {
  const { owner, member, workspace } = await createTestWorkspace(server, {
    plan,
  });
  const listResources = async (path: string, user = owner) =>
    (await user.get(`${path}?workspaceId=${workspace.id}`).expect(200)).body
      .data;
  const importFile = async (
    fileName: string,
    content: string | Buffer,
    fields?: object,
  ) => {
    const { body } = await sendUpload(
      server,
      owner,
      workspace,
      fileName,
      content,
      fields,
    ).expect(201);
    return waitForJob(owner, body.id);
  };
  const readItemBlocks = async (itemId: string) =>
    readBlocks(
      createDocFromState(
        await server.app.get(ContentService).readState(itemId),
      ),
    );
  return {
    owner,
    member,
    workspace,
    listResources,
    importFile,
    importZip: async (files, fields?: object) =>
      importFile('export.zip', await createZip(files), fields),
    readItemBlocks,
    readMarkdown: async (itemId: string) =>
      serializeMarkdown(await readItemBlocks(itemId)),
    /** Each item as `Folder/Subfolder/Title`, sorted. */
    listItemPaths: async (user = owner) => {
      const folders = await listResources('/folders');
      const getPath = folderId => {
        const folder = folders.find(({ id }) => id === folderId);
        return folder ? `${getPath(folder.parentId)}${folder.name}/` : '';
      };
      return (await listResources('/items', user))
        .map(item => getPath(item.folderId) + item.title)
        .sort();
    },
  };
}

/** Holds an import at its first file inside a directory, until the returned function is called. */
export async function blockFolderCreation(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table folders in share mode');
  return () => client.query('rollback');
}

export function findItemId(job, title: string): string {
  return job.report.find(entry => entry.title === title).itemId;
}
