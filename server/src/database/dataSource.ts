import { DataSource } from 'typeorm';
import { entities } from './entities.js';
import { migrations } from './migrations.js';
import { SnakeCaseNamingStrategy } from './snakeCaseNamingStrategy.js';

export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities,
    migrations,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // Selects gen_random_uuid(), which PostgreSQL 13 and later have without the extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: 5000,
  });
}

export function connectDatabase(databaseUrl: string): Promise<DataSource> {
  return createDataSource(databaseUrl).initialize();
}
