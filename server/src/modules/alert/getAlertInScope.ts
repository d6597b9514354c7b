import type { EntityManager } from 'typeorm';
import { ProblemError } from '../../http/problem.js';
import { findAlertsInScope, type AlertDetail } from './findAlertsInScope.js';

/** Throws not_found for an unknown alert and for one outside the user's scope alike. */
export async function getAlertInScope(
  manager: EntityManager,
  userId: string,
  alertId: string,
  now: Date
): Promise<AlertDetail> {
  const [alert] = await findAlertsInScope(manager, userId, [alertId], now);
  if (!alert) throw new ProblemError('not_found', `Alert ${alertId} was not found.`);
  return alert;
}
