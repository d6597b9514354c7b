import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="caution"
      title={title ?? t('loadFailed')}
      message={message}
      action={{
        label: t('actions.retry'),
        icon: RotateCw,
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
