import { describe, expect, it } from 'vitest';
import { FAKE_QUIP_TOKEN } from '../../dev/quip/fake-account.ts';
import { findItemId } from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAccount,
  createAccountWorkspace,
  useFakeQuip,
} from './fake-quip.ts';

const quip = await useFakeQuip();
const server = useTestServer({ settings: { QUIP_API_URL: quip.url } });

describe('connecting an account', () => {
  it('lists the top-level folders with the counts of their subfolders', async () => {
    const { owner, workspace } = await createAccountWorkspace(server);

    const { body } = await owner.post('/imports/quip-account', {
      workspaceId: workspace.id,
      token: FAKE_QUIP_TOKEN,
    });

    expect(body.folders).toMatchObject([
      { name: 'Handbook', itemCount: 1, isPrivate: false },
      { name: 'Autumn market', itemCount: 3, isPrivate: false },
      { name: 'Private', itemCount: 1, isPrivate: true },
    ]);
  });

  it('refuses a wrong token without ending the session', async () => {
    const { owner, workspace } = await createAccountWorkspace(server);

    const response = await owner.post('/imports', {
      workspaceId: workspace.id,
      token: 'wrong',
    });

    expect([response.status, response.body.reason]).toEqual([
      400,
      'quip_token_invalid',
    ]);
  });

  it('reports a long rate-limit wait instead of holding the request', async () => {
    const { owner, workspace } = await createAccountWorkspace(server);
    quip.failures.push({
      addressPart: '/1/folders',
      status: 429,
      count: 1,
      headers: { 'X-Ratelimit-Remaining': '0', 'X-Ratelimit-Reset': '0' },
    });

    const response = await owner.post('/imports/quip-account', {
      workspaceId: workspace.id,
      token: FAKE_QUIP_TOKEN,
    });

    expect([response.status, response.body.reason]).toEqual([
      429,
      'quip_rate_limited',
    ]);
  });
});

