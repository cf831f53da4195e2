import { defineConfig } from 'vitest/config';

/** Vitest runs every `.test.ts`. Tests that need React Native end in `.test.tsx` and run in Jest. */
export default defineConfig({
  test: {
    include: ['{domain,server,mobile,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
