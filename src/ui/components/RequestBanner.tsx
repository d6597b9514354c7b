import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRecentTime } from '~/common/format/dates';
import { formatError } from '~/common/format/errors';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { Banner } from '~/ui/presentation/Banner';

interface RequestBannerProps {
  request: ScreenRequest<unknown>;
  /** The title when nothing is cached. Without it, that case shows no banner. */
  noDataTitle?: string;
}

/** Once a request has failed, says why and how old the data is, and offers a retry. */
export function RequestBanner({ request, noDataTitle }: RequestBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { error, updatedAt, isRefreshing, refresh } = request;
  if (!error) return null;

  const title =
    updatedAt === null
      ? noDataTitle
      : t('lastUpdated', { time: formatRecentTime(language, updatedAt, new Date()) });
  if (!title) return null;
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={title}
      message={formatError(language, error)}
      action={{ label: t('actions.retry'), isLoading: isRefreshing, onPress: refresh }}
    />
  );
}
