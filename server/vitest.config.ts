import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Worker threads inherit execArgv and load their TypeScript tasks through it.
    execArgv: ['--import', './test/support/register-typescript.js'],
    // More would exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    // Each file has its own server and database; loading the modules once is much faster.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
