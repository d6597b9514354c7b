import { MoreThanOrEqual, type EntityManager } from 'typeorm';
import { MINUTE_MS } from '../../clock.js';
import { OfflineCheck } from './offlineCheck.entity.js';

/** True when no server has completed the check in the last 60 s. */
export async function isOfflineCheckStalled(manager: EntityManager, now: Date): Promise<boolean> {
  const lastRunAt = MoreThanOrEqual(new Date(now.getTime() - MINUTE_MS));
  return !(await manager.existsBy(OfflineCheck, { lastRunAt }));
}
