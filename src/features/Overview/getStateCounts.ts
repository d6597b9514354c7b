import type { CountsByState } from '../Sensor/Sensor';
import type { CustomerOverview } from './overviewApi';

/** What a customer, a site and a room have in common. */
export type OverviewNode = Omit<CustomerOverview, 'sites' | 'siteCount'>;

export function getStateCounts(node: OverviewNode): CountsByState {
  const { deviceCount, dangerCount: danger, cautionCount: caution, offlineCount: offline } = node;
  return { danger, caution, offline, normal: deviceCount - danger - caution - offline };
}
