import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {tsconfigPaths: true},
  test: {
    include: [
      'packages/*/test/**/*.test.ts',
      'test/{client,faults,server}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
  },
});
