import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has its own database. Isolation would only import the server again for each one.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
