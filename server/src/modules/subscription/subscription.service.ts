import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';
import { ProblemError } from '../../http/problem.js';
import { buildCustomerScopeCondition } from '../user/scope.js';
import { Subscription } from './subscription.entity.js';
import type { subscriptionDetailSchema, subscriptionSchema } from './subscription.schemas.js';

type SubscriptionSummary = z.output<typeof subscriptionSchema>;
type SubscriptionDetail = z.output<typeof subscriptionDetailSchema>;

function selectSubscriptions(
  manager: EntityManager,
  userId: string
): SelectQueryBuilder<Subscription> {
  return manager
    .createQueryBuilder(Subscription, 'subscription')
    .select([
      'subscription.id AS id',
      'subscription.customer_id AS "customerId"',
      'customer.name AS "customerName"',
      'subscription.plan AS plan',
      `to_char(subscription.start_date, 'YYYY-MM-DD') AS "startDate"`,
      `to_char(subscription.end_date, 'YYYY-MM-DD') AS "endDate"`,
      `(SELECT count(*)::int FROM sensor
        WHERE sensor.subscription_id = subscription.id AND sensor.retired_at IS NULL
       ) AS "sensorCount"`,
    ])
    .innerJoin('customer', 'customer', 'customer.id = subscription.customer_id')
    .where(buildCustomerScopeCondition(':userId', 'subscription.customer_id'), { userId });
}

export function listSubscriptions(
  manager: EntityManager,
  userId: string
): Promise<SubscriptionSummary[]> {
  return selectSubscriptions(manager, userId)
    .orderBy('subscription.end_date')
    .addOrderBy('customer.name')
    .addOrderBy('subscription.id')
    .getRawMany();
}

export async function getSubscriptionInScope(
  manager: EntityManager,
  userId: string,
  subscriptionId: string
): Promise<SubscriptionDetail> {
  const subscription = await selectSubscriptions(manager, userId)
    .andWhere({ id: subscriptionId })
    .getRawOne<SubscriptionSummary>();
  if (!subscription) {
    throw new ProblemError('not_found', `Subscription ${subscriptionId} was not found.`);
  }
  const sensors = await manager.query<SubscriptionDetail['sensors']>(
    `SELECT sensor.id, sensor.name, sensor.imei, sensor.model,
            site.name AS "siteName", room.name AS "roomName"
     FROM sensor
     JOIN room ON room.id = sensor.room_id
     JOIN site ON site.id = room.site_id
     WHERE sensor.subscription_id = $1 AND sensor.retired_at IS NULL
     ORDER BY site.name, room.name, sensor.name`,
    [subscriptionId]
  );
  return { ...subscription, sensors };
}
