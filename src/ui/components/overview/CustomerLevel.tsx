import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '~/common/format/text';
import { overviewSlice } from '~/features/Overview/overviewSlice';
import { useRequest } from '~/ui/hooks/useRequest';

import { OverviewLevel } from './OverviewLevel';

export function CustomerLevel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRequest(overviewSlice);
  const customers = request.data ?? [];
  const sensorCount = customers.reduce((sum, { deviceCount }) => sum + deviceCount, 0);
  const subtitle = joinWithDots([
    t('customerCount', { count: customers.length }),
    t('sensorCount', { count: sensorCount }),
  ]);

  return (
    <OverviewLevel
      level="customers"
      request={request}
      subtitle={customers.length > 0 ? subtitle : undefined}
      items={customers.map(customer => ({
        ...customer,
        icon: Building2,
        details: [t('siteCount', { count: customer.siteCount })],
        onPress: () => navigation.navigate('OverviewCustomer', { customerId: customer.id }),
      }))}
    />
  );
}
