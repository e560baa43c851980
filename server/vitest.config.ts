import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faultInjection/**'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    // Each test server opens up to 12 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
