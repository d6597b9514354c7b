import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { buildDashboardRows, countStates, filterSensors } from './dashboardRows';
import { selectDashboardFilters } from './dashboardSlice';
import { getDisplayState } from './getDisplayState';
import { selectFleet, selectLocatedSensors, selectStateEvaluatedAt } from './sensorSlice';

// The default memoizer keeps a result for each time value until the fleet is replaced, and an
// offline fleet is never replaced.
const createLatestSelector = createSelectorCreator(lruMemoize);

const selectEvaluatedSensors = createLatestSelector(
  [selectLocatedSensors, selectStateEvaluatedAt],
  (sensors, serverNow) =>
    sensors.map(({ customer, site, room, sensor }) => ({
      customer,
      site,
      room,
      sensor,
      state: getDisplayState(sensor, serverNow),
    }))
);

const selectMatchingSensors = createSelector(
  [selectEvaluatedSensors, selectDashboardFilters],
  filterSensors
);

export const selectStateCounts = createSelector([selectMatchingSensors], countStates);

export const selectDashboardRows = createSelector(
  [selectMatchingSensors, selectDashboardFilters],
  (sensors, filters) =>
    buildDashboardRows(
      filters.state ? sensors.filter(({ state }) => state === filters.state) : sensors
    )
);

export const selectFilteredLocation = createSelector(
  [selectFleet, selectDashboardFilters],
  (fleet, { customerId, siteId, roomId }) => ({
    customer: fleet?.customers.find(({ id }) => id === customerId),
    site: fleet?.sites.find(({ id }) => id === siteId),
    room: fleet?.rooms.find(({ id }) => id === roomId),
  })
);
