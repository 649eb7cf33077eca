import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.ts'],
    // Each worker's server pools up to 18 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
