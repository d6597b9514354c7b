import { fileURLToPath } from 'node:url';

/** Adds the values of dev.env to process.env. Variables that are already set keep their values. */
export function loadDevEnvironment(): void {
  process.loadEnvFile(fileURLToPath(new URL('dev.env', import.meta.url)));
}
