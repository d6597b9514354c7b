import { muteEverything } from './alarmScenarios';
import type { AppDriver } from './AppDriver';
import { drillDown, openOverview } from './navigation';
import type { Scenario } from './Scenario';

async function searchSensors(app: AppDriver, query: string): Promise<void> {
  await app.press('dashboard:searchSensors');
  await app.page.getByRole('searchbox').fill(query);
}

export const DASHBOARD_SCENARIOS: Scenario[] = [
  { name: 'dashboard-operator', account: 'pharmacist' },
  { name: 'dashboard-owner', account: 'owner' },
  { name: 'dashboard-filtered', run: app => app.press('common:state.offline', 'checkbox') },
  {
    name: 'dashboard-room-filter',
    run: async app => {
      await openOverview(app);
      await drillDown(app);
      await drillDown(app);
    },
  },
  { name: 'dashboard-search', run: app => searchSensors(app, '35693') },
  { name: 'dashboard-no-matches', run: app => searchSensors(app, '99999') },
  { name: 'dashboard-site-sheet', account: 'owner', run: app => app.press('dashboard:allSites') },
  {
    name: 'dashboard-banners',
    prepare: app => {
      muteEverything(app);
      app.storeItem('preview:notificationPermission', 'denied');
    },
    run: app => app.goOffline(),
  },
];
