/**
 * SQL that is true when a mute of the user covers an alert severity at a time. Each argument is an
 * SQL expression.
 */
export function buildMuteCondition(userId: string, severity: string, time: string): string {
  return `EXISTS (
    SELECT FROM mute
    WHERE mute.user_id = ${userId}
      AND mute.kind = CASE WHEN ${severity} = 'warning' THEN 'notifications' ELSE 'alarms' END
      AND ${time} BETWEEN mute.starts_at AND mute.ends_at
  )`;
}
