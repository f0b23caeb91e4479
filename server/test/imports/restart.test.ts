import { expect, it } from 'vitest';
import {
  createSplitTeam,
  runQuery,
  useTestCluster,
} from '../cluster/cluster.ts';
import {
  blockFolderCreation,
  createNumberedFiles,
  createZip,
  sendUpload,
  waitForJob,
} from '../support/imports.ts';

const cluster = useTestCluster();

it('resumes without duplicates after its process is killed', async () => {
  const { owner, workspace } = await createSplitTeam(cluster);
  const [server, otherServer] = cluster.servers;
  await otherServer.stop();
  await runQuery(cluster, "update workspaces set plan = 'team'");
  const releaseLock = await blockFolderCreation(cluster.database.url);
  const { body } = await sendUpload(
    server,
    owner,
    workspace,
    'notes.zip',
    await createZip({ ...createNumberedFiles(3), 'Later/Note.md': 'Text' }),
  );
  await waitForJob(owner, body.id, job => job.imported === 3);

  await server.stop('SIGKILL');
  await releaseLock();
  await server.start();
  const job = await waitForJob(owner, body.id);

  expect(job).toMatchObject({
    status: 'done',
    imported: 4,
    skipped: 0,
    failed: 0,
  });
  expect(
    await runQuery(cluster, "select id from items where title like 'Note%'"),
  ).toHaveLength(4);
}, 120_000);
