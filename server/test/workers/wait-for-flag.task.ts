import { defineWorkerTask } from '../../src/workers/worker-task.ts';

/** Counts its start in `counters[1]`, then occupies its thread while `counters[0]` is 0. */
export function waitForFlag(counters: Int32Array) {
  Atomics.add(counters, 1, 1);
  return Atomics.wait(counters, 0, 0);
}

export const waitForFlagTask = defineWorkerTask(import.meta.url, waitForFlag);
