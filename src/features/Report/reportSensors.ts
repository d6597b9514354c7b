import { createSelector } from '@reduxjs/toolkit';
import type { SagaGenerator } from 'typed-redux-saga';

import { createRequestSlice, SINGLETON_ID } from '~/common/api/createRequestSlice';
import { callApi } from '~/common/saga/context';
import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import type { SensorDetail } from '../Sensor/Sensor';
import { selectLocatedSensors } from '../Sensor/sensorSlice';
import { toReportSensor } from './fetchSensorData';
import type { ReportSensor } from './Report';
import { fetchRetiredSensors } from './reportApi';

export const retiredSensorsSlice = createRequestSlice<'retiredSensors', SensorDetail[]>(
  'retiredSensors'
);

const selectRetiredSensors = (
  state: Parameters<typeof retiredSensorsSlice.selectRequest>[0]
): SensorDetail[] | null => retiredSensorsSlice.selectRequest(state, SINGLETON_ID).data;

/** The sensors that a report can cover: those in service, then the retired ones. */
export const selectReportSensors = createSelector(
  [selectLocatedSensors, selectRetiredSensors],
  (sensors, retiredSensors): ReportSensor[] => {
    const retiredIds = new Set(retiredSensors?.map(({ sensorId }) => sensorId));
    return [
      ...sensors
        .filter(({ sensor }) => !retiredIds.has(sensor.sensorId))
        .map(located => ({ ...located, retiredAt: null })),
      ...(retiredSensors ?? []).map(toReportSensor),
    ];
  }
);

export function watchRetiredSensors(): SagaGenerator<void> {
  return watchCachedRequests({
    slice: retiredSensorsSlice,
    fetchData: () => callApi(fetchRetiredSensors),
    cacheVersion: 1,
  });
}
