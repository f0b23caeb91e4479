import { defineWorkerTask } from '../../src/workers/worker-task.ts';

/** Occupies its thread while `flag[0]` is 0. */
export function waitForFlag(flag: Int32Array) {
  return Atomics.wait(flag, 0, 0);
}

export const waitForFlagTask = defineWorkerTask(import.meta.url, waitForFlag);
