import { setTimeout as delay } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  BULK_TASK_TIMEOUT_MS,
  TASK_TIMEOUT_MS,
  WorkerPool,
  WorkerTimeoutError,
} from '../../src/workers/worker-pool.ts';
import { waitForFlagTask } from './wait-for-flag.task.ts';

/** More than either group has threads. */
const BLOCKING_TASK_COUNT = 8;

let workers: WorkerPool;

beforeEach(() => {
  Logger.overrideLogger(false);
  workers = new WorkerPool();
});

afterEach(async () => {
  vi.useRealTimers();
  await workers.onApplicationShutdown();
});

function createCounters(flag: number) {
  return new Int32Array(new SharedArrayBuffer(8)).fill(flag, 0, 1);
}

/** Resolves once two of the tasks, which never finish, are running. */
async function occupyThreads(methodName: 'runTask' | 'runBulkTask') {
  const counters = createCounters(0);
  const outcomes = Promise.allSettled(
    Array.from({ length: BLOCKING_TASK_COUNT }, () =>
      workers[methodName](waitForFlagTask, counters),
    ),
  );
  // expect.poll would advance the fake timers.
  while (Atomics.load(counters, 1) < 2) {
    await delay(20);
  }
  return { outcomes };
}

it('runs a task while bulk tasks occupy their threads', async () => {
  await occupyThreads('runBulkTask');

  expect(await workers.runTask(waitForFlagTask, createCounters(1))).toBe(
    'not-equal',
  );
});

it.each([
  ['runTask', TASK_TIMEOUT_MS],
  ['runBulkTask', BULK_TASK_TIMEOUT_MS],
] as const)(
  '%s ends tasks after %i ms and frees their threads',
  async (methodName, timeoutMs) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { outcomes } = await occupyThreads(methodName);

    vi.advanceTimersByTime(timeoutMs);

    expect(await outcomes).toEqual(
      Array(BLOCKING_TASK_COUNT).fill({
        status: 'rejected',
        reason: new WorkerTimeoutError('waitForFlag', timeoutMs),
      }),
    );
    expect(await workers[methodName](waitForFlagTask, createCounters(1))).toBe(
      'not-equal',
    );
  },
);
