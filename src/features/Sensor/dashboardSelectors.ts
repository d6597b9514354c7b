import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { countStates, filterSensors, sortByUrgency } from './dashboardRows';
import { selectDashboardFilters } from './dashboardSlice';
import { getDisplayState } from './getDisplayState';
import { selectFleet, selectLocatedSensors, selectStateEvaluatedAt } from './sensorSlice';

// The default memoizer keeps a result for each argument until the fleet is replaced, and an
// offline fleet is never replaced.
const createLatestSelector = createSelectorCreator(lruMemoize);

/** Keeps the previous result when its values are equal, so that dependent selectors do not run. */
const createShallowEqualSelector = createSelectorCreator(lruMemoize, {
  resultEqualityCheck: shallowEqual,
});

/** Most clock ticks change no state. */
const selectDisplayStates = createShallowEqualSelector(
  [selectLocatedSensors, selectStateEvaluatedAt],
  (sensors, serverNow) => sensors.map(({ sensor }) => getDisplayState(sensor, serverNow))
);

const selectEvaluatedSensors = createLatestSelector(
  [selectLocatedSensors, selectDisplayStates],
  (sensors, states) =>
    sensors.map(({ customer, site, room, sensor }, index) => ({
      customer,
      site,
      room,
      sensor,
      state: states[index] ?? sensor.state,
    }))
);

const selectFiltersExceptState = createShallowEqualSelector(
  [selectDashboardFilters],
  ({ customerId, siteId, roomId, query }) => ({ customerId, siteId, roomId, query })
);

const selectMatchingSensors = createLatestSelector(
  [selectEvaluatedSensors, selectFiltersExceptState],
  filterSensors
);

export const selectStateCounts = createSelector([selectMatchingSensors], countStates);

const selectStateFilter = createSelector([selectDashboardFilters], filters => filters.state);

export const selectDashboardRows = createSelector(
  [selectMatchingSensors, selectStateFilter],
  (sensors, stateFilter) =>
    stateFilter ? sensors.filter(({ state }) => state === stateFilter) : sortByUrgency(sensors)
);

export const selectFilteredLocation = createSelector(
  [selectFleet, selectFiltersExceptState],
  (fleet, { customerId, siteId, roomId }) => ({
    customer: fleet?.customers.find(({ id }) => id === customerId),
    site: fleet?.sites.find(({ id }) => id === siteId),
    room: fleet?.rooms.find(({ id }) => id === roomId),
  })
);
