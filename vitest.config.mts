import { availableParallelism } from 'node:os';

import { configDefaults, defineConfig } from 'vitest/config';

/** More workers' connection pools would exceed PostgreSQL's default `max_connections`. */
const MAX_WORKER_COUNT = 4;

const PRODUCTION_TESTS = 'server/src/production-tests/*.test.ts';

/** Vitest runs every `.test.ts`. Tests that need React Native end in `.test.tsx` and run in Jest. */
export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['{domain,server,mobile,dev}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, PRODUCTION_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: [PRODUCTION_TESTS],
          globalSetup: 'dev/testing/production/buildProductionServer.ts',
        },
      },
    ],
  },
});
