import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { isUnavailableError } from '~/common/api/ApiError';
import {
  selectSensorHistory,
  sensorClosed,
  sensorOpened,
  sensorRefreshRequested,
} from '~/features/History/historySlice';
import type { LocatedSensor, SensorDetail } from '~/features/Sensor/Sensor';
import { selectFleetRequest, selectLocatedSensor } from '~/features/Sensor/sensorSlice';

import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useManualRefresh, type ScreenRequest } from './useManualRefresh';

export interface SensorView extends LocatedSensor {
  /** Null while only the Dashboard's copy of the sensor is known. */
  detail: SensorDetail | null;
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
    if (located && (fleetUpdatedAt ?? 0) > (updatedAt ?? 0)) {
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
