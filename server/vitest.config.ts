import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['test/interop/**'],
    globalSetup: 'test/globalSetup.ts',
    // Each worker runs a server, and more would exceed PostgreSQL's default max_connections of 100.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000, interval: 20}},
  },
});
