import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { alertFilterChanged, selectAlertFilter } from '~/features/Alert/alertSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { EmptyState } from '~/ui/presentation/EmptyState';

export function NoAlertsState(): ReactElement {
  const { t } = useTranslation('alert');
  const dispatch = useAppDispatch();
  const { status, severity } = useAppSelector(selectAlertFilter);

  if (severity) {
    const showAllSeverities = (): void => void dispatch(alertFilterChanged({ status }));
    return (
      <EmptyState
        icon={Bell}
        title={t('empty.filtered')}
        action={{ label: t('empty.showAll'), onPress: showAllSeverities }}
      />
    );
  }
  return (
    <EmptyState
      icon={status === 'open' ? CircleCheck : Bell}
      tone={status === 'open' ? 'normal' : undefined}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}
