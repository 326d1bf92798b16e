import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/system/*.test.ts'],
    // The tests share one PostgreSQL, and some of them stop it.
    fileParallelism: false,
    testTimeout: 180_000,
  },
});
