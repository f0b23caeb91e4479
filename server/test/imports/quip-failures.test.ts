import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { FAKE_QUIP_TOKEN } from '../../dev/quip/fake-account.ts';
import { importJobs } from '../../src/imports/imports.tables.ts';
import { memberships } from '../../src/workspaces/workspaces.tables.ts';
import { PNG_BYTES, waitForJob } from '../support/imports.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAccount,
  createAccountWorkspace,
  useFakeQuip,
} from './fake-quip.ts';

const quip = await useFakeQuip();
const server = useTestServer({ settings: { QUIP_API_URL: quip.url } });

/** A job that has imported one document and waits 40 minutes for the rate limit. */
async function startWaitingImport() {
  const team = await createAccountWorkspace(server);
  quip.failures.push({
    addressPart: 'PlaAAAplan1/html',
    status: 429,
    count: 1,
    headers: { 'Retry-After': '2400' },
  });
  const { id } = await team.startImport();
  const job = await waitForJob(
    team.owner,
    id,
    ({ waitingUntil }) => waitingUntil !== null,
  );
  return { ...team, job };
}

describe('failures of Quip', () => {
  it('backs off through an outage, and retries an image before finishing its document', async () => {
    const { importAccount, readItemBlocks } =
      await createAccountWorkspace(server);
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
    const { importAccount } = await createAccountWorkspace(server);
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
    const { importAccount } = await createAccountWorkspace(server);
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
    const { importAccount } = await createAccountWorkspace(server);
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
    const { importAccount } = await createAccountWorkspace(server);
    quip.rateLimit = { requestCount: 8, windowSeconds: 2 };

    const job = await importAccount();

    expect(job.imported).toBe(5);
    expect(quip.requests.filter(request => request.status !== 200)).toEqual([]);
  });

  it('shows a rate-limit wait, and can be cancelled during it', async () => {
    const {
      owner,
      job: { id },
    } = await startWaitingImport();

    const { body: job } = await owner.post(`/imports/${id}/cancel`);

    expect(job).toMatchObject({
      status: 'cancelled',
      imported: 1,
      skipped: 4,
      waitingUntil: null,
    });
  });
});

describe('the token', () => {
  async function isTokenStored(jobId: string) {
    const rows = await server.database
      .select()
      .from(importJobs)
      .where(eq(importJobs.id, jobId));
    return JSON.stringify(rows).includes(FAKE_QUIP_TOKEN);
  }

  it('is in no response while it is stored', async () => {
    const { owner, job, listResources } = await startWaitingImport();

    const responses = [
      job,
      await listResources('/imports'),
      (await owner.post(`/imports/${job.id}/cancel`)).body,
    ];

    expect(JSON.stringify(responses)).not.toContain(FAKE_QUIP_TOKEN);
  });

  it.each([
    ['done', []],
    ['failed', [{ addressPart: '/html', status: 401, count: 1 }]],
  ])('is erased when the job is %s', async (expectedStatus, failures) => {
    const { importAccount } = await createAccountWorkspace(server);
    quip.failures.push(...failures);

    const job = await importAccount();

    expect([job.status, await isTokenStored(job.id)]).toEqual([
      expectedStatus,
      false,
    ]);
  });

  it.each([
    [
      'the job is cancelled',
      ({ owner, job }) => owner.post(`/imports/${job.id}/cancel`).expect(200),
    ],
    [
      'the workspace is deleted',
      ({ owner, workspace }) =>
        owner.delete(`/workspaces/${workspace.id}`).expect(204),
    ],
    [
      'its admin is no longer a member',
      ({ owner }) =>
        server.database
          .delete(memberships)
          .where(eq(memberships.userId, owner.id)),
    ],
  ])('is erased when %s', async (_name, endJob) => {
    const team = await startWaitingImport();
    expect(await isTokenStored(team.job.id)).toBe(true);

    await endJob(team);

    await expect.poll(() => isTokenStored(team.job.id)).toBe(false);
  });
});
