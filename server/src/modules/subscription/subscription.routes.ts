import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { subscriptionContracts } from './subscription.schemas.js';
import { getSubscriptionInScope, listSubscriptions } from './subscription.service.js';

export function createSubscriptionRoutes({ dataSource: { manager } }: ServerContext): Route[] {
  return [
    implementRoute(subscriptionContracts.listSubscriptions, async ({ user }) => ({
      items: await listSubscriptions(manager, user.id),
    })),
    implementRoute(subscriptionContracts.getSubscription, ({ user, params }) =>
      getSubscriptionInScope(manager, user.id, params.id)
    ),
  ];
}
