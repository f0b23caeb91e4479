import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClient } from '../support/factories.ts';
import {
  collectEvents,
  fetchDoc,
  openReplica,
} from '../support/test-socket.ts';
import { createSplitTeam, runQuery, useTestCluster } from './cluster.ts';

const cluster = useTestCluster();

/** Resolves once the server has accepted the token. The wait is longer than the test's timeout. */
async function startLongPoll(server, agent, token) {
  await runQuery(
    cluster,
    `update agents set last_used_at = null where id = '${agent.id}'`,
  );
  const response = createTestClient(server, token)
    .get('/agent-tasks?waitSeconds=50')
    .then();
  await expect
    .poll(() =>
      runQuery(
        cluster,
        `select from agents where id = '${agent.id}' and last_used_at is null`,
      ),
    )
    .toEqual([]);
  return { response };
}

describe('two processes', () => {
  it('pass an edit and its author’s presence', async () => {
    const { owner, member, item } = await createSplitTeam(cluster);
    const author = await openReplica(await owner.connectSocket(), item.id);
    const memberSocket = await member.connectSocket();
    const presenceEvents = collectEvents(memberSocket, 'presence');
    const reader = await openReplica(memberSocket, item.id);

    await author.editDoc(doc =>
      doc.getText('text').insert(0, 'x'.repeat(20_000)),
    );

    await expect.poll(() => reader.doc.getText('text').length).toBe(20_000);
    await expect
      .poll(() => presenceEvents[0]?.presence)
      .toMatchObject([{ actorId: owner.id }]);
  });

  it('pass a chat message', async () => {
    const { owner, member, room } = await createSplitTeam(cluster);
    const messages = collectEvents(await member.connectSocket(), 'chat:new');

    await owner.post(`/rooms/${room.id}/messages`, {
      clientId: randomUUID(),
      body: 'Trucks booked',
    });

    await expect
      .poll(() => messages)
      .toMatchObject([{ body: 'Trucks booked' }]);
  });

  it('pass a notification', async () => {
    const { owner, member, item } = await createSplitTeam(cluster);
    const notifications = collectEvents(await member.connectSocket(), 'notify');

    await owner.post(`/items/${item.id}/threads`, {
      anchorBlockId: 'block-1',
      body: `<@${member.id}> check this`,
    });

    await expect.poll(() => notifications).toMatchObject([{ kind: 'mention' }]);
  });

  it('pass a revocation', async () => {
    const { owner, member, workspace, item } = await createSplitTeam(cluster);
    const memberSocket = await member.connectSocket();
    const revocations = collectEvents(memberSocket, 'revoked');
    await fetchDoc(memberSocket, item.id);

    await owner.delete(`/workspaces/${workspace.id}/members/${member.id}`);

    await expect
      .poll(() => revocations)
      .toContainEqual({ kind: 'item', id: item.id });
  });

  it('end an agent’s long polls on both with one task', async () => {
    const { owner, member, workspace, item } = await createSplitTeam(cluster);
    const {
      body: { agent, token },
    } = await owner
      .post('/agents', {
        workspaceId: workspace.id,
        name: 'Ledger',
        scope: 'workspace',
        access: 'read',
      })
      .expect(201);
    // Either process can announce the task, so one of the two polls is woken by the other process.
    const polls = [
      await startLongPoll(cluster.servers[0], agent, token),
      await startLongPoll(cluster.servers[1], agent, token),
    ];

    await member
      .post(`/items/${item.id}/threads`, { body: `<@${agent.id}> check this` })
      .expect(201);

    for (const { response } of polls) {
      expect((await response).body.data).toMatchObject([{ itemId: item.id }]);
    }
  });

  it('run each job once', async () => {
    // A statement trigger counts the runs of a job, which deletes from this table once.
    await runQuery(
      cluster,
      `
      create table job_runs ();
      create function record_job_run() returns trigger language plpgsql as 'begin insert into job_runs default values; return null; end';
      create trigger record_job_run after delete on sessions execute function record_job_run();
      select graphile_worker.add_job('delete_expired_sessions') from generate_series(1, 20)`,
    );

    await expect
      .poll(() =>
        runQuery(
          cluster,
          "select from graphile_worker.jobs where task_identifier = 'delete_expired_sessions'",
        ),
      )
      .toEqual([]);

    expect(await runQuery(cluster, 'select from job_runs')).toHaveLength(20);
  });

  it(
    'run each schedule once for each of its times',
    { timeout: 90_000 },
    async () => {
      await Promise.all(cluster.servers.map(server => server.stop()));
      // After a day's outage every schedule is due, and both processes find that out as they start.
      await runQuery(
        cluster,
        `
        update graphile_worker._private_known_crontabs set last_execution = now() - interval '1 day';
        create table schedule_runs (name text, due_at text);
        create function record_schedule_run() returns trigger language plpgsql as $$ begin
          insert into schedule_runs select identifier, old.payload -> '_cron' ->> 'ts'
          from graphile_worker._private_tasks where id = old.task_id;
          return null; end $$;
        create trigger record_schedule_run after delete on graphile_worker._private_jobs
          for each row when (old.payload -> '_cron' is not null) execute function record_schedule_run()`,
      );

      await Promise.all(cluster.servers.map(server => server.start()));

      await expect
        .poll(
          () =>
            runQuery(
              cluster,
              `
            select identifier from graphile_worker._private_known_crontabs
            where identifier not in (select name from schedule_runs)
            union all select 'pending' from graphile_worker._private_jobs where payload -> '_cron' is not null`,
            ),
          { timeout: 45_000 },
        )
        .toEqual([]);
      expect(
        await runQuery(
          cluster,
          'select distinct count(*)::int as run_count from schedule_runs group by name, due_at',
        ),
      ).toEqual([{ run_count: 1 }]);
    },
  );
});
