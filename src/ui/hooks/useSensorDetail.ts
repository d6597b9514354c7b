import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { isUnavailableError } from '~/common/api/ApiError';
import {
  selectSensorHistory,
  sensorClosed,
  sensorOpened,
  sensorRefreshRequested,
} from '~/features/History/historySlice';
import { type LocatedSensor, type SensorDetail, type SensorStatus } from '~/features/Sensor/Sensor';
import { selectFleetRequest, selectLocatedSensor } from '~/features/Sensor/sensorSlice';

import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useManualRefresh, type ScreenRequest } from './useManualRefresh';

export interface SensorView extends LocatedSensor {
  /** Null while only the Dashboard's copy of the sensor is known. */
  detail: SensorDetail | null;
}

/** Compares the sensor's own times, because the phone's clock can be set back between requests. */
function hasNewerReading(sensor: SensorStatus, otherCopy: SensorStatus): boolean {
  return (sensor.lastReadingAt ?? '') > (otherCopy.lastReadingAt ?? '');
}

/** Keeps a sensor current while its screen is visible, starting from the Dashboard's copy. */
export function useSensorDetail(sensorId: string): ScreenRequest<SensorView> {
  const dispatch = useAppDispatch();
  const request = useAppSelector(state => selectSensorHistory(state, sensorId).detail);
  const located = useAppSelector(state => selectLocatedSensor(state, sensorId));
  const fleetUpdatedAt = useAppSelector(state => selectFleetRequest(state).updatedAt);

  useFocusEffect(
    useCallback(() => {
      dispatch(sensorOpened(sensorId));
      return () => dispatch(sensorClosed(sensorId));
    }, [dispatch, sensorId])
  );

  function getNewestView(): { data: SensorView | null; updatedAt: number | null } {
    const { data: detail, error, updatedAt } = request;
    if (error && isUnavailableError(error)) return { data: null, updatedAt: null };
    if (located && (!detail || hasNewerReading(located.sensor, detail))) {
      return { data: { ...located, detail }, updatedAt: fleetUpdatedAt };
    }
    if (!detail) return { data: null, updatedAt: null };
    const { customer, site, room } = detail;
    return { data: { customer, site, room, sensor: detail, detail }, updatedAt };
  }

  return useManualRefresh({ ...request, ...getNewestView() }, () =>
    dispatch(sensorRefreshRequested())
  );
}
