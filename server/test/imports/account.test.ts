import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { demoAccount } from '../../dev/quip/demo-account.ts';
import {
  FAKE_QUIP_TOKEN,
  type FakeAccount,
} from '../../dev/quip/fake-account.ts';
import { startFakeQuipServer } from '../../dev/quip/fake-quip-server.ts';
import { importJobs } from '../../src/imports/imports.tables.ts';
import { getWaitMs, isThrottled } from '../../src/imports/quip/rate-limit.ts';
import {
  createImportWorkspace,
  findItemId,
  PNG_BYTES,
  waitForJob,
} from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';

const quip = await startFakeQuipServer();
const server = useTestServer({ settings: { QUIP_API_URL: quip.url } });
afterAll(() => quip.stop());

beforeEach(() => {
  Object.assign(quip, {
    account: demoAccount,
    rateLimit: { requestCount: 100_000, windowSeconds: 1 },
    failures: [],
    requests: [],
  });
});

/** An account whose threads are all in one shared folder. */
function createAccount(threads: FakeAccount['threads']): FakeAccount {
  return {
    name: 'Maya',
    sharedFolderIds: ['team'],
    folders: { team: { title: 'Team', threadIds: Object.keys(threads) } },
    threads,
  };
}

async function createAccountWorkspace(plan?: 'free') {
  const context = await createImportWorkspace(server, plan);
  const startImport = async (fields = {}) =>
    (
      await context.owner
        .post('/imports', {
          workspaceId: context.workspace.id,
          visibility: 'workspace',
          token: FAKE_QUIP_TOKEN,
          ...fields,
        })
        .expect(201)
    ).body;
  return {
    ...context,
    startImport,
    importAccount: async (fields?) =>
      waitForJob(context.owner, (await startImport(fields)).id),
  };
}

