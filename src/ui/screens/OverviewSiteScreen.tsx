import type { ReactElement } from 'react';

import { overviewSlice } from '~/features/Overview/overviewSlice';
import { roomFilterChanged } from '~/features/Sensor/dashboardSlice';
import { OverviewLevel } from '~/ui/components/overview/OverviewLevel';
import { ROOM_ICONS } from '~/ui/components/sensorIcons';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useRequest } from '~/ui/hooks/useRequest';

export function OverviewSiteScreen({
  navigation,
  route,
}: RootScreenProps<'OverviewSite'>): ReactElement {
  const dispatch = useAppDispatch();
  const request = useRequest(overviewSlice);
  const customer = request.data?.find(({ id }) => id === route.params.customerId);
  const site = customer?.sites.find(({ id }) => id === route.params.siteId);

  function openRoom(roomId: string): void {
    dispatch(roomFilterChanged(roomId));
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  return (
    <OverviewLevel
      level="rooms"
      request={request}
      title={site?.name}
      subtitle={customer && site && [customer.name, site.branchCode]}
      items={site?.rooms.map(room => ({
        ...room,
        icon: ROOM_ICONS[room.type],
        details: [],
        onPress: () => openRoom(room.id),
      }))}
    />
  );
}
