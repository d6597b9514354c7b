import { LANGUAGES } from '~/common/translations/languages';

import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { ALARM_SCENARIOS } from './alarmScenarios';
import { ALERT_SCENARIOS } from './alertScenarios';
import { DASHBOARD_SCENARIOS } from './dashboardScenarios';
import { DATA_SCENARIOS } from './dataScenarios';
import { ORGANISATION_SCENARIOS } from './organisationScenarios';
import { REPORT_SCENARIOS } from './reportScenarios';
import { SENSOR_SCENARIOS } from './sensorScenarios';

export interface ScreenSize {
  name: string;
  width: number;
  height: number;
  textScale: number;
}

export const REGULAR_SIZE = { name: 'regular', width: 390, height: 844, textScale: 1 };
const SIZES: ScreenSize[] = [
  REGULAR_SIZE,
  { name: 'small', width: 320, height: 568, textScale: 1 },
  { name: 'large-text', width: 360, height: 740, textScale: 2 },
];

/** Keeps the items whose name matches the regular expression in the environment variable. */
function filterByVariable<Item>(
  variable: string,
  items: readonly Item[],
  getName: (item: Item) => string
): Item[] {
  const pattern = new RegExp(process.env[variable] ?? '');
  const matches = items.filter(item => pattern.test(getName(item)));
  if (matches.length > 0) return matches;
  throw new Error(`${variable}=${pattern.source} matches none of ${items.map(getName).join(', ')}`);
}

export const SELECTED_SCENARIOS = filterByVariable(
  'SCREENSHOT_NAME',
  [
    ...DATA_SCENARIOS,
    ...DASHBOARD_SCENARIOS,
    ...ALERT_SCENARIOS,
    ...ALARM_SCENARIOS,
    ...SENSOR_SCENARIOS,
    ...REPORT_SCENARIOS,
    ...ORGANISATION_SCENARIOS,
    ...ACCOUNT_SCENARIOS,
  ],
  ({ name }) => name
);
export const SELECTED_LANGUAGES = filterByVariable('SCREENSHOT_LANGUAGE', LANGUAGES, String);
export const SELECTED_SIZES = filterByVariable('SCREENSHOT_SIZE', SIZES, ({ name }) => name);
