import { buildMuteCondition } from '../mute/muteCondition.js';
import { SCOPE_CONDITION } from '../user/scope.js';

/** SQL that is true when the `app_user` row receives the alerts of the `room` row. */
export const RECIPIENT_CONDITION = `(app_user.disabled_at IS NULL AND ${SCOPE_CONDITION})`;

/**
 * SQL that is true when an alarm of the room would reach at least one phone at the time. Each
 * argument is an SQL expression.
 */
export function buildAlarmReachableCondition(roomId: string, time: string): string {
  // roomId stays outside the subquery, so that the caller's `room` alias is not shadowed.
  return `${roomId} IN (
    SELECT room.id
    FROM room
    JOIN app_user ON ${RECIPIENT_CONDITION}
    WHERE EXISTS (SELECT FROM device WHERE device.user_id = app_user.id)
      AND NOT ${buildMuteCondition('app_user.id', `'critical'`, time)}
  )`;
}
