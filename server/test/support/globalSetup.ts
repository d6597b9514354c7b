import type { TestProject } from 'vitest/node';
import { createTemporaryDatabaseUrl } from '../../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = createTemporaryDatabaseUrl('template');
  await ensureDatabase(templateDatabaseUrl);
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
