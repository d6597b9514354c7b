// The data source that TypeORM's command line loads.
import { databaseSettingsSchema, parseSettings } from '../src/config.js';
import { createDataSource } from '../src/database/dataSource.js';

export default createDataSource(parseSettings(databaseSettingsSchema, process.env).DATABASE_URL);
