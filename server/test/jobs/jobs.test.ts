import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer({ settings: { LOG_LEVEL: 'silent' } });

async function runQuery(text) {
  return (await server.database.$client.query(text)).rows;
}

it('runs later jobs after the database failed to record a job’s result', async () => {
  // A sequence counts the failures, because it is not rolled back with them.
  await runQuery(`
    create sequence failure_count;
    create function fail_completion() returns trigger language plpgsql as
      $$ begin perform nextval('failure_count'); raise exception 'simulated outage'; end $$;
    create trigger fail_completion before delete on graphile_worker._private_jobs execute function fail_completion();
    select graphile_worker.add_job('delete_expired_sessions')`);
  await expect
    .poll(() => runQuery('select is_called from failure_count'))
    .toEqual([{ is_called: true }]);
  await runQuery(
    'drop trigger fail_completion on graphile_worker._private_jobs',
  );

  await runQuery("select graphile_worker.add_job('delete_old_attempts')");

  await expect
    .poll(() =>
      runQuery(
        "select from graphile_worker.jobs where task_identifier = 'delete_old_attempts'",
      ),
    )
    .toEqual([]);
});