describe('connecting an account', () => {
  it('lists the top-level folders with the counts of their subfolders', async () => {
    const { owner, workspace } = await createAccountWorkspace();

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
    const { owner, workspace } = await createAccountWorkspace();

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
    const { owner, workspace } = await createAccountWorkspace();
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
      await createAccountWorkspace();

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
    const { importAccount, listItemPaths } = await createAccountWorkspace();

    await importAccount({ folderIds: ['handbook'] });

    expect(await listItemPaths()).toEqual(['Handbook/Your first week']);
  });

  it('links documents by secret path, and anchors comments with their authors and dates', async () => {
    const { importAccount, readItemBlocks, owner } =
      await createAccountWorkspace();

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
      await createAccountWorkspace();

    const job = await importAccount();

    const { roomId } = job.report.find(entry => entry.type === 'chat');
    expect(
      (await owner.get(`/rooms/${roomId}/messages`)).body.data,
    ).toMatchObject([{ body: '@Sam Okafor can you bring the gazebo?' }]);
    expect(await listResources('/inbox', member)).toEqual([]);
  });

  it('creates nothing when run again, and erases the token', async () => {
    const { importAccount, workspace } = await createAccountWorkspace();
    await importAccount();

    const job = await importAccount();

    expect(job).toMatchObject({ imported: 0, skipped: 5, failed: 0 });
    expect(
      await server.database
        .select()
        .from(importJobs)
        .where(eq(importJobs.workspaceId, workspace.id)),
    ).toMatchObject([{ quipToken: null }, { quipToken: null }]);
  });

  it('reads three pages of HTML after an expired cursor, and more than 100 messages', async () => {
    const { importAccount, readItemBlocks, owner } =
      await createAccountWorkspace();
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
    const { importAccount, owner } = await createAccountWorkspace();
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
    const { importAccount } = await createAccountWorkspace();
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
    const { importAccount } = await createAccountWorkspace('free');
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

describe('failures of Quip', () => {
  it('backs off through an outage, and retries an image before finishing its document', async () => {
    const { importAccount, readItemBlocks } = await createAccountWorkspace();
    quip.account = createAccount({
      plan: {
        title: 'Plan',
        html: `<img src='https://acme.quip.com/blob/plan/map?a=key'>`,
        blobs: { map: PNG_BYTES },
      },
    });
    quip.failures.push(
      { addressPart: '/html', status: 503, count: 2 },
      { addressPart: '/1/blob', status: 502, count: 1 },
    );

    const { report } = await importAccount();

    expect(await readItemBlocks(report[0].itemId)).toMatchObject([
      { type: 'image' },
    ]);
  });

  it('fails a missing thread alone, and reports a refused image', async () => {
    const { importAccount } = await createAccountWorkspace();
    quip.account = createAccount({
      gone: { title: 'Gone' },
      plan: { title: 'Plan', html: `<img alt='map.png' src='/blob/plan/map'>` },
    });

    const { report } = await importAccount();

    expect(report).toMatchObject([
      { status: 'failed', reason: 'It no longer exists in Quip.' },
      {
        status: 'imported',
        reason:
          'The image “map.png” wasn’t imported. This account can’t open it in Quip.',
      },
    ]);
  });

  it('does not follow a redirect', async () => {
    const { importAccount } = await createAccountWorkspace();
    quip.failures.push({
      addressPart: '/html',
      status: 302,
      count: 1,
      headers: { Location: `${quip.url}/redirected` },
    });

    const job = await importAccount({ folderIds: ['handbook'] });

    expect(job.failed).toBe(1);
    expect(quip.requests.map(request => request.address)).not.toContain(
      '/redirected',
    );
  });

  it('stops when the token is revoked', async () => {
    const { importAccount } = await createAccountWorkspace();
    quip.failures.push({
      addressPart: 'PlaAAAplan1/html',
      status: 401,
      count: 1,
    });

    const job = await importAccount();

    expect(job).toMatchObject({
      status: 'failed',
      imported: 1,
      skipped: 4,
      failureReason: expect.stringContaining('token'),
    });
  });

  it('paces itself by the headers, so that it is never throttled', async () => {
    const { importAccount } = await createAccountWorkspace();
    quip.rateLimit = { requestCount: 8, windowSeconds: 2 };

    const job = await importAccount();

    expect(job.imported).toBe(5);
    expect(quip.requests.filter(request => request.status !== 200)).toEqual([]);
  });

  it('shows a rate-limit wait, and can be cancelled during it', async () => {
    const { startImport, owner } = await createAccountWorkspace();
    quip.failures.push({
      addressPart: 'PlaAAAplan1/html',
      status: 429,
      count: 1,
      headers: { 'Retry-After': '2400' },
    });
    const { id } = await startImport();
    await waitForJob(owner, id, job => job.waitingUntil !== null);

    const { body: job } = await owner.post(`/imports/${id}/cancel`);

    expect(job).toMatchObject({
      status: 'cancelled',
      imported: 1,
      skipped: 4,
      waitingUntil: null,
    });
  });
});

describe('rate-limit headers', () => {
  it.each([
    [
      'a reset of 0',
      { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '0' },
      true,
      60_000,
    ],
    [
      'an exhausted user quota',
      { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '1040' },
      false,
      40_000,
    ],
    [
      'an exhausted company quota',
      {
        'x-company-ratelimit-remaining': '0',
        'x-company-ratelimit-reset': '1020',
      },
      true,
      20_000,
    ],
    [
      'Retry-After on success',
      { 'x-ratelimit-remaining': '9', 'retry-after': '600' },
      false,
      0,
    ],
  ])('waits for %s', (_name, headers, wasThrottled, expectedMs) => {
    expect(getWaitMs(new Headers(headers), wasThrottled, 1_000_000)).toBe(
      expectedMs,
    );
  });

  it('tells throttling from an outage', () => {
    expect(isThrottled(503, new Headers(), 'Over Rate Limit')).toBe(true);
    expect(
      isThrottled(503, new Headers({ 'x-ratelimit-remaining': '9' }), ''),
    ).toBe(false);
  });
});
