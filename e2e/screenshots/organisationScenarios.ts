import type { AppDriver } from './AppDriver';
import { drillDown, openOverview, openSubscription } from './navigation';
import type { Scenario } from './Scenario';

function emptyOverviewList(app: AppDriver, listKey: 'sites' | 'rooms'): void {
  app.api.override(/^\/overview/, { revive: (key, value) => (key === listKey ? [] : value) });
}

async function openSubscriptionWithStatus(
  app: AppDriver,
  status: 'active' | 'expired'
): Promise<void> {
  await app.openTab('Subscriptions');
  await app.pressCard(`subscription:status.${status}`);
}

/** The states of Subscriptions and Overview that `DATA_SCENARIOS` does not reach. */
export const ORGANISATION_SCENARIOS: Scenario[] = [
  { name: 'subscriptions-owner', account: 'owner', run: app => app.openTab('Subscriptions') },
  {
    name: 'subscriptions-filter-empty',
    prepare: app =>
      app.api.override(/^\/subscriptions$/, {
        revive: (key, value) => (key === 'endDate' ? '2099-12-31' : value),
      }),
    run: async app => {
      await app.openTab('Subscriptions');
      await app.press('subscription:status.expiring_soon', 'radio');
    },
  },
  { name: 'subscription-detail-active', run: app => openSubscriptionWithStatus(app, 'active') },
  {
    name: 'subscription-detail-expired',
    account: 'owner',
    run: app => openSubscriptionWithStatus(app, 'expired'),
  },
  {
    name: 'subscription-detail-sensors',
    run: openSubscription,
    scrollTo: 'subscription:sensors.title',
  },
  {
    name: 'overview-customers-no-matches',
    account: 'owner',
    run: app => openOverview(app).then(() => app.page.getByRole('searchbox').fill('99999')),
  },
  {
    name: 'overview-sites-none',
    prepare: app => emptyOverviewList(app, 'sites'),
    run: openOverview,
  },
  {
    name: 'overview-rooms-none',
    prepare: app => emptyOverviewList(app, 'rooms'),
    run: app => openOverview(app).then(() => drillDown(app)),
  },
];
