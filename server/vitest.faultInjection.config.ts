import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faultInjection/*.test.ts'],
    // A test with two servers opens up to 26 connections, and PostgreSQL allows 100 by default.
    env: { DATABASE_POOL_SIZE: '5', WORKER_CONCURRENCY: '4' },
    maxWorkers: 3,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
