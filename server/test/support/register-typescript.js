import { isMainThread } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

// Vitest transforms the main thread's modules itself.
if (!isMainThread) {
  register();
}
