import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '~/common/format/text';
import { overviewSlice } from '~/features/Overview/overviewSlice';
import { useRequest } from '~/ui/hooks/useRequest';

import { OverviewLevel } from './OverviewLevel';

export function SiteLevel({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRequest(overviewSlice);
  const customer = request.data?.find(({ id }) => id === customerId);

  return (
    <OverviewLevel
      level="sites"
      request={request}
      title={customer?.name}
      subtitle={
        customer &&
        joinWithDots([
          t('siteCount', { count: customer.siteCount }),
          t('sensorCount', { count: customer.deviceCount }),
        ])
      }
      items={customer?.sites.map(site => ({
        ...site,
        icon: MapPin,
        details: [site.branchCode, t('roomCount', { count: site.rooms.length })],
        onPress: () => navigation.navigate('OverviewSite', { customerId, siteId: site.id }),
      }))}
    />
  );
}
