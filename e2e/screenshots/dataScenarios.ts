import type { ResponseOverride } from './ApiProxy';
import type { AppDriver } from './AppDriver';
import {
  drillDown,
  openCriticalAlert,
  openMuteSettings,
  openOverview,
  openSensor,
  openSubscription,
} from './navigation';
import type { Scenario } from './Scenario';

interface DataScreen extends Scenario {
  /** The requests that load the screen. */
  path: RegExp;
}

const DATA_SCREENS: DataScreen[] = [
  { name: 'dashboard', path: /^\/sensors\/status/ },
  { name: 'sensor-detail', path: /^\/sensors\/[\da-f]{8}-/, run: openSensor },
  { name: 'alerts', path: /^\/alerts$/, account: 'operator', run: app => app.openTab('Alerts') },
  {
    name: 'alert-detail',
    path: /^\/alerts\/|\/history$/,
    account: 'operator',
    run: openCriticalAlert,
  },
  { name: 'mute-settings', path: /^\/mutes/, run: openMuteSettings },
  { name: 'reports', path: /^\/sensors\/(status|retired)/, run: app => app.openTab('Reports') },
  { name: 'subscriptions', path: /^\/subscriptions$/, run: app => app.openTab('Subscriptions') },
  { name: 'subscription-detail', path: /^\/subscriptions\//, run: openSubscription },
  { name: 'overview-customers', path: /^\/overview/, account: 'owner', run: openOverview },
  { name: 'overview-sites', path: /^\/overview/, run: openOverview },
  {
    name: 'overview-rooms',
    path: /^\/overview/,
    run: app => openOverview(app).then(() => drillDown(app)),
  },
];

const LIST_KEYS = ['items', 'sensors'];
const COUNT_KEYS = ['totalCount', 'openCount', 'sensorCount'];
const NAME_KEY = /^(name|plan)$|Name$/;
const NAME_SUFFIXES = {
  en: ' beside the north loading dock, second floor',
  ar: ' بجوار رصيف التحميل الشمالي في الطابق الثاني',
};

const RESPONSES = {
  loading: 'pending',
  error: { status: 500, code: 'internal_error' },
  empty: {
    revive: (key, value) => (LIST_KEYS.includes(key) ? [] : COUNT_KEYS.includes(key) ? 0 : value),
  },
} satisfies Record<string, ResponseOverride>;

function lengthenNames(app: AppDriver): void {
  const suffix = NAME_SUFFIXES[app.language];
  app.api.override(/^\/(sensors|alerts|subscriptions|overview)/, {
    revive: (key, value) => (NAME_KEY.test(key) && value ? `${value}${suffix}` : value),
  });
}

function listStates({ name, path, account, run }: DataScreen): Scenario[] {
  // The rooms come with the sites, so they have no request of their own.
  const responses = name === 'overview-rooms' ? [] : Object.entries(RESPONSES);
  return [
    { name: `${name}-full`, account, run },
    { name: `${name}-long-names`, account, run, prepare: lengthenNames },
    {
      name: `${name}-offline`,
      account,
      run: async app => {
        await run?.(app);
        await app.goOffline();
      },
    },
    ...responses.map(([state, response]) => ({
      name: `${name}-${state}`,
      account,
      run,
      prepare: (app: AppDriver) => app.api.override(path, response),
    })),
  ];
}

/** The demo users have no mutes, so these would repeat `mute-settings-empty`. */
const REDUNDANT_NAMES = ['mute-settings-full', 'mute-settings-long-names'];

/** Each screen that loads data, in each state of that data. */
export const DATA_SCENARIOS = DATA_SCREENS.flatMap(listStates).filter(
  ({ name }) => !REDUNDANT_NAMES.includes(name)
);
