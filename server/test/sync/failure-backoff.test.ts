import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FailureBackoff } from '../../src/sync/failure-backoff.ts';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function createBackoff(failureCount) {
  const backoff = new FailureBackoff(100, 1000);
  for (let index = 0; index < failureCount; index++) {
    await expect(
      backoff.runAttempt('item', () => Promise.reject(new Error('corrupt'))),
    ).rejects.toThrow('corrupt');
  }
  return backoff;
}

it.each([
  [1, 100],
  [3, 400],
  [6, 1000],
])('after %i failures delays a key by %i ms', async (failureCount, delayMs) => {
  const backoff = await createBackoff(failureCount);

  vi.advanceTimersByTime(delayMs - 1);
  expect(backoff.listDelayedKeys()).toEqual(['item']);
  vi.advanceTimersByTime(1);
  expect(backoff.listDelayedKeys()).toEqual([]);
});

it('ends the delay after a success', async () => {
  const backoff = await createBackoff(3);

  await backoff.runAttempt('item', async () => undefined);

  expect(backoff.listDelayedKeys()).toEqual([]);
});