describe('importing an account', () => {
  it('keeps shared folders, and restricts what was private', async () => {
    const { importAccount, listItemPaths, member } =
      await createAccountWorkspace(server);

    await importAccount();

    const sharedPaths = [
      'Autumn market/Market plan',
      'Autumn market/Market plan (tables)',
      'Autumn market/Money/Market budget',
      'Handbook/Your first week',
    ];
    expect(await listItemPaths(member)).toEqual(sharedPaths);
    expect(await listItemPaths()).toEqual([
      ...sharedPaths,
      'Imported/My notes',
    ]);
  });

  it('brings only the chosen folders', async () => {
    const { importAccount, listItemPaths } =
      await createAccountWorkspace(server);

    await importAccount({ folderIds: ['handbook'] });

    expect(await listItemPaths()).toEqual(['Handbook/Your first week']);
  });

  it('links documents by secret path, and anchors comments with their authors and dates', async () => {
    const { importAccount, readItemBlocks, owner } =
      await createAccountWorkspace(server);

    const job = await importAccount();

    const planId = findItemId(job, 'Market plan');
    const [paragraph] = await readItemBlocks(planId);
    expect(paragraph.inlines).toContainEqual({
      type: 'mention',
      kind: 'item',
      targetId: findItemId(job, 'Market budget'),
    });
    expect(
      (await owner.get(`/items/${planId}/threads`)).body.data,
    ).toMatchObject([
      {
        anchorBlockId: paragraph.id,
        quote: 'Saturday at nine',
        comments: [
          {
            importedAuthorName: 'Sam Okafor',
            createdAt: '2026-09-14T09:30:00.000Z',
          },
          { importedAuthorName: 'Maya Chen' },
        ],
      },
    ]);
  });

  it('makes a shared chat a team room, and notifies nobody', async () => {
    const { importAccount, owner, member, listResources } =
      await createAccountWorkspace(server);

    const job = await importAccount();

    const { roomId } = job.report.find(entry => entry.type === 'chat');
    expect(
      (await owner.get(`/rooms/${roomId}/messages`)).body.data,
    ).toMatchObject([{ body: '@Sam Okafor can you bring the gazebo?' }]);
    expect(await listResources('/inbox', member)).toEqual([]);
  });

  it('creates nothing when run again', async () => {
    const { importAccount } = await createAccountWorkspace(server);
    await importAccount();

    const job = await importAccount();

    expect(job).toMatchObject({ imported: 0, skipped: 5, failed: 0 });
  });

  it('reads three pages of HTML after an expired cursor, and more than 100 messages', async () => {
    const { importAccount, readItemBlocks, owner } =
      await createAccountWorkspace(server);
    const messages = Array.from({ length: 130 }, (_, index) => ({
      id: `m${index}`,
      author_name: 'Ana',
      created_usec: 1e15 + index,
      text: `Message ${index}`,
    }));
    quip.account = createAccount({
      long: {
        title: 'Long',
        html: '<p>0123456789012</p>'.repeat(140),
        messages,
      },
    });
    quip.failures.push({
      addressPart: 'html?cursor=2000',
      status: 400,
      count: 1,
    });

    const [{ itemId }] = (await importAccount()).report;

    expect(await readItemBlocks(itemId)).toHaveLength(140);
    expect(
      (await owner.get(`/rooms/${itemId}/messages`)).body.data[0],
    ).toMatchObject({ sequence: 130, body: 'Message 129' });
  });

  it('splits a long message and keeps a comment whose anchor is gone', async () => {
    const { importAccount, owner } = await createAccountWorkspace(server);
    const text = 'word '.repeat(1000).trim();
    quip.account = createAccount({
      plan: {
        title: '',
        html: '<p>Text</p>',
        messages: [
          {
            id: 'm',
            author_name: 'Ana',
            created_usec: 1e15,
            text,
            annotation: { id: 'stale' },
          },
        ],
      },
    });

    const [{ itemId, title }] = (await importAccount()).report;

    const [thread] = (await owner.get(`/items/${itemId}/threads`)).body.data;
    expect([title, thread.anchorBlockId, thread.comments.length]).toEqual([
      'Untitled',
      null,
      2,
    ]);
    expect(thread.comments.map(comment => comment.body).join(' ')).toBe(text);
  });

  it('imports each thread once despite cycles, and leaves out the trash', async () => {
    const { importAccount } = await createAccountWorkspace(server);
    quip.account = {
      name: 'Maya',
      sharedFolderIds: ['child', 'parent'],
      folders: {
        parent: {
          title: 'Parent',
          threadIds: ['a', 'trashed', 'deleted'],
          folderIds: ['child', 'empty', 'locked'],
        },
        child: { title: 'Child', threadIds: ['a'], folderIds: ['child'] },
        empty: { title: 'Empty' },
        trash: { title: 'Trash', threadIds: ['trashed'] },
      },
      threads: {
        a: { title: 'A', html: '' },
        trashed: { title: 'B', html: '' },
        deleted: { title: 'C', html: '', isDeleted: true },
        dm: { title: 'Ana', type: 'CHAT' },
      },
    };

    const { report } = await importAccount();

    expect(report).toMatchObject([
      { path: 'Parent/A', status: 'imported' },
      { path: 'Ana', status: 'imported', type: 'doc' },
      { path: 'Parent/Folder locked', status: 'skipped' },
    ]);
  });

  it('plans an account of 2,500 threads', async () => {
    const { importAccount } = await createAccountWorkspace(server, 'free');
    quip.account = createAccount(
      Object.fromEntries(
        Array.from({ length: 2500 }, (_, index) => [
          `t${index}`,
          { title: `Note ${index}`, html: '<p>Text</p>' },
        ]),
      ),
    );

    expect(await importAccount()).toMatchObject({
      status: 'done',
      imported: 25,
      skipped: 2475,
    });
  });
});
