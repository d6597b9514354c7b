import type { ReactElement } from 'react';

import { SiteLevel } from '~/ui/components/overview/SiteLevel';
import type { RootScreenProps } from '~/ui/containers/routes';

export function OverviewCustomerScreen({
  route,
}: RootScreenProps<'OverviewCustomer'>): ReactElement {
  return <SiteLevel customerId={route.params.customerId} />;
}
