import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import {
  openedAlertsShown,
  ringsOpened,
  selectAlertIdsToShow,
  selectRings,
} from '~/features/Alarm/alarmSlice';
import { RingingView } from '~/ui/components/alarm/RingingView';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';

import { navigationRef } from './navigationRef';

function showAlerts([alertId, ...otherAlertIds]: string[]): void {
  if (otherAlertIds.length > 0) {
    navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    return;
  }
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'AlertDetail' && route.params.alertId === alertId) return;
  // Pushing keeps the current screen, and a note that is being typed on it.
  navigationRef.dispatch(StackActions.push('AlertDetail', { alertId }));
}

/** Shows ringing alarms, and the alerts that the user opens. Mount it once navigation is ready. */
export function AlarmContainer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const rings = useAppSelector(selectRings);
  const alertIdsToShow = useAppSelector(selectAlertIdsToShow);

  useEffect(() => {
    if (alertIdsToShow.length === 0) return;
    showAlerts(alertIdsToShow);
    dispatch(openedAlertsShown());
  }, [alertIdsToShow, dispatch]);

  if (rings.length === 0) return null;
  return <RingingView rings={rings} onOpen={() => dispatch(ringsOpened(rings))} />;
}
