import { configDefaults, defineConfig } from 'vitest/config';

const PRODUCTION_TESTS = 'server/src/production-tests/*.test.ts';

/** Vitest runs every `.test.ts`. Tests that need React Native end in `.test.tsx` and run in Jest. */
export default defineConfig({
  test: {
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
