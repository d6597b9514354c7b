/**
 * The one definition of scope: SQL that is true when the `app_user` row may see the `room` row and
 * its sensors. It serves both directions, a user's sensors and a sensor's recipients.
 */
export const SCOPE_CONDITION = `(
  app_user.role = 'owner'
  OR (
    app_user.customer_id = room.customer_id
    AND (
      app_user.role = 'manager'
      OR room.site_id = ANY (app_user.scope_site_ids)
      OR room.id = ANY (app_user.scope_room_ids)
    )
  )
)`;

/** SQL that is true when the user may see the room. Each argument is an SQL expression. */
export function buildScopeCondition(userId: string, roomId: string): string {
  return `${roomId} IN (
    SELECT room.id FROM room JOIN app_user ON app_user.id = ${userId} AND ${SCOPE_CONDITION}
  )`;
}

/** SQL that is true when the user may see the whole customer. Each argument is an SQL expression. */
export function buildCustomerScopeCondition(userId: string, customerId: string): string {
  return `EXISTS (
    SELECT FROM app_user
    WHERE app_user.id = ${userId}
      AND (app_user.role = 'owner' OR (app_user.role = 'manager' AND app_user.customer_id = ${customerId}))
  )`;
}
