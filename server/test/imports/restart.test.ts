import { expect, it } from 'vitest';
import {
  createSplitTeam,
  runQuery,
  useTestCluster,
} from '../cluster/cluster.ts';
import {
  createNumberedFiles,
  createZip,
  sendUpload,
  waitForJob,
} from '../support/imports.ts';

const FILE_COUNT = 300;

const cluster = useTestCluster();

it('resumes without duplicates after its process is killed', async () => {
  const { owner, workspace } = await createSplitTeam(cluster);
  const [server, otherServer] = cluster.servers;
  await otherServer.stop();
  await runQuery(cluster, "update workspaces set plan = 'team'");
  const { body } = await sendUpload(
    server,
    owner,
    workspace,
    'notes.zip',
    await createZip(createNumberedFiles(FILE_COUNT)),
  );
  await waitForJob(owner, body.id, job => job.imported > 0);

  await server.stop('SIGKILL');
  const [{ status }] = await runQuery(
    cluster,
    'select status from import_jobs',
  );
  await server.start();
  const job = await waitForJob(owner, body.id);

  expect(status).toBe('running');
  expect(job).toMatchObject({
    status: 'done',
    imported: FILE_COUNT,
    skipped: 0,
    failed: 0,
  });
  expect(
    await runQuery(cluster, "select id from items where title like 'Note%'"),
  ).toHaveLength(FILE_COUNT);
}, 120_000);
