import { useEffect } from 'react';

import { alertsOpened } from '~/features/Alarm/alarmSlice';
import type { Alert } from '~/features/Alert/Alert';
import { selectAlertsById } from '~/features/Alert/alertSelectors';
import { alertDetailSlice, selectAlertCopies } from '~/features/Alert/alertSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { useRequest } from '~/ui/hooks/useRequest';

/** Loads an alert and stops its sound. Until the server answers, the list's copy is the data. */
export function useAlert(alertId: string): ScreenRequest<Alert> {
  const dispatch = useAppDispatch();
  const request = useRequest(alertDetailSlice, alertId);
  const alert = useAppSelector(state => selectAlertsById(state).get(alertId) ?? null);
  const updatedAt = useAppSelector(state => selectAlertCopies(state)[alertId]?.updatedAt ?? null);

  useEffect(() => {
    dispatch(alertsOpened([alertId]));
  }, [alertId, dispatch]);

  return { ...request, data: alert, updatedAt };
}
