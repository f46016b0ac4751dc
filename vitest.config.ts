import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {tsconfigPaths: true},
  test: {
    include: [
      'packages/*/test/**/*.test.ts',
      'test/{client,faults,server}/**/*.test.ts',
    ],
    // Each worker's servers hold up to 33 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
  },
});
