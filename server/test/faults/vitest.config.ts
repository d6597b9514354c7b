import { defineConfig } from 'vitest/config';

declare module 'vitest' {
  interface ProvidedContext {
    killCount: number;
  }
}

/** `--mode short` leaves out long/, and kills the server fewer times. */
export default defineConfig(({ mode }) => ({
  test: {
    include: [`test/faults/${mode === 'short' ? 'short' : '*'}/*.test.ts`],
    provide: { killCount: mode === 'short' ? 3 : 20 },
    globalSetup: ['test/support/globalSetup.ts', 'test/faults/support/globalSetup.ts'],
    // The tests mostly wait for the server's timeouts, so the core count does not limit this.
    maxWorkers: 3,
    reporters: 'verbose',
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
}));
