import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** For a record that does not exist or is outside the user's scope. */
export function NotAvailableState({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EyeOff}
      tone="offline"
      title={t('notAvailable')}
      message={t('notAvailableHint')}
      action={{ label: t('actions.goBack'), onPress: onBack }}
    />
  );
}
