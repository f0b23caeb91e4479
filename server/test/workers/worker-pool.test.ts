import { expect, it, onTestFinished } from 'vitest';
import { WorkerPool } from '../../src/workers/worker-pool.ts';
import { waitForFlagTask } from './wait-for-flag.task.ts';

it('runs a task while bulk tasks occupy their threads', async () => {
  const workers = new WorkerPool();
  const unsetFlag = new Int32Array(new SharedArrayBuffer(4));
  const setFlag = new Int32Array(new SharedArrayBuffer(4)).fill(1);
  const bulkRuns = Promise.allSettled(
    Array.from({ length: 8 }, () =>
      workers.runBulkTask(waitForFlagTask, unsetFlag),
    ),
  );
  onTestFinished(async () => {
    await workers.onApplicationShutdown();
    await bulkRuns;
  });

  expect(await workers.runTask(waitForFlagTask, setFlag)).toBe('not-equal');
});
