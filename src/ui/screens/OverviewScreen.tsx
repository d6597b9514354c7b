import type { ReactElement } from 'react';

import { selectUser } from '~/features/Auth/authSlice';
import { CustomerLevel } from '~/ui/components/overview/CustomerLevel';
import { SiteLevel } from '~/ui/components/overview/SiteLevel';
import { useAppSelector } from '~/ui/hooks/useAppSelector';

/** A manager belongs to one customer, and so starts at its sites. */
export function OverviewScreen(): ReactElement {
  const customerId = useAppSelector(selectUser)?.customerId;
  return customerId ? <SiteLevel customerId={customerId} /> : <CustomerLevel />;
}
