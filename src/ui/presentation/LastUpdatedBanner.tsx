import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRecentTime, type DateInput } from '~/common/format/dates';
import { useLanguage } from '~/ui/hooks/useLanguage';

import { Banner } from './Banner';

interface LastUpdatedBannerProps {
  updatedAt: DateInput;
  /** Why the refresh failed. */
  message?: string;
  onRetry: () => void;
}

/** Shown above cached data while the server cannot be reached. */
export function LastUpdatedBanner({
  updatedAt,
  message,
  onRetry,
}: LastUpdatedBannerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={t('lastUpdated', { time: formatRecentTime(language, updatedAt, new Date()) })}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
