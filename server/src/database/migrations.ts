import { CreateSchema1799569014558 } from './migrations/1799569014558-CreateSchema.js';
import { CreateAccountTables1799569397156 } from './migrations/1799569397156-CreateAccountTables.js';

export const migrations = [CreateSchema1799569014558, CreateAccountTables1799569397156];
