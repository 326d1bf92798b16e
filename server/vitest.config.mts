import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    exclude: [
      'test/system/**',
      ...(process.env.TEST_DATABASE_URL ? [] : ['test/postgres/**']),
    ],
    // Far from every club in the tests, so that no result can lean on the server's zone.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
