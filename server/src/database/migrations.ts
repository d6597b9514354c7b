import { CreateSchema1799569014558 } from './migrations/1799569014558-CreateSchema.js';

export const migrations = [CreateSchema1799569014558];
