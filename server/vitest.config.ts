import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Worker threads inherit execArgv and load their TypeScript tasks through it.
    execArgv: ['--import', './test/support/register-typescript.js'],
    maxWorkers: '100%',
    // Each file has its own server and database; sharing loaded modules halves the run's time.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
