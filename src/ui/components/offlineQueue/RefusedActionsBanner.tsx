import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRefusedRequests } from '~/features/OfflineQueue/offlineQueueSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Banner } from '~/ui/presentation/Banner';
import { BottomSheet } from '~/ui/presentation/BottomSheet';

import { RefusedActionCard } from './RefusedActionCard';

/** Stays until the user has retried or discarded each action that the server refused. */
export function RefusedActionsBanner(): ReactElement | null {
  const { t } = useTranslation('offlineQueue');
  const items = useAppSelector(selectRefusedRequests);
  const [isReviewing, setIsReviewing] = useState(false);
  if (items.length === 0) {
    if (isReviewing) setIsReviewing(false);
    return null;
  }

  const title = t('refusedCount', { count: items.length });
  return (
    <>
      <Banner
        tone="caution"
        icon={CloudAlert}
        title={title}
        action={{ label: t('review'), onPress: () => setIsReviewing(true) }}
      />
      <BottomSheet isVisible={isReviewing} title={title} onClose={() => setIsReviewing(false)}>
        {items.map(item => (
          <RefusedActionCard key={item.id} item={item} />
        ))}
      </BottomSheet>
    </>
  );
}
