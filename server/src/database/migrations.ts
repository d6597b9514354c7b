import { CreateSchema1799569014558 } from './migrations/1799569014558-CreateSchema.js';
import { CreateAccountTables1799569397156 } from './migrations/1799569397156-CreateAccountTables.js';
import { CreateDeliveryTables1799569709203 } from './migrations/1799569709203-CreateDeliveryTables.js';
import { AddAlertEngine1799569760946 } from './migrations/1799569760946-AddAlertEngine.js';
import { AddAlertListIndex1799570629763 } from './migrations/1799570629763-AddAlertListIndex.js';
import { AddOfflineAfterHistory1799572000000 } from './migrations/1799572000000-AddOfflineAfterHistory.js';
import { TuneAutovacuum1799572700000 } from './migrations/1799572700000-TuneAutovacuum.js';

export const migrations = [
  CreateSchema1799569014558,
  CreateAccountTables1799569397156,
  CreateDeliveryTables1799569709203,
  AddAlertEngine1799569760946,
  AddAlertListIndex1799570629763,
  AddOfflineAfterHistory1799572000000,
  TuneAutovacuum1799572700000,
];
